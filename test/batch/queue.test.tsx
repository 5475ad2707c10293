import { fireEvent, screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { addProposal } from "../fakeServer/resources/proposals";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

async function selectFilter(name: string): Promise<void> {
  await pressButton("Filter");
  fireEvent.press(await screen.findByRole("checkbox", { name }));
  await pressButton("Done");
}

test("the proposer filter is sent with the list request", async () => {
  addProposal();
  await renderApp("/approvals");

  await selectFilter("Milo Reyes");

  expect(fakeServer.getRequests("get", "/proposals").at(-1)?.query).toMatchObject({ proposedById: "user-2" });
});

test("the chip of an active filter removes it", async () => {
  addProposal();
  await renderApp("/approvals");
  await selectFilter("Pause");
  await screen.findByText("No matches");

  await pressButton("Remove filter Pause");

  expect(await screen.findByText("Sells out by noon.")).toBeOnTheScreen();
});

test("the search narrows Decided", async () => {
  addProposal({ state: "applied" });
  addProposal({ id: "proposal-2", state: "applied", reason: "Out of stock." });
  await renderApp("/approvals?tab=decided");

  await fillField("Search proposals", " stock ");
  await advanceTime(400);

  expect(await screen.findByText("Out of stock.")).toBeOnTheScreen();
  expect(screen.queryByText("Sells out by noon.")).toBeNull();
});

test("the detail lists the other open proposals on the campaign", async () => {
  addProposal();
  addProposal({ id: "proposal-2", reason: "Out of stock." });

  await renderApp("/proposals/proposal-1");

  expect(await screen.findByText("Milo Reyes: Out of stock.")).toBeOnTheScreen();
  expect(screen.queryByText("Milo Reyes: Sells out by noon.")).toBeNull();
});

test("Propose again sends the earlier amount and reason on the current budget", async () => {
  addProposal({
    state: "out_of_date",
    allowedActions: [],
    canProposeAgain: true,
    before: { dailyBudgetMinor: 90_000 },
  });
  await renderApp("/proposals/proposal-1");

  await pressButton("Propose again");
  await advanceTime(100);
  await pressButton("Send for approval");

  const expected = { before: { dailyBudgetMinor: 100_000 }, after: { dailyBudgetMinor: 125_000 } };
  expect(fakeServer.getRequests("post", "/proposals")).toMatchObject([
    { body: { ...expected, reason: "Sells out by noon.", expiresInHours: 24 } },
  ]);
});
