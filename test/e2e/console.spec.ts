import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";

import {
  clickLink,
  createOrganization,
  fillFields,
  invitePeople,
  META_CREDENTIALS,
  openConsole,
} from "./support/console";
import { runSql } from "./support/database";
import { getEnvironment } from "./support/environment";
import { confirmDeviceCheck, graphApi, waitForCode, waitForMail } from "./support/fakes";
import { clickButton, fillSignUpForm, getField, submitSignInForm } from "./support/forms";
import { CAMPAIGN_NAME, getProposalCard } from "./support/proposals";
import { expect, type OpenApp, test } from "./support/test";

const ACCOUNT_NAME = "Alder & Pine Outdoor";
const OTHER_CAMPAIGN_NAME = "Decaf Sampler";
const OWNER = { name: "Ines Duarte", email: "ines@northbeam.example.com", password: "harbor candle nine" };
const APPROVER = { name: "Tom Okafor", email: "tom@northbeam.example.com", password: "maple window four" };
const MEMBER = { name: "Mei Tanaka", email: "mei@northbeam.example.com", password: "pebble garden two" };

type Person = typeof OWNER;

function emptyDatabase(): void {
  const { databaseName } = getEnvironment();
  const tableNames = runSql(
    databaseName,
    "SELECT string_agg(tablename, ', ') FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'",
  );
  runSql(databaseName, `TRUNCATE ${tableNames}`);
}

async function signUp(page: Page, person: Person): Promise<void> {
  await clickLink(page, "Create an account");
  await fillSignUpForm(page, person);
  await clickButton(page, "Create account");
  await page.getByRole("heading", { name: "Check your email" }).waitFor();
  await getField(page, "6-digit code").fill(await waitForCode(person.email));
  await clickButton(page, "Confirm email");
}

async function joinFromMail(openApp: OpenApp, person: Person): Promise<void> {
  const { body } = await waitForMail(person.email);
  const page = await openApp(null, body.match(/http\S+/)?.[0]);
  await signUp(page, person);
  await clickButton(page, "Accept invitation");
  await expect(page.getByText("You joined Northbeam Studio.")).toBeVisible();
  await page.close();
}

async function signInToApp(openApp: OpenApp, person: Person, accountCount: number): Promise<Page> {
  const page = await openApp(null);
  await submitSignInForm(page, person);
  // A new organization offers the code to those who can approve or apply. A pause does not need it.
  if (person !== MEMBER) await clickButton(page, "Skip");
  await clickButton(page, "Continue");
  await page.getByText("Connected to Meta").waitFor();
  await clickButton(page, "Continue");
  await page.getByRole("button", { name: `Work on ${accountCount} account` }).click();
  return page;
}

