import type { Page, WebSocket } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { type ApiSession, type Role, signIn } from "./support/apiSession";
import { getEnvironment } from "./support/environment";
import { expect, type OpenApp, test } from "./support/test";

const CAMPAIGN_NAME = "Down Jackets | Prospecting";

/** Opens the app, and returns once the server has accepted its socket and the app has refetched. */
async function openConnectedApp(openApp: OpenApp, identity: Role | ApiSession, path: string) {
  let socket: Promise<WebSocket> | undefined;
  let refetchResponse: Promise<unknown> | undefined;
  const page = await openApp(identity, path, {
    beforeLoad: async (loadingPage) => {
      socket = loadingPage.waitForEvent("websocket");
      refetchResponse = loadingPage.waitForResponse(/notifications\/pushable/);
    },
  });
  await refetchResponse;
  return { page, socket: await socket };
}

async function proposePause(): Promise<void> {
  const { api, orgId } = await signIn("member");
  const { items } = (await api.get("/campaigns", { params: { orgId, limit: 200 } })).data;
  const campaign = items.find(({ name }: { name: string }) => name === CAMPAIGN_NAME);
  await api.post("/proposals", {
    id: randomUUID(),
    type: "pause",
    campaignId: campaign.id,
    before: { status: "ACTIVE" },
    after: { status: "PAUSED" },
    reason: "Out of stock",
    expiresInHours: 2,
  });
}

async function countWaitingProposals(): Promise<number> {
  const { api, orgId } = await signIn("approver");
  return (await api.get("/proposals/counts", { params: { orgId } })).data.waiting;
}

const getWaitingTab = (page: Page, count: number) => page.getByRole("tab", { name: `Waiting, ${count}` });

const waitForSystemNotification = async (page: Page) =>
  (await page.waitForEvent("console", (message) => message.text().startsWith("Notification:"))).text();

test("a proposal from one device appears on the approver's device without a refresh", async ({ openApp }) => {
  const { page: approver } = await openConnectedApp(openApp, "approver", "/approvals");
  const { page: proposer } = await openConnectedApp(openApp, "member", "/campaigns");
  const initialCount = await countWaitingProposals();
  await expect(getWaitingTab(approver, initialCount)).toBeVisible();
  const notification = waitForSystemNotification(approver);

  await proposer.getByPlaceholder(/Search/).fill(CAMPAIGN_NAME);
  await proposer.getByText(CAMPAIGN_NAME).first().click();
  await proposer.getByRole("button", { name: "Pause", exact: true }).click();
  await proposer.getByRole("textbox", { name: /Reason/ }).fill("Out of stock");
  await proposer.getByRole("button", { name: "Send for approval" }).click();

  await expect(getWaitingTab(approver, initialCount + 1)).toBeVisible();
  await expect(approver.getByText(CAMPAIGN_NAME)).toBeAttached();
  expect(await notification).toContain(`Mei Tanaka asked for approval | Pause “${CAMPAIGN_NAME}”`);
});

test("the worker's push reaches a socket of a web process", async ({ openApp }) => {
  const { socket } = await openConnectedApp(openApp, "approver", "/approvals");
  const pushFrame = socket?.waitForEvent("framereceived", ({ payload }) => payload.includes("notification.pushed"));

  await proposePause();

  expect((await pushFrame)?.payload).toContain("proposal_waiting");
});

test("a revoked device loses its socket and returns to sign-in", async ({ openApp }) => {
  const { page, socket } = await openConnectedApp(openApp, "approver", "/approvals");
  const { api } = await signIn("approver", "Pixel 10");

  await api.post("/me/devices/sign-out-others");

  await expect.poll(() => socket?.isClosed()).toBe(true);
  await expect(page).toHaveURL(/sign-in/);
});

test("the stop banner appears on another member's device", async ({ openApp }) => {
  const { page } = await openConnectedApp(openApp, "member", "/approvals");
  const { api, orgId } = await signIn("admin");

  await api.post(`/orgs/${orgId}/stop`, { writeStopped: true });

  await expect(page.getByText(/Writes stopped/)).toBeVisible();
});

test("a proposal made while the web processes are cut off from Redis still appears", async ({ openApp }) => {
  const { page, socket } = await openConnectedApp(openApp, "approver", "/approvals");
  const initialCount = await countWaitingProposals();

  execFileSync("redis-cli", ["-u", getEnvironment().redisUrl, "client", "kill", "type", "pubsub"]);
  await proposePause();

  await expect.poll(() => socket?.isClosed()).toBe(true);
  await expect(getWaitingTab(page, initialCount + 1)).toBeVisible();
});

test("the inbox opens a proposal", async ({ openApp }) => {
  await proposePause();
  const page = await openApp("approver", "/approvals");

  await page.getByRole("button", { name: /^Notifications, \d+ unread/ }).click();
  await page.getByRole("button", { name: /Unread, Mei Tanaka asked for approval, Pause “Down Jackets/ }).click();

  await expect(page).toHaveURL(/\/proposals\//);
  await expect(page.getByRole("button", { name: "Approve", exact: true })).toBeVisible();
});
