import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";

import { fakeServer } from "../fakeServer/fakeServer";
import { SIGN_OUT_TOKEN } from "../fakeServer/resources/auth";
import { FakeApiError } from "../fakeServer/route";
import { ACCESS_TOKEN, CURRENT_USER } from "../support/identity";
import { pressButton, signIn } from "../support/interactions";
import { advanceTime, renderApp, restartApp, setAirplaneMode } from "../support/renderApp";

const listSentTokens = () => fakeServer.getRequests("post", "/auth/logout").map(({ authorization }) => authorization);

async function reconnect(): Promise<void> {
  await setAirplaneMode(false);
  await advanceTime(5000);
}

describe("signing out offline", () => {
  beforeEach(async () => {
    await renderApp("/sign-in", { isSignedIn: false });
    await signIn();
    await setAirplaneMode(true);
    await pressButton("Sign out");
  });

  test.each([ACCESS_TOKEN, CURRENT_USER.email])("leaves no %s in storage", async (value) => {
    await advanceTime(2000);

    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(value);
  });

  test("revokes the session at the next connection", async () => {
    await reconnect();

    expect(listSentTokens()).toEqual([`Bearer ${SIGN_OUT_TOKEN}`]);
  });

  test("revokes the session at the next start", async () => {
    fakeServer.isReachable = true;

    await restartApp("/");

    expect(listSentTokens()).toEqual([`Bearer ${SIGN_OUT_TOKEN}`]);
  });

  test("does not repeat the revocation of a session that has ended", async () => {
    fakeServer.failRoute("post", "/auth/logout", new FakeApiError(401, "unauthorized"));
    await reconnect();

    await restartApp("/");

    expect(listSentTokens()).toHaveLength(1);
  });

  test("does not end a newer session", async () => {
    fakeServer.failRoute("post", "/auth/logout", new FakeApiError(500, "server_error"));
    await reconnect();
    await signIn();
    fakeServer.failRoute("post", "/auth/logout", new FakeApiError(401, "unauthorized"));

    await restartApp("/");

    expect(screen).toHavePathname("/scope");
  });
});

test("a session without a sign-out token is revoked with its access token", async () => {
  await renderApp("/scope", { orgId: null });
  await setAirplaneMode(true);
  await pressButton("Sign out");

  await reconnect();

  expect(listSentTokens()).toEqual([`Bearer ${ACCESS_TOKEN}`]);
});
