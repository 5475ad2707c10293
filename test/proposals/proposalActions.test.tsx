import { AxiosError } from "axios";
import { screen } from "expo-router/testing-library";

import type { ProposalState } from "@/services/proposals";

import { fakeServer } from "../fakeServer/fakeServer";
import { updateOrganization } from "../fakeServer/resources/organizations";
import { addProposal, setProposalState } from "../fakeServer/resources/proposals";
import { defineRoute, FakeApiError } from "../fakeServer/route";
import { getSocket } from "../support/fakeSocket";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const APPLY_PATH = "/proposals/{proposal_id}/apply";
const STOP_REFUSAL = "Writes stopped by admin. Nothing was sent to Meta.";

const getPostedPaths = () => fakeServer.requests.filter(({ method }) => method === "post").map(({ path }) => path);

async function openProposal(state: "waiting" | "approved") {
  addProposal({ state, allowedActions: state === "waiting" ? ["approve", "reject", "withdraw"] : ["apply"] });
  const { services } = await renderApp("/proposals/proposal-1");
  await screen.findByText("History");
  await advanceTime(10);
  return services;
}

/** Makes Apply move the proposal to state and then fail with error. */
function failApplyAfterTransition(state: ProposalState, error: Error) {
  fakeServer.overrideRoute(
    defineRoute("post", APPLY_PATH, ({ pathParams }) => {
      setProposalState(pathParams.proposal_id, state);
      throw error;
    }),
  );
}

test("Approve names the change in the device check", async () => {
  const services = await openProposal("waiting");

  await pressButton("Approve");

  expect(services.authenticateUser.mock.calls[0][0].message).toContain("from $1,000 to $1,250");
});

test("Approve approves the proposal", async () => {
  await openProposal("waiting");

  await pressButton("Approve");

  expect(getPostedPaths()).toEqual(["/proposals/proposal-1/approve"]);
  expect(await screen.findByText("Approved")).toBeOnTheScreen();
});

test.each([
  ["waiting", "Approve"],
  ["approved", "Apply"],
] as const)("a cancelled device check on a %s proposal makes no call", async (state, buttonName) => {
  (await openProposal(state)).authenticateUser.mockResolvedValue("cancelled");
  fakeServer.requests = [];

  await pressButton(buttonName);

  expect(fakeServer.requests).toEqual([]);
});

test("Reject requires a note", async () => {
  await openProposal("waiting");

  await pressButton("Reject");
  await pressButton("Reject proposal");

  expect(screen.getByText("Say why you’re rejecting it.")).toBeOnTheScreen();
  expect(getPostedPaths()).toEqual([]);
});

test("Reject sends the note", async () => {
  await openProposal("waiting");

  await pressButton("Reject");
  await fillField("Note", "Too soon.");
  await pressButton("Reject proposal");

  expect(fakeServer.getRequests("post", "/proposals/{proposal_id}/reject")).toMatchObject([
    { body: { note: "Too soon." } },
  ]);
  expect(await screen.findByText("Rejected")).toBeOnTheScreen();
});

test("a cancelled device check keeps the rejection note", async () => {
  (await openProposal("waiting")).authenticateUser.mockResolvedValue("cancelled");

  await pressButton("Reject");
  await fillField("Note", "Too soon.");
  await pressButton("Reject proposal");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Too soon.");
  expect(getPostedPaths()).toEqual([]);
});

test("Withdraw is sent after a confirmation", async () => {
  await openProposal("waiting");

  await pressButton("Withdraw");
  expect(getPostedPaths()).toEqual([]);
  await pressButton("Withdraw proposal");

  expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
});

test("Apply on an expired proposal shows Expired", async () => {
  await openProposal("approved");
  failApplyAfterTransition("expired", new FakeApiError(409, "proposal_expired"));

  await pressButton("Apply");

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
});

describe("a refusal that keeps the approval", () => {
  async function refuseApply(code: string, details = {}): Promise<void> {
    await openProposal("approved");
    fakeServer.failRoute("post", APPLY_PATH, new FakeApiError(409, code, details));
    await pressButton("Apply");
    await screen.findByText("The approval still stands");
  }

  test.each([
    ["edit_too_soon", { retryAfterSeconds: 25 }, /how often this can be edited.* Try again in 25s\.$/],
    ["campaign_busy", { retryAfterSeconds: 5 }, /^Another change .* Try again in 5s\.$/],
    ["meta_rate_limited", { retryAfterSeconds: 600 }, /^Meta is limiting .* Try again at \d+:\d\d/],
    ["account_disconnected", {}, /once an admin has reconnected it/],
  ])("%s says when to try again", async (code, details, expectedText) => {
    await refuseApply(code, details);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("says so when the wait is over", async () => {
    await refuseApply("edit_too_soon", { retryAfterSeconds: 25 });

    await advanceTime(25_000);

    expect(screen.getByText("Nothing was sent. You can try again now.")).toBeOnTheScreen();
  });
});

test("Apply after the approver lost access asks for a new approval", async () => {
  await openProposal("approved");
  failApplyAfterTransition("waiting", new FakeApiError(409, "approval_revoked"));

  await pressButton("Apply");

  expect(await screen.findByText(/so this needs a new approval/)).toBeOnTheScreen();
});

test("the history names a revoked approval", async () => {
  const createdAt = new Date().toISOString();
  addProposal({ timeline: [{ kind: "released", actor: null, cause: "approval_revoked", createdAt }] });

  await renderApp("/proposals/proposal-1");

  expect(await screen.findByText("Approval revoked: the approver lost access")).toBeOnTheScreen();
});

describe("Apply during a stop", () => {
  beforeEach(async () => {
    await openProposal("approved");
    updateOrganization({ writeStopped: true });
    fakeServer.failRoute("post", APPLY_PATH, new FakeApiError(409, "writes_stopped"));
    await pressButton("Apply");
  });

  test("shows no refusal once the stop is lifted", async () => {
    await screen.findByText(STOP_REFUSAL);
    updateOrganization({ writeStopped: false });

    getSocket().receiveEvent("organization.changed");
    await advanceTime(2000);
    await advanceTime(10);

    expect(screen.queryByText(/Writes stopped by admin/)).toBeNull();
  });

  test("shows the refusal", async () => {
    expect(await screen.findByText(STOP_REFUSAL)).toBeOnTheScreen();
  });

  test("stays enabled", async () => {
    await screen.findByText(STOP_REFUSAL);

    expect(screen.getByRole("button", { name: "Apply" })).toBeEnabled();
  });
});

describe("a timeout after the write", () => {
  beforeEach(async () => {
    await openProposal("approved");
    failApplyAfterTransition("applied", new AxiosError("timeout", AxiosError.ETIMEDOUT));
    await pressButton("Apply");
  });

  test("shows the applied proposal", async () => {
    expect(await screen.findByText("The change is live in Meta")).toBeOnTheScreen();
  });

  test("causes no second request", async () => {
    await screen.findByText("The change is live in Meta");

    expect(getPostedPaths()).toHaveLength(1);
  });
});

test("after a timeout, a retry is offered only once the proposal has been read again", async () => {
  await openProposal("approved");
  fakeServer.failRoute("post", APPLY_PATH, "timeout");
  const restoreRead = fakeServer.failRoute("get", "/proposals/{proposal_id}", "timeout");
  await pressButton("Apply");
  await screen.findByText("We couldn’t confirm the result");
  expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();

  restoreRead();
  await pressButton("Check now");

  expect(await screen.findByText(/the proposal hasn’t changed/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Apply" })).toBeEnabled();
});

test("offline, the actions are disabled", async () => {
  await openProposal("waiting");

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
});
