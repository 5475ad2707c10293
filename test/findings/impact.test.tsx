import { screen } from "expo-router/testing-library";

import type { ImpactCheck } from "@/services/metrics";

import { fakeServer } from "../fakeServer/fakeServer";
import { addImpact, buildPendingCheck } from "../fakeServer/resources/impact";
import { addProposal } from "../fakeServer/resources/proposals";
import { FakeApiError } from "../fakeServer/route";
import { advanceTime, renderApp } from "../support/renderApp";

const COMPUTED = { state: "computed", spendAfter: 500, spendBaseline: 400, roasAfter: 2.7, roasBaseline: 3 } as const;

async function renderFirstCheck(overrides: Partial<ImpactCheck>) {
  const { id } = addProposal({ state: "applied", allowedActions: [] });
  addImpact({ proposalId: id, checks: [buildPendingCheck(24, overrides), buildPendingCheck(72)] });
  await renderApp(`/proposals/${id}`);
  await screen.findByText("First 24 hours");
}

describe("a computed check", () => {
  beforeEach(() => renderFirstCheck(COMPUTED));

  test("compares spend with the baseline", () => {
    expect(screen.getByText("$500.00")).toBeOnTheScreen();
    expect(screen.getByText("vs. $400.00 before")).toBeOnTheScreen();
  });

  test("compares ROAS with the baseline", () => {
    expect(screen.getByText("2.70×")).toBeOnTheScreen();
    expect(screen.getByText("vs. 3.00× before")).toBeOnTheScreen();
    expect(screen.getByText("−10%")).toBeOnTheScreen();
  });

  test("is shown next to a pending one", () => {
    expect(screen.getByText("Measuring")).toBeOnTheScreen();
  });

  test("is labelled approximate instead of whole days", () => {
    expect(screen.getByText(/^Approximate/)).toBeOnTheScreen();
    expect(screen.queryByText("Whole days")).not.toBeOnTheScreen();
  });
});

test("a check from whole days says so", async () => {
  await renderFirstCheck({ ...COMPUTED, method: "whole_days" });

  expect(screen.getByText("Whole days")).toBeOnTheScreen();
  expect(screen.getByText(/whole days after the change are used/)).toBeOnTheScreen();
});

test("a check without a baseline shows its figures and no comparison", async () => {
  await renderFirstCheck({ ...COMPUTED, state: "insufficient_data", spendBaseline: 0, roasBaseline: null });

  expect(screen.getByText("Not enough data")).toBeOnTheScreen();
  expect(screen.getByText("$500.00")).toBeOnTheScreen();
  expect(screen.queryByText(/^vs .* before$/)).not.toBeOnTheScreen();
});

test("an overdue check says that it waits for Meta", async () => {
  await renderFirstCheck({ dueAt: new Date(Date.now() - 60_000).toISOString() });

  expect(screen.getByText("Waiting for Meta’s numbers")).toBeOnTheScreen();
});

test("a proposal that is not applied requests no checks", async () => {
  await renderApp(`/proposals/${addProposal().id}`);
  await advanceTime(200);

  expect(fakeServer.getRequests("get", "/proposals/{proposal_id}/impact")).toEqual([]);
});

test("Campaign detail names the change above its checks", async () => {
  addImpact();

  await renderApp("/campaigns/campaign-1");

  expect(await screen.findByRole("button", { name: /\$400 to \$500, Applied/ })).toBeOnTheScreen();
  expect(screen.getAllByText("Measuring")).toHaveLength(2);
});

test("Campaign detail reports checks that failed to load", async () => {
  fakeServer.failRoute("get", "/campaigns/{campaign_id}/impact", new FakeApiError(500, "server_error"));

  await renderApp("/campaigns/campaign-1");
  await advanceTime(10_000);

  expect(await screen.findByText("Couldn’t load the impact checks")).toBeOnTheScreen();
});
