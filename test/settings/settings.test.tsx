import { fireEvent, screen } from "expo-router/testing-library";

import { darkTheme } from "@/constants/theme";

import { fakeServer } from "../fakeServer/fakeServer";
import { organizationsState, updateOrganization } from "../fakeServer/resources/organizations";
import { CURRENT_USER } from "../support/identity";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const renderSettings = () => renderApp("/settings", { routes: { scope: () => null } });

test("shows the user's name and email", async () => {
  await renderSettings();

  expect(await screen.findByText(CURRENT_USER.name)).toBeOnTheScreen();
  expect(screen.getByText(CURRENT_USER.email)).toBeOnTheScreen();
});

test("shows the user's role with its permissions", async () => {
  updateOrganization({ role: "approver", perms: ["propose", "approve"] });

  await renderSettings();

  expect(await screen.findByText("Approver")).toBeOnTheScreen();
  expect(screen.getByText("Propose · Approve")).toBeOnTheScreen();
});

test("opens the scope picker from the row that summarizes the scope", async () => {
  updateOrganization({ scopeAccountIds: ["first", "second"] });
  await renderSettings();

  await pressButton(/Harborlight Media · 2 ad accounts/);

  expect(screen).toHavePathname("/scope");
});

test("returns to the scope picker when the user has left the organization", async () => {
  organizationsState.organizations = [];

  await renderSettings();
  await advanceTime(10);

  expect(screen).toHavePathname("/scope");
});

test("offers the emergency stop to an admin", async () => {
  await renderSettings();

  await pressButton(/^Emergency stop/);

  expect(screen).toHavePathname("/emergency-stop");
});

test("hides the emergency stop from a member", async () => {
  updateOrganization({ role: "member", perms: ["propose"] });

  await renderSettings();

  await screen.findByText("Member");
  expect(screen.queryByText("Emergency stop")).toBeNull();
});

test("switches to the chosen theme", async () => {
  await renderSettings();
  await pressButton("Appearance, Same as phone");

  fireEvent.press(screen.getByRole("radio", { name: "Dark" }));

  expect(await screen.findByRole("button", { name: "Appearance, Dark" })).toBeOnTheScreen();
  expect(screen.getByText("Devices")).toHaveStyle({ color: darkTheme.colors.text });
});

describe("sign out", () => {
  describe("after the confirmation", () => {
    beforeEach(async () => {
      await renderSettings();
      await pressButton("Sign out");
      await pressButton("Sign out");
    });

    test("revokes the session", () => {
      expect(fakeServer.getRequests("post", "/auth/logout")).toHaveLength(1);
    });

    test("opens sign-in without the dialog", () => {
      expect(screen).toHavePathname("/sign-in");
      expect(screen.queryByText("Sign out of Countersign?")).toBeNull();
    });
  });

  test("keeps the session when the confirmation is cancelled", async () => {
    await renderSettings();

    await pressButton("Sign out");
    await pressButton("Cancel");

    expect(fakeServer.getRequests("post", "/auth/logout")).toEqual([]);
    expect(screen).toHavePathname("/settings");
  });

  test("works offline", async () => {
    await renderSettings();
    await setAirplaneMode(true);

    await pressButton("Sign out");
    await pressButton("Sign out");

    expect(screen).toHavePathname("/sign-in");
  });
});
