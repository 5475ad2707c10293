import { fireEvent, screen } from "expo-router/testing-library";

import type { BatchItem } from "@/services/batches";

import { fakeServer } from "../fakeServer/fakeServer";
import { batchesState, buildBatchItem, putBatch, runBatch } from "../fakeServer/resources/batches";
import { addProposal } from "../fakeServer/resources/proposals";
import { defineRoute, FakeApiError } from "../fakeServer/route";
import { getSocket } from "../support/fakeSocket";
import { ORG_ID } from "../support/identity";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const REVIEW_PATH = "/batches/new?action=approve&ids=proposal-1,proposal-2";

function addWaitingProposals(count: number): void {
  for (let number = 1; number <= count; number++) {
    const campaign = { name: `Campaign ${number}`, externalId: String(number) };
    addProposal({ id: `proposal-${number}`, campaign, batchAction: "approve" });
  }
}

const getBatchRequests = () => fakeServer.getRequests("post", "/batches");

async function approveAllProposals() {
  addWaitingProposals(2);
  const { services } = await renderApp("/approvals");
  await pressButton("Select");
  await pressButton("Select all");
  await pressButton("Review 2 proposals");
  await pressButton("Approve 2 proposals");
  return services;
}

test("the selected proposals are approved in one batch", async () => {
  await approveAllProposals();

  expect(await screen.findByText("2 of 2 approved")).toBeOnTheScreen();
  expect(getBatchRequests()).toMatchObject([
    { body: { action: "approve", proposalIds: ["proposal-1", "proposal-2"] } },
  ]);
});

test("a batch needs one device check", async () => {
  const services = await approveAllProposals();
  await screen.findByText("2 of 2 approved");

  expect(services.authenticateUser).toHaveBeenCalledTimes(1);
});

test("a long press starts the selection with that card", async () => {
  addWaitingProposals(2);
  await renderApp("/approvals");

  fireEvent(await screen.findByRole("button", { name: /^Campaign 2/ }), "longPress");

  expect(await screen.findByRole("checkbox", { name: /^Campaign 2/ })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: /^Campaign 1/ })).not.toBeChecked();
});

test("Select all reads further pages and stops at 50", async () => {
  addWaitingProposals(55);
  await renderApp("/approvals");

  await pressButton("Select");
  await pressButton("Select all");
  await advanceTime(200);

  expect(await screen.findByText("50 selected")).toBeOnTheScreen();
});

test("Select is absent if no proposal allows a batch action", async () => {
  addProposal();
  await renderApp("/approvals");
  await screen.findByText("Winter Boots", { exact: false });

  expect(screen.queryByRole("button", { name: "Select" })).toBeNull();
});

describe("the summary", () => {
  beforeEach(async () => {
    addWaitingProposals(2);
    const amounts = { beforeMinor: 100_000, afterMinor: 125_000, netMinor: 25_000 };
    batchesState.budgetChanges = [{ currency: "USD", currencyOffset: 100, lifetimeBudgetCount: 1, ...amounts }];
    batchesState.issues = { "proposal-2": "conflict" };
    await renderApp(REVIEW_PATH);
  });

  test("shows the net change", async () => {
    expect(await screen.findByText("+$250")).toBeOnTheScreen();
  });

  test("counts the lifetime budgets that the net change omits", async () => {
    await screen.findByText("+$250");

    expect(screen.getByText(/1 lifetime budget starts or stops/)).toBeOnTheScreen();
  });

  test("marks a conflict", async () => {
    await screen.findByText("+$250");

    expect(screen.getByText(/^Will be skipped. It conflicts with another/)).toBeOnTheScreen();
  });
});

test("a proposal removed from the summary is not sent", async () => {
  addWaitingProposals(2);
  await renderApp(REVIEW_PATH);

  await pressButton("Remove Campaign 1 from the selection");
  await advanceTime(100);
  await pressButton("Approve 1 proposal");

  expect(getBatchRequests()).toMatchObject([{ body: { proposalIds: ["proposal-2"] } }]);
});

test("a cancelled device check makes no call", async () => {
  addWaitingProposals(2);
  const { services } = await renderApp(REVIEW_PATH);
  services.authenticateUser.mockResolvedValue("cancelled");

  await pressButton("Approve 2 proposals");

  expect(services.authenticateUser).toHaveBeenCalledTimes(1);
  expect(getBatchRequests()).toEqual([]);
});

test("a batch cannot be sent offline", async () => {
  addWaitingProposals(2);
  await renderApp(REVIEW_PATH);
  await screen.findByText("2 changes");

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Approve 2 proposals" })).toBeDisabled();
});

