import "@/locales/i18n";

import { ExpoRoot } from "expo-router";
import type { ComponentType } from "react";

import { type DeviceServices, DeviceServicesContext } from "@/device/DeviceServices";

const routeContext = require.context("../app", true, /\.tsx$/);

export function createRootComponent(services: DeviceServices): ComponentType {
  return function Root() {
    return (
      <DeviceServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </DeviceServicesContext>
    );
  };
}
