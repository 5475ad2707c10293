import type { Schemas } from "@/types/schemas";

import { CURRENT_USER } from "../../support/identity";
import { defineRoute } from "../route";
import { defineState } from "../state";

const HOUR_MS = 60 * 60 * 1000;

export function buildDevice(deviceName: string, overrides: Partial<Schemas["Device"]> = {}): Schemas["Device"] {
  return {
    id: deviceName.replaceAll(" ", "-"),
    userId: CURRENT_USER.id,
    deviceName,
    platform: "ios",
    createdAt: "2027-01-01T09:00:00Z",
    lastSeenAt: new Date(Date.now() - 3.5 * HOUR_MS).toISOString(),
    current: false,
    ...overrides,
  };
}

export const devicesState = defineState(() => ({
  devices: [
    buildDevice("iPhone 17", { current: true }),
    buildDevice("Pixel 10", { platform: "android" }),
    buildDevice("Firefox on macOS", { platform: "web" }),
  ],
}));

export const routes = [
  defineRoute("get", "/me/devices", () => ({ items: devicesState.devices, nextCursor: null })),
  defineRoute("delete", "/me/devices/{device_id}", ({ pathParams }) => {
    devicesState.devices = devicesState.devices.filter(({ id }) => id !== pathParams.device_id);
    return undefined;
  }),
  defineRoute("post", "/me/devices/sign-out-others", () => {
    const signedOutCount = devicesState.devices.length - 1;
    devicesState.devices = devicesState.devices.filter((device) => device.current);
    return { signedOutCount };
  }),
];
