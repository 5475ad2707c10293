import { screen } from "expo-router/testing-library";

import type { ProposalDetail, ProposalState } from "@/services/proposals";

import { fakeServer } from "../fakeServer/fakeServer";
import { addProposal, setProposalState } from "../fakeServer/resources/proposals";
import { CURRENT_USER } from "../support/identity";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const COLLEAGUE = { id: "user-3", name: "Omar Reyes" };
const PAUSE = { type: "pause", before: { status: "ACTIVE" }, after: { status: "PAUSED" } } as const;
const SPEND_WARNING = "This campaign may still be spending";

const buildSupersededText = (stateLabel: string) =>
  `Your request didn’t go through. The proposal’s status is now: ${stateLabel}.`;

/** Opens a proposal for which action gets no answer. */
async function openProposal(
  action: "approve" | "reject" | "withdraw" | "apply",
  overrides: Partial<ProposalDetail> = {},
) {
  addProposal({ state: action === "apply" ? "approved" : "waiting", allowedActions: [action], ...overrides });
  const restoreRoute = fakeServer.failRoute("post", `/proposals/{proposal_id}/${action}`, "timeout");
  await renderApp("/proposals/proposal-1");
  await screen.findByText("History");
  await advanceTime(10);
  return restoreRoute;
}

function decideAsColleague(state: ProposalState, allowedActions: ProposalDetail["allowedActions"] = []): void {
  setProposalState("proposal-1", state, { decidedBy: COLLEAGUE, allowedActions });
}

async function submitRejection(): Promise<void> {
  await pressButton("Reject");
  await fillField("Note", "Too soon.");
  await pressButton("Reject proposal");
  await advanceTime(10);
}

describe("a lost rejection of a proposal that a colleague approved", () => {
  let restoreRoute: () => void;

  beforeEach(async () => {
    restoreRoute = await openProposal("reject");
    decideAsColleague("approved", ["reject"]);
    await submitRejection();
  });

  test("is not announced as a success", () => {
    expect(screen.getByText(buildSupersededText("Approved"))).toBeOnTheScreen();
    expect(screen.queryByText("Approved and ready to apply")).toBeNull();
  });

  test("can be sent again with its note", async () => {
    restoreRoute();

    await pressButton("Reject proposal");

    expect(await screen.findByText("Proposal rejected")).toBeOnTheScreen();
    expect(screen.getByText("Too soon.")).toBeOnTheScreen();
  });
});

test.each(["applied", "rejected"] as const)(
  "a lost rejection keeps its note if a colleague has %s it",
  async (state) => {
    await openProposal("reject");
    decideAsColleague(state);

    await submitRejection();

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Too soon.");
    expect(screen.getByRole("button", { name: "Reject proposal" })).toBeDisabled();
  },
);

test("a lost rejection that took effect is announced", async () => {
  await openProposal("reject");
  setProposalState("proposal-1", "rejected", { decidedBy: CURRENT_USER });

  await submitRejection();

  expect(screen.getByText("Proposal rejected")).toBeOnTheScreen();
});

test("the rejection sheet closes when a later read shows that it took effect", async () => {
  await openProposal("reject");
  const restoreRead = fakeServer.failRoute("get", "/proposals/{proposal_id}", "timeout");
  await submitRejection();
  setProposalState("proposal-1", "rejected", { decidedBy: CURRENT_USER });
  restoreRead();

  await pressButton("Check now");
  await screen.findByText("Rejected");

  expect(screen.queryByLabelText("Note")).toBeNull();
});

test.each([
  ["approve", "Approve", "rejected", "Rejected"],
  ["approve", "Approve", "approved", "Approved"],
  ["apply", "Apply", "withdrawn", "Withdrawn"],
] as const)("a lost %s is not announced as a success (%#)", async (action, buttonName, state, stateLabel) => {
  await openProposal(action);
  decideAsColleague(state);

  await pressButton(buttonName);

  expect(await screen.findByText(buildSupersededText(stateLabel))).toBeOnTheScreen();
});

test("a lost withdrawal of a proposal that a colleague approved is not announced as a success", async () => {
  await openProposal("withdraw");
  decideAsColleague("approved", ["withdraw"]);

  await pressButton("Withdraw");
  await pressButton("Withdraw proposal");

  expect(await screen.findByText(buildSupersededText("Approved"))).toBeOnTheScreen();
});

test("a lost Apply of a pause warns that the campaign may still be spending", async () => {
  await openProposal("apply", PAUSE);

  await pressButton("Apply");

  expect(await screen.findByText(SPEND_WARNING)).toBeOnTheScreen();
});

test("a lost Apply of a pause has no spend warning if its target is inactive", async () => {
  await openProposal("apply", { ...PAUSE, maySpendUntilApplied: false });

  await pressButton("Apply");
  await screen.findByText(/the proposal hasn’t changed/);

  expect(screen.queryByText(SPEND_WARNING)).toBeNull();
});
