import { screen } from "expo-router/testing-library";

import type { Draft } from "@/services/assistant";

import { fakeServer } from "../fakeServer/fakeServer";
import { addMessage, assistantState, buildDraft } from "../fakeServer/resources/assistant";
import { ACCOUNT, oversightState } from "../fakeServer/resources/oversight";
import { PLAN } from "../fakeServer/resources/plans";
import { addProposal, setProposalState } from "../fakeServer/resources/proposals";
import { FakeApiError } from "../fakeServer/route";
import { getSocket } from "../support/fakeSocket";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const SEND_PATH = "/assistant/drafts/{draft_id}/send";
const APPLY_PATH = "/proposals/{proposal_id}/allow-assistant-apply";
const ALLOW_LABEL = "Allow assistant to apply";

function renderDraft(overrides: Partial<Draft> = {}) {
  addMessage({ text: "I set it to $5.", drafts: [buildDraft(overrides)] });
  return renderApp("/assistant");
}

function addApprovedProposal() {
  return addProposal({ state: "approved", source: "assistant", allowedActions: ["apply", "allow_assistant_apply"] });
}

test("the card shows the server's values, not the reply's", async () => {
  await renderDraft();

  expect(await screen.findByText("$1,250")).toBeOnTheScreen();
});

test("a sent draft follows the state of its proposal", async () => {
  await renderDraft();
  await pressButton("Send for approval");
  expect(await screen.findByText("Waiting")).toBeOnTheScreen();

  setProposalState("draft-1", "rejected");
  getSocket().receiveEvent("proposal.changed");
  await advanceTime(200);

  expect(await screen.findByText("Rejected")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send for approval" })).toBeNull();
});

test("a doubled budget is sent only after a confirmation", async () => {
  await renderDraft({ after: { dailyBudgetMinor: 200_000 } });
  await pressButton("Send for approval");
  expect(fakeServer.getRequests("post", SEND_PATH)).toHaveLength(0);

  await pressButton(/\$2,000/);

  expect(fakeServer.getRequests("post", SEND_PATH)).toHaveLength(1);
});

test("a stale draft shows the current budget", async () => {
  const details = { status: "ACTIVE", dailyBudgetMinor: 90_000 };
  fakeServer.failRoute("post", SEND_PATH, new FakeApiError(409, "campaign_changed", details));
  await renderDraft();

  await pressButton("Send for approval");

  expect(await screen.findByText(/is now \$900/)).toBeOnTheScreen();
});

test("a refused draft is sent again with the current budget", async () => {
  fakeServer.failRoute("post", SEND_PATH, new FakeApiError(409, "campaign_changed", { dailyBudgetMinor: 90_000 }));
  await renderDraft();
  await screen.findByText("$1,000");
  assistantState.messages[0].drafts = [buildDraft({ before: { dailyBudgetMinor: 90_000 } })];
  await pressButton("Send for approval");
  await screen.findByText("$900");

  await pressButton("Send for approval");

  const bodies = fakeServer.getRequests("post", SEND_PATH).map(({ body }) => body);
  expect(bodies).toEqual([{ shownBudgetMinor: 100_000 }, { shownBudgetMinor: 90_000 }]);
});

test("the card warns of a monthly budget overrun", async () => {
  const amounts = { amount: 30_000, before: 29_000, after: 32_500 };
  oversightState.projections.push({
    ...amounts,
    adAccountId: "account-1",
    account: ACCOUNT,
    isOverrun: true,
    approvedCount: 0,
  });

  await renderDraft();

  expect(await screen.findByText(/\$2,500 over its monthly budget of \$30,000/)).toBeOnTheScreen();
});

describe("a draft that was edited before sending", () => {
  beforeEach(async () => {
    await renderDraft();
    await pressButton(/^Edit draft/);
    await fillField(/^New daily budget/, "1100");
    await pressButton("Send for approval");
  });

  test("shows the new amount as waiting", async () => {
    expect(await screen.findByText("Waiting")).toBeOnTheScreen();
    expect(screen.getByText("$1,100")).toBeOnTheScreen();
  });

  test("creates no separate proposal", async () => {
    await screen.findByText("Waiting");

    expect(fakeServer.getRequests("post", "/proposals")).toEqual([]);
  });
});

describe("a plan's draft", () => {
  beforeEach(async () => {
    const plan = { ...PLAN, countries: ["AT"], dsaBeneficiary: "Alder GmbH", dsaPayor: "Agency Ltd" };
    await renderDraft({ type: "campaign_plan", campaignId: null, before: {}, after: { dailyBudgetMinor: 5000 }, plan });
    await screen.findByText("Down jackets");
  });

  test("cannot be sent from its card", () => {
    expect(screen.queryByRole("button", { name: "Send for approval" })).toBeNull();
  });

  test("shows the values that its card omits before it is sent", async () => {
    await pressButton("Review and send");

    expect(await screen.findByDisplayValue("Alder GmbH")).toBeOnTheScreen();
    expect(fakeServer.getRequests("post", SEND_PATH)).toEqual([]);
  });
});

test("a replaced draft shows a note in place of its card", async () => {
  await renderDraft({ isReplaced: true, canSend: false });

  expect(await screen.findByText("A newer draft replaces this one.")).toBeOnTheScreen();
  expect(screen.queryByText("$1,250")).toBeNull();
});

test("a user who may not propose cannot send", async () => {
  await renderDraft({ canSend: false });

  expect(await screen.findByText(/no longer have permission/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send for approval" })).toBeNull();
});

test("an applier allows the assistant to apply from the card", async () => {
  const { services } = await renderDraft({ proposalId: addApprovedProposal().id });

  await pressButton(ALLOW_LABEL);

  expect(services.authenticateUser).toHaveBeenCalledTimes(1);
  expect(fakeServer.getRequests("post", APPLY_PATH)).toHaveLength(1);
  expect(screen.queryByRole("button", { name: ALLOW_LABEL })).toBeNull();
});

test("a cancelled device check in Proposal detail sends no permission", async () => {
  const { services } = await renderApp(`/proposals/${addApprovedProposal().id}`);
  services.authenticateUser.mockResolvedValue("cancelled");

  await pressButton(ALLOW_LABEL);

  expect(services.authenticateUser).toHaveBeenCalledTimes(1);
  expect(fakeServer.getRequests("post", APPLY_PATH)).toEqual([]);
});
