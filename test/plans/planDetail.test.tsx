import { screen } from "expo-router/testing-library";

import type { PlanDetail } from "@/services/plans";
import type { ProposalDetail } from "@/services/proposals";

import { fakeServer } from "../fakeServer/fakeServer";
import { campaignsState } from "../fakeServer/resources/campaigns";
import { buildPlanFields, buildSteps, PLAN } from "../fakeServer/resources/plans";
import { addProposal, setProposalState } from "../fakeServer/resources/proposals";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const CREATED_PLAN = { createdCampaignId: "campaign-1", canProposeResume: true };

async function openPlan(overrides: Partial<ProposalDetail> = {}, plan: Partial<PlanDetail> = {}) {
  addProposal({ ...buildPlanFields(PLAN, plan), ...overrides });
  await renderApp("/proposals/proposal-1");
  await screen.findByText("United States");
}

test("Approvals shows a plan's name and budget", async () => {
  addProposal(buildPlanFields());
  await renderApp("/approvals");

  expect(await screen.findByRole("button", { name: /Winter launch.*New campaign with a budget of/ })).toBeOnTheScreen();
});

test("the detail shows the plan's values", async () => {
  await openPlan();

  for (const expectedText of ["Sales", "18 and over", "brand", "Web shop"]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test("the detail shows the plan's ad", async () => {
  await openPlan();

  const { text, headline, link } = PLAN.ads[0];
  for (const expectedText of [text, headline, link, "Shop now"]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

describe("a plan that is being applied", () => {
  beforeEach(async () => {
    await openPlan({ state: "applying", allowedActions: [] }, { steps: buildSteps("created", "sending") });
  });

  test("shows the current step", () => {
    expect(screen.getByText(/^Step 2 of 5/)).toBeOnTheScreen();
  });

  test("follows the worker to the created campaign", async () => {
    setProposalState("proposal-1", "applied", buildPlanFields(PLAN, CREATED_PLAN));
    await advanceTime(2000);

    expect(await screen.findByRole("button", { name: "Propose resume" })).toBeOnTheScreen();
  });
});

test("a failure by an unpublished Meta app says how to fix it", async () => {
  await openPlan({ state: "failed", allowedActions: [], failureCode: "app_not_published" });

  expect(screen.getByText(/error 1885183.*publish the app/)).toBeOnTheScreen();
});

describe("a failure after the campaign step", () => {
  beforeEach(async () => {
    await openPlan(
      { state: "failed", allowedActions: [], failureCode: "platform_error", failureMessage: "Audience is too small." },
      { steps: buildSteps("created", "created", "created", "refused") },
    );
  });

  test("shows Meta's message", () => {
    expect(screen.getByText("Audience is too small.")).toBeOnTheScreen();
  });

  test("shows the id of the created campaign", () => {
    expect(screen.getByText("ID 9002")).toBeOnTheScreen();
  });
});

describe("a stop before the campaign step", () => {
  beforeEach(async () => {
    await openPlan(
      { state: "failed", allowedActions: [], failureCode: "writes_stopped" },
      { steps: buildSteps("created") },
    );
  });

  test("is named as the cause", () => {
    expect(screen.getByText("Ended by the emergency stop")).toBeOnTheScreen();
  });

  test("says that no campaign exists", () => {
    expect(screen.getByText(/^No campaign was created/)).toBeOnTheScreen();
  });
});

test("Propose resume proposes a resume of the created campaign", async () => {
  Object.assign(campaignsState.campaigns[0], { status: "PAUSED", allowedActions: ["resume"] });
  await openPlan({ state: "applied", allowedActions: [] }, CREATED_PLAN);

  await pressButton("Propose resume");
  await fillField("Reason", "Stock has arrived.");
  await pressButton("Send for approval");

  expect(fakeServer.getRequests("post", "/proposals")[0].body).toMatchObject({
    type: "resume",
    campaignId: "campaign-1",
  });
});
