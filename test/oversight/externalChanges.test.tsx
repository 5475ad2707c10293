import { screen } from "expo-router/testing-library";

import type { ExternalChange } from "@/services/oversight";

import { fakeServer } from "../fakeServer/fakeServer";
import { addFinding } from "../fakeServer/resources/findings";
import { addImpact } from "../fakeServer/resources/impact";
import { addExternalChange, oversightState } from "../fakeServer/resources/oversight";
import { addProposal } from "../fakeServer/resources/proposals";
import { FakeApiError } from "../fakeServer/route";
import { pressButton } from "../support/interactions";
import { renderApp, setAirplaneMode } from "../support/renderApp";

const ACKNOWLEDGE_PATH = "/external-changes/{change_id}/acknowledge";

test.each<[RegExp, Partial<ExternalChange>]>([
  [/^Daily budget changed: from \$600 to \$1,000, .*Dana Whitfield in Meta/, {}],
  [
    /^Status changed: from Active to Paused, .*Changed in Meta, noticed/,
    { kind: "status", before: { status: "ACTIVE" }, after: { status: "PAUSED" }, actorName: null, isTimeExact: false },
  ],
  [
    /^New campaign, Active · \$900 lifetime/,
    { kind: "creation", before: {}, after: { status: "ACTIVE", dailyBudgetMinor: null, lifetimeBudgetMinor: 90_000 } },
  ],
])("Today describes an external change as %s", async (name, overrides) => {
  addExternalChange(overrides);
  await renderApp("/today");

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("an acknowledged change leaves the list", async () => {
  addExternalChange();
  await renderApp("/external-changes");

  await pressButton(/^Acknowledge/);

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
});

test("a failed acknowledgement is shown and keeps the change", async () => {
  addExternalChange();
  fakeServer.failRoute("post", ACKNOWLEDGE_PATH, new FakeApiError(500, "server_error"));
  await renderApp("/external-changes");

  await pressButton(/^Acknowledge/);

  expect(await screen.findByText("Couldn’t acknowledge the change")).toBeOnTheScreen();
  expect(screen.getByText("Daily budget changed")).toBeOnTheScreen();
});

test("both actions are disabled offline", async () => {
  addExternalChange();
  await renderApp("/external-changes");
  await screen.findByText("Daily budget changed");

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: /^Acknowledge/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: /^Propose revert/ })).toBeDisabled();
});

describe("a proposed revert", () => {
  beforeEach(async () => {
    addExternalChange();
    await renderApp("/external-changes");
    await pressButton(/^Propose revert/);
    await pressButton("Send for approval");
  });

  test("is linked from the change", async () => {
    expect(await screen.findByRole("button", { name: /^View proposed revert/ })).toBeOnTheScreen();
  });

  test("goes from the current value to the earlier one", async () => {
    await screen.findByRole("button", { name: /^View proposed revert/ });

    expect(fakeServer.getRequests("post", "/external-changes/{change_id}/revert")).toMatchObject([
      { body: { before: { dailyBudgetMinor: 100_000 }, after: { dailyBudgetMinor: 60_000 } } },
    ]);
  });
});

test("an acknowledged change stays in its campaign's history", async () => {
  addExternalChange({ acknowledgedBy: { id: "user-2", name: "Priya Raman" } });
  await renderApp("/campaigns/campaign-1");

  expect(await screen.findByText("Outside")).toBeOnTheScreen();
});

test("an out-of-date proposal names the change that invalidated it", async () => {
  oversightState.relatedChanges.invalidatedBy.externalChanges = [addExternalChange()];
  await renderApp(`/proposals/${addProposal({ state: "out_of_date", allowedActions: [] }).id}`);

  expect(await screen.findByText("What made it out of date")).toBeOnTheScreen();
  expect(screen.getByText(/^Dana Whitfield in Meta/)).toBeOnTheScreen();
});

describe("an applied proposal", () => {
  beforeEach(() => {
    addProposal({ id: "proposal-1", state: "applied", allowedActions: [] });
    addImpact();
    oversightState.relatedChanges.revert.suggestedChange = { type: "set_daily_budget", dailyBudgetMinor: 60_000 };
  });

  test("offers a linked revert", async () => {
    await renderApp("/proposals/proposal-1");

    await pressButton("Propose revert");
    await pressButton("Send for approval");

    expect(await screen.findByRole("button", { name: "View proposed revert" })).toBeOnTheScreen();
  });

  describe("that is followed by a ROAS drop has a finding that", () => {
    beforeEach(async () => {
      const code = "roas_drop_after_change";
      addFinding({ code, proposalId: "proposal-1", hasOtherChanges: true, suggestedChange: null });
      await renderApp("/findings");
    });

    test("notes another change in the same days", async () => {
      expect(await screen.findByText(/another change in those days, and neither may be the cause/)).toBeOnTheScreen();
    });

    test("suggests a revert", async () => {
      await screen.findByText(/another change in those days, and neither may be the cause/);

      expect(await screen.findByRole("button", { name: /^Propose revert, ROAS down 60%/ })).toBeOnTheScreen();
    });
  });
});
