import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { readdirSync } from "node:fs";
import { resolve } from "node:path";
import type { ComponentType, PropsWithChildren } from "react";

import { type DeviceServices, DeviceServicesContext } from "@/device/DeviceServices";
import { queryClient } from "@/services/queryClient";
import { SESSION_STORAGE_KEY } from "@/services/sessionPersistence";
import type { SessionUser } from "@/stores/sessionStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { createMockDeviceServices } from "./createMockDeviceServices";
import { ACCESS_TOKEN, CURRENT_USER, ORG_ID } from "./identity";
import { resetStores } from "./zustandMock";

const APP_DIRECTORY = "./app";

// The router would load the routes during the first test. With an empty Jest cache, compiling them exceeds its timeout.
for (const routeFile of readdirSync(APP_DIRECTORY, { recursive: true, encoding: "utf8" })) {
  if (routeFile.endsWith(".tsx")) jest.requireActual(resolve(APP_DIRECTORY, routeFile));
}

interface RenderAppOptions {
  isSignedIn?: boolean;
  user?: SessionUser;
  orgId?: string | null;
  services?: jest.Mocked<DeviceServices>;
  /** Components that replace or add route files, by path without extension, such as "(tabs)/settings". */
  routes?: Record<string, ComponentType>;
}

/** Advances the fake timers, and runs the promises and renders that follow. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function mountApp(path: string, { services = createMockDeviceServices(), routes = {} }: RenderAppOptions) {
  function Wrapper({ children }: PropsWithChildren) {
    return <DeviceServicesContext value={services}>{children}</DeviceServicesContext>;
  }
  const overrides = Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, { default: route }]));
  renderRouter({ appDir: APP_DIRECTORY, overrides }, { initialUrl: path, wrapper: Wrapper });
  await advanceTime(0);
  return { services };
}

/** Renders the whole app at path, against the fake server. By default, CURRENT_USER is signed in to ORG_ID. */
export async function renderApp(path: string, options: RenderAppOptions = {}) {
  const { isSignedIn = true, user = CURRENT_USER, orgId = ORG_ID, services = createMockDeviceServices() } = options;
  if (isSignedIn) {
    await services.secureStorage.setItem(
      SESSION_STORAGE_KEY,
      JSON.stringify({ accessToken: ACCESS_TOKEN, user, orgId }),
    );
  }
  return mountApp(path, { ...options, services });
}

/** Simulates a cold start at path: memory is lost and storage is kept. */
export async function restartApp(path: string, options: Pick<RenderAppOptions, "routes"> = {}) {
  await advanceTime(2000);
  screen.unmount();
  await advanceTime(0);
  queryClient.clear();
  resetStores();
  return mountApp(path, options);
}

/** Cuts or restores the network of a rendered app. */
export async function setAirplaneMode(isEnabled: boolean): Promise<void> {
  fakeServer.isReachable = !isEnabled;
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  await act(async () => listener?.({ isConnected: !isEnabled } as NetInfoState));
}
