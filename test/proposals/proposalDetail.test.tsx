import { openURL } from "expo-linking";
import { screen } from "expo-router/testing-library";

import type { ProposalDetail } from "@/services/proposals";

import { addProposal } from "../fakeServer/resources/proposals";
import { CURRENT_USER } from "../support/identity";
import { pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

async function openProposal(overrides: Partial<ProposalDetail> = {}) {
  const proposal = addProposal(overrides);
  await renderApp(`/proposals/${proposal.id}`);
  await screen.findByText("History");
  return proposal;
}

test("shows the values before and after", async () => {
  await openProposal();

  expect(screen.getByLabelText("Daily budget: from $1,000 to $1,250, +25% · +$250 per day")).toBeOnTheScreen();
});

test("a proposer without the approve action is told why", async () => {
  await openProposal({ proposedBy: CURRENT_USER, allowedActions: ["reject", "withdraw"] });

  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
  expect(screen.getByText(/someone else has to approve it/)).toBeOnTheScreen();
});

test("the history labels an owner's approval of their own proposal", async () => {
  const approval = { kind: "approved", actor: CURRENT_USER, cause: null, createdAt: "2027-01-10T09:00:00Z" } as const;

  await openProposal({ state: "approved", proposedBy: CURRENT_USER, timeline: [approval] });

  expect(screen.getByText("Owner’s own proposal")).toBeOnTheScreen();
});

test("an out-of-date proposal shows what changed", async () => {
  await openProposal({
    state: "out_of_date",
    baselineDifferences: [
      {
        objectType: "campaign",
        objectName: "Winter Boots",
        field: "daily_budget_minor",
        before: 100_000,
        after: 90_000,
      },
    ],
  });

  expect(screen.getByText("From $1,000 to $900")).toBeOnTheScreen();
});

test("a failed proposal shows Meta's message", async () => {
  await openProposal({ state: "failed", failureCode: "platform_error", failureMessage: "The budget is too low." });

  expect(screen.getByText("The budget is too low.")).toBeOnTheScreen();
});

test("an unconfirmed write says to check Ads Manager", async () => {
  await openProposal({ state: "failed", failureCode: "outcome_unknown" });

  expect(screen.getByText("Not confirmed: check Ads Manager")).toBeOnTheScreen();
});

describe("a failed pause", () => {
  const openFailedPause = () =>
    openProposal({ type: "pause", before: { status: "ACTIVE" }, after: { status: "PAUSED" }, state: "failed" });

  test("warns of spending", async () => {
    await openFailedPause();

    expect(screen.getByText("This campaign may still be spending")).toBeOnTheScreen();
  });

  test("links to Ads Manager", async () => {
    const proposal = await openFailedPause();

    await pressButton("Open in Ads Manager");

    expect(openURL).toHaveBeenCalledWith(proposal.adsManagerUrl);
  });
});
