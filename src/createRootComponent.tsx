import "@/locales/i18n";

import { ExpoRoot } from "expo-router";
import type { ComponentType } from "react";

import type { DeviceServices } from "@/device/DeviceServices";
import { DeviceServicesContext } from "@/device/DeviceServicesContext";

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