test("a lost response shows the stored batch", async () => {
  addWaitingProposals(2);
  fakeServer.overrideRoute(
    defineRoute("post", "/batches", ({ body }) => {
      runBatch(body);
      throw new FakeApiError(504, "timeout");
    }),
  );
  await renderApp(REVIEW_PATH);

  await pressButton("Approve 2 proposals");

  expect(await screen.findByText("2 of 2 approved")).toBeOnTheScreen();
  expect(getBatchRequests()).toHaveLength(1);
});

test("a retry after a request that did not arrive uses the same id", async () => {
  addWaitingProposals(2);
  fakeServer.overrideRoute(
    defineRoute("post", "/batches", () => {
      throw new FakeApiError(504, "timeout");
    }),
  );
  await renderApp(REVIEW_PATH);

  await pressButton("Approve 2 proposals");
  await screen.findByText(/nothing has started/);
  await pressButton("Approve 2 proposals");

  const [first, second] = getBatchRequests();
  expect(second.body).toEqual(first.body);
});

describe("a running batch", () => {
  beforeEach(async () => {
    addWaitingProposals(2);
    putBatch("batch-1", "apply", [buildBatchItem("proposal-1"), buildBatchItem("proposal-2", { status: "pending" })]);
    await renderApp("/approvals");
    await pressButton("Applying: 1 of 2");
  });

  test("opens from Approvals", async () => {
    expect(await screen.findByText("Queued")).toBeOnTheScreen();
  });

  test("updates its results after an event", async () => {
    await screen.findByText("Queued");
    const refusedItem = buildBatchItem("proposal-2", { status: "refused", refusalCode: "writes_stopped" });
    putBatch("batch-1", "apply", [buildBatchItem("proposal-1"), refusedItem]);

    getSocket().receiveEvent("batch.changed", { orgId: ORG_ID, subjectId: "batch-1" });
    await advanceTime(200);

    expect(await screen.findByText("Not sent, because the emergency stop was on.")).toBeOnTheScreen();
  });
});

test("a refused pause says that the campaign may still be spending", async () => {
  addProposal({ type: "pause", before: { status: "ACTIVE" }, after: { status: "PAUSED" }, state: "expired" });
  putBatch("batch-1", "apply", [buildBatchItem("proposal-1", { status: "refused", refusalCode: "proposal_expired" })]);

  await renderApp("/batches/batch-1");

  expect(await screen.findByText("This campaign may still be spending")).toBeOnTheScreen();
});

describe.each(["conflict", "unavailable"] as const)("an item with issue=%s", (issue) => {
  beforeEach(async () => {
    addWaitingProposals(2);
    batchesState.issues = { "proposal-2": issue };
    await renderApp(REVIEW_PATH);
    await pressButton("Approve 1 proposal");
  });

  test("is sent as skipped", () => {
    expect(getBatchRequests()).toMatchObject([{ body: { skippedProposalIds: ["proposal-2"] } }]);
  });

  test("is reported as skipped", async () => {
    expect(await screen.findByText("Skipped. Status: Waiting")).toBeOnTheScreen();
    expect(screen.queryByText("Needs attention")).toBeNull();
  });

  test("is left out of the total", async () => {
    expect(await screen.findByText("1 of 1 approved")).toBeOnTheScreen();
    expect(screen.getByText("1 proposal was skipped.")).toBeOnTheScreen();
  });
});

test.each<[Partial<BatchItem>, RegExp]>([
  [
    { status: "pending", waitReason: "edit_interval", waitUntil: "2027-01-08T12:15:00" },
    /another edit, at about 12:15/,
  ],
  [{ status: "pending", waitReason: "pending_pause", waitUntil: "2027-01-08T12:15:00" }, /^Waiting for the pause/],
  [{ status: "refused", refusalCode: "pause_not_applied" }, /pause in this campaign wasn’t applied/],
  [{ status: "refused", refusalCode: "edit_too_soon" }, /limits how often this can be edited/],
  [{ status: "refused", refusalCode: "account_disconnected" }, /disconnected from Meta/],
])("an item with %j names its cause", async (overrides, expectedText) => {
  addWaitingProposals(1);
  putBatch("batch-1", "apply", [buildBatchItem("proposal-1", overrides)]);

  await renderApp("/batches/batch-1");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a lost request to apply a pause says that the campaign may still be spending", async () => {
  addProposal({ type: "pause", before: { status: "ACTIVE" }, after: { status: "PAUSED" }, state: "approved" });
  fakeServer.failRoute("post", "/batches", "timeout");
  await renderApp("/batches/new?action=apply&ids=proposal-1");

  await pressButton("Apply 1 proposal");

  expect(await screen.findByText("This campaign may still be spending")).toBeOnTheScreen();
});
