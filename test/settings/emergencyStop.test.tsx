import { act, fireEvent, screen } from "expo-router/testing-library";

import { queryClient } from "@/services/queryClient";

import { fakeServer } from "../fakeServer/fakeServer";
import { updateOrganization } from "../fakeServer/resources/organizations";
import { buildProposal } from "../fakeServer/resources/proposals";
import { defineRoute, FakeApiError } from "../fakeServer/route";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

const STOP_PATH = "/orgs/{org_id}/stop";
const STOP = {
  writeStopped: true,
  stoppedBy: { id: "other-admin", name: "Omar Reyes" },
  stoppedAt: "2027-01-08T12:15:30.123456+00:00",
};

const getStopBodies = () => fakeServer.getRequests("post", STOP_PATH).map(({ body }) => body);
const findSwitch = () => screen.findByRole("switch", { name: "Stop all writes" });

async function openConfirmation(isStopped: boolean) {
  const { services } = await renderApp("/emergency-stop");
  fireEvent(await findSwitch(), "valueChange", isStopped);
  return services;
}

describe("stopping", () => {
  test("warns that ads keep spending before it sends anything", async () => {
    await openConfirmation(true);

    expect(await screen.findByText("Ads keep running and spending.")).toBeOnTheScreen();
    expect(getStopBodies()).toEqual([]);
  });

  test("sends the stop after the device check", async () => {
    const services = await openConfirmation(true);

    await pressButton("Stop writes");

    expect(services.authenticateUser).toHaveBeenCalledTimes(1);
    expect(getStopBodies()).toEqual([{ writeStopped: true }]);
  });

  test("shows who set the stop", async () => {
    await openConfirmation(true);

    await pressButton("Stop writes");

    expect(await screen.findByText(/^Dana Whitfield, since /)).toBeOnTheScreen();
  });

  test("sends nothing when the device check is cancelled", async () => {
    const services = await openConfirmation(true);
    services.authenticateUser.mockResolvedValue("cancelled");

    await pressButton("Stop writes");

    expect(getStopBodies()).toEqual([]);
  });

  test("lists the writes in flight", async () => {
    const proposal = buildProposal({ state: "applying" });
    fakeServer.overrideRoute(
      defineRoute("post", STOP_PATH, () => ({ ...updateOrganization(STOP), writesInFlight: [proposal] })),
    );
    await openConfirmation(true);

    await pressButton("Stop writes");

    expect(await screen.findByText("1 change was already on its way")).toBeOnTheScreen();
    expect(screen.getByText(proposal.campaign.name)).toBeOnTheScreen();
  });

  describe("a stop that timed out without effect", () => {
    beforeEach(async () => {
      fakeServer.failRoute("post", STOP_PATH, "timeout");
      await openConfirmation(true);
      await pressButton("Stop writes");
    });

    test("is reported", async () => {
      expect(await screen.findByText("The stop isn’t confirmed")).toBeOnTheScreen();
    });

    test("is no longer reported once a read shows the stop", async () => {
      await screen.findByText("The stop isn’t confirmed");
      updateOrganization(STOP);

      await act(() => queryClient.invalidateQueries());
      await advanceTime(10);

      expect(screen.queryByText("The stop isn’t confirmed")).toBeNull();
    });

    test("is not sent again", async () => {
      await screen.findByText("The stop isn’t confirmed");

      expect(getStopBodies()).toHaveLength(1);
    });
  });

  test("shows a stop that timed out but took effect", async () => {
    fakeServer.failRoute("post", STOP_PATH, "timeout");
    await openConfirmation(true);
    updateOrganization(STOP);

    await pressButton("Stop writes");

    expect(await screen.findByText("Writes stopped by admin")).toBeOnTheScreen();
    expect(screen.queryByText("The stop isn’t confirmed")).toBeNull();
  });
});

describe("lifting", () => {
  beforeEach(() => void updateOrganization(STOP));

  test("allows writes again after the device check", async () => {
    const services = await openConfirmation(false);

    await pressButton("Allow writes");

    expect(services.authenticateUser).toHaveBeenCalledTimes(1);
    expect(await screen.findByText("Writes are allowed")).toBeOnTheScreen();
  });

  test("names the stop that the user saw, even if a newer one arrives during the confirmation", async () => {
    await openConfirmation(false);
    updateOrganization({ stoppedAt: "2027-01-09T08:00:00+00:00" });
    await act(() => queryClient.invalidateQueries());
    await advanceTime(10);

    await pressButton("Allow writes");

    expect(getStopBodies()).toEqual([{ writeStopped: false, stoppedAt: STOP.stoppedAt }]);
  });

  test("explains a refusal because of a newer stop", async () => {
    fakeServer.failRoute("post", STOP_PATH, new FakeApiError(409, "stop_changed"));
    await openConfirmation(false);

    await pressButton("Allow writes");

    expect(await screen.findByText(/Someone set the stop again/)).toBeOnTheScreen();
  });
});

describe("a member during a stop", () => {
  beforeEach(() => void updateOrganization({ ...STOP, role: "member", perms: ["propose"] }));

  test("sees a banner with who stopped and when", async () => {
    await renderApp("/settings");

    expect(await screen.findByText("Writes stopped by admin")).toBeOnTheScreen();
    expect(screen.getByText(/^Omar Reyes, since Jan \d/)).toBeOnTheScreen();
  });

  test("sees no banner in the scope picker, which shows other organizations", async () => {
    await renderApp("/scope");

    await screen.findByRole("radio", { name: /Harborlight Media/ });

    expect(screen.queryByText("Writes stopped by admin")).toBeNull();
  });

  test("reaches the explanation from the banner", async () => {
    await renderApp("/settings");

    await pressButton(/^Writes stopped by admin/);

    expect(await screen.findByText(/Only an owner or admin/)).toBeOnTheScreen();
  });

  test("has no switch", async () => {
    await renderApp("/settings");

    await pressButton(/^Writes stopped by admin/);
    await screen.findByText(/Only an owner or admin/);

    expect(screen.queryByRole("switch")).toBeNull();
  });
});
