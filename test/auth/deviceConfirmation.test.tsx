import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { EMAILED_CODE, SESSION } from "../fakeServer/resources/auth";
import { addProposal } from "../fakeServer/resources/proposals";
import { defineRoute, FakeApiError } from "../fakeServer/route";
import { fillField, pressButton, signIn } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const APPROVE_PATH = "/proposals/{proposal_id}/approve";
const SHEET_TITLE = "Confirm this device";

async function enterCode(code: string): Promise<void> {
  await pressButton("Send code");
  await fillField("6-digit code", code);
}

test("a sign-in that needs no confirmation offers none", async () => {
  await renderApp("/sign-in", { isSignedIn: false });

  await signIn();

  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});

describe("right after sign-in", () => {
  beforeEach(async () => {
    fakeServer.overrideRoute(defineRoute("post", "/auth/login", () => ({ ...SESSION, shouldConfirmDevice: true })));
    await renderApp("/sign-in", { isSignedIn: false });
    await signIn();
  });

  test("the mailed code confirms the device", async () => {
    await enterCode(EMAILED_CODE);

    expect(await screen.findByText("Device confirmed")).toBeOnTheScreen();
    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
  });

  test("Skip continues without a mail", async () => {
    await pressButton("Skip");

    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
    expect(fakeServer.getRequests("post", "/me/device-confirmation")).toEqual([]);
  });

  test("an incorrect code shows the attempts left", async () => {
    await enterCode("000000");

    expect(await screen.findByText(/Attempts left: 4/)).toBeOnTheScreen();
  });

  test("a mail outage names the operator instead of asking for a code", async () => {
    fakeServer.failRoute("post", "/me/device-confirmation", new FakeApiError(503, "mail_unavailable"));

    await pressButton("Send code");

    expect(await screen.findByText(/whoever runs your Countersign server/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("6-digit code")).toBeNull();
  });

  test("a code of the last minute can be entered", async () => {
    const refusal = new FakeApiError(429, "resend_too_soon", { retryAfterSeconds: 30 });
    fakeServer.failRoute("post", "/me/device-confirmation", refusal);

    await enterCode(EMAILED_CODE);

    expect(await screen.findByText("Device confirmed")).toBeOnTheScreen();
  });
});

describe("after a refused approval", () => {
  beforeEach(async () => {
    addProposal({ state: "waiting", allowedActions: ["approve", "reject"] });
    const restoreRoute = fakeServer.failRoute(
      "post",
      APPROVE_PATH,
      new FakeApiError(403, "device_confirmation_required"),
    );
    await renderApp("/proposals/proposal-1");
    await screen.findByText("History");
    await advanceTime(10);
    await pressButton("Approve");
    restoreRoute();
  });

  test("Confirm and continue approves on the same screen", async () => {
    await enterCode(EMAILED_CODE);

    await pressButton("Confirm and continue");

    expect(await screen.findByText("Approved")).toBeOnTheScreen();
    expect(screen).toHavePathname("/proposals/proposal-1");
  });

  test("typing the code does not yet repeat the approval", async () => {
    await enterCode(EMAILED_CODE);

    expect(fakeServer.getRequests("post", APPROVE_PATH)).toHaveLength(1);
  });

  test("Cancel says that nothing was changed", async () => {
    await pressButton("Cancel");

    expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
    expect(fakeServer.getRequests("post", APPROVE_PATH)).toHaveLength(1);
  });

  test("opening another screen cancels the approval", async () => {
    act(() => router.push("/devices"));
    await advanceTime(10);

    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
    expect(fakeServer.getRequests("post", APPROVE_PATH)).toHaveLength(1);
  });
});
