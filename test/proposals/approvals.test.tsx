import { addMinutes } from "date-fns/addMinutes";
import { subDays } from "date-fns/subDays";
import { fireEvent, screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { updateOrganization } from "../fakeServer/resources/organizations";
import { addProposal } from "../fakeServer/resources/proposals";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

test("a card shows the account, campaign, change, reason, proposer and next step", async () => {
  addProposal();

  await renderApp("/approvals");

  const card = await screen.findByRole("button", { name: /Winter Boots/ });
  const expectedTexts = [
    "Northpeak Outdoor",
    "$1,000",
    "$1,250",
    "+25%",
    "Sells out by noon.",
    "Milo Reyes",
    "Needs your decision",
  ];
  expectedTexts.forEach((text) => expect(card).toHaveTextContent(text, { exact: false }));
});

test("the countdown runs down to Expired", async () => {
  addProposal({ expiresAt: addMinutes(Date.now(), 1).toISOString() });
  await renderApp("/approvals");
  await screen.findByText(/\dm \d+s left/);

  await advanceTime(61_000);

  expect(screen.getByText("Expired")).toBeOnTheScreen();
});

test("the tabs count their proposals", async () => {
  addProposal();
  addProposal({ id: "proposal-2" });
  addProposal({ id: "proposal-3", state: "approved" });

  await renderApp("/approvals");

  expect(await screen.findByRole("tab", { name: "Waiting, 2" })).toBeSelected();
  expect(screen.getByRole("tab", { name: "To apply, 1" })).toBeOnTheScreen();
});

test("the tab bar's badge leaves out the steps that the user has no permission for", async () => {
  updateOrganization({ perms: ["propose", "apply"] });
  addProposal();
  addProposal({ id: "proposal-2", state: "approved" });

  await renderApp("/approvals");

  expect(await screen.findByRole("tab", { name: "Approvals, 1" })).toBeOnTheScreen();
});

describe("Decided", () => {
  beforeEach(async () => {
    addProposal({ state: "out_of_date", waitingFor: null });
    addProposal({
      id: "proposal-2",
      state: "applied",
      waitingFor: null,
      stateChangedAt: subDays(Date.now(), 1).toISOString(),
    });
    await renderApp("/approvals");
    fireEvent.press(await screen.findByRole("tab", { name: "Decided" }));
  });

  test("shows a proposal's state", async () => {
    expect(await screen.findByText("Out of date")).toBeOnTheScreen();
  });

  test("groups proposals by day", async () => {
    await screen.findByText("Out of date");

    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
  });
});

describe("a proposal in an account outside the scope", () => {
  const NOTICE = "1 more proposal is in an account you haven’t selected.";

  beforeEach(async () => {
    updateOrganization({ scopeAccountIds: ["account-2"] });
    addProposal();
    await renderApp("/approvals");
  });

  test("is counted in a notice", async () => {
    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  test("is listed after Show all accounts", async () => {
    await screen.findByText(NOTICE);

    await pressButton("Show all accounts");

    expect(await screen.findByText("Winter Boots")).toBeOnTheScreen();
  });
});

test("shows a skeleton until the empty state is known", async () => {
  const releaseRequests = fakeServer.delayRoute("get", "/proposals");
  await renderApp("/approvals");
  expect(await screen.findByRole("progressbar")).toBeOnTheScreen();

  releaseRequests();

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("an approved proposal has left Waiting on return to the list", async () => {
  addProposal();
  await renderApp("/approvals");

  await pressButton(/Winter Boots/);
  await pressButton("Approve");
  await pressButton("Back");

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});