test("an agency sets itself up from an empty database and applies its first proposal", async ({ openApp }) => {
  test.setTimeout(300_000);
  emptyDatabase();
  const consolePage = await openConsole(openApp);

  await test.step("the owner signs up, creates the organization and connects Meta", async () => {
    await signUp(consolePage, OWNER);
    await createOrganization(consolePage, "Northbeam Studio");
    await clickLink(consolePage, "Connect Meta");
    await fillFields(consolePage, META_CREDENTIALS);
    await clickButton(consolePage, "Check and connect");
    await expect(consolePage.getByText("7 of 8 imported")).toBeVisible({ timeout: 90_000 });
  });

  await test.step("an approver and a member join, and the member is limited to one account", async () => {
    await invitePeople(consolePage, `${APPROVER.name} <${APPROVER.email}>`, "Approver");
    await invitePeople(consolePage, MEMBER.email.toUpperCase(), "Member");
    await joinFromMail(openApp, APPROVER);
    await joinFromMail(openApp, MEMBER);
    await consolePage.reload();
    await clickLink(consolePage, MEMBER.name);
    await consolePage.getByRole("radio", { name: "Selected accounts" }).check();
    await consolePage.getByRole("searchbox").fill("alder");
    await consolePage.getByRole("checkbox", { name: ACCOUNT_NAME }).check();
    await clickButton(consolePage, "Save changes");
    await expect(consolePage.getByRole("link", { name: MEMBER.name })).toContainText("1 account");
  });

  await test.step("the member sees only that account and proposes a pause", async () => {
    const page = await signInToApp(openApp, MEMBER, 1);
    await page.getByRole("tab", { name: "Campaigns" }).click();
    const campaignRow = page.getByRole("button", { name: CAMPAIGN_NAME }).last();
    await campaignRow.waitFor();
    await expect(page.getByText(OTHER_CAMPAIGN_NAME)).toHaveCount(0);
    await campaignRow.click();
    await clickButton(page, "Pause");
    await page.getByLabel("Reason").fill("The jackets are out of stock.");
    await clickButton(page, "Send for approval");
    await expect(page.getByText("Sent for approval")).toBeVisible();
  });

  await test.step("the approver approves", async () => {
    const page = await signInToApp(openApp, APPROVER, 8);
    await page.getByRole("tab", { name: "Approvals" }).click();
    await getProposalCard(page).click();
    await clickButton(page, "Approve");
    await confirmDeviceCheck(page);
    await expect(page.getByText("Approved and ready to apply")).toBeVisible();
    expect(await graphApi.getWrites()).toEqual([]);
  });

  await test.step("the owner applies", async () => {
    const page = await signInToApp(openApp, OWNER, 8);
    await page.getByRole("tab", { name: "Approvals" }).click();
    await page.getByRole("tab", { name: "To apply" }).click();
    await getProposalCard(page).click();
    await clickButton(page, "Apply");
    await confirmDeviceCheck(page);
    await expect(page.getByText("Applied", { exact: true })).toBeVisible();
    expect(await graphApi.getWrites()).toMatchObject([{ parameters: { status: "PAUSED" } }]);
  });

  await test.step("the audit export records it", async () => {
    await clickLink(consolePage, "Audit log");
    const download = consolePage.waitForEvent("download");
    await clickLink(consolePage, "Export CSV");
    const csv = readFileSync(await (await download).path(), "utf8");
    expect(csv).toContain(`${OWNER.name} applied the pause of “${CAMPAIGN_NAME}”`);
  });
});

test("choosing a role selects its default permissions", async ({ openApp }) => {
  const page = await openConsole(openApp, "admin");
  await clickLink(page, "Members");
  await clickLink(page, "approver@example.com");

  await page.getByRole("radio", { name: /^Applier/ }).check();

  await expect(page.getByRole("checkbox", { name: "Apply to Meta" })).toBeChecked();
  await expect(page.getByRole("checkbox", { name: "Approve and reject" })).not.toBeChecked();
});

test("a member is removed only after the confirmation", async ({ openApp }) => {
  const page = await openConsole(openApp, "admin");
  await clickLink(page, "Members");
  await clickLink(page, "member@example.com");

  await clickButton(page, "Remove member");
  await page.getByRole("dialog").getByRole("button", { name: "Remove member" }).click();

  await expect(page.getByText("The member was removed.")).toBeVisible();
  await expect(page.getByText("member@example.com")).toBeHidden();
});

test("choosing a month shows its report", async ({ openApp }) => {
  const page = await openConsole(openApp, "owner");
  await clickLink(page, "Change reports");
  await page.getByRole("link", { name: /Möbelwerk Lindau/ }).click();
  const monthField = page.getByLabel("Month", { exact: true });
  const monthName = await monthField.getByRole("option").nth(3).textContent();

  await monthField.selectOption({ index: 3 });

  await expect(page.getByText(`Change report · ${monthName}`)).toBeVisible();
});

test("no section overflows a narrow phone or violates the content security policy", async ({ openApp }) => {
  const page = await openConsole(openApp, "owner");
  const errors: string[] = [];
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  await page.setViewportSize({ width: 320, height: 640 });

  for (const section of ["Connections", "Members", "Alert rules", "Audit log", "Settings", "Your account"]) {
    await clickLink(page, section);
    await page.getByRole("heading", { name: section, level: 1 }).waitFor();
    expect(await page.evaluate(() => document.documentElement.scrollWidth), section).toBe(320);
  }
  expect(errors).toEqual([]);
});
