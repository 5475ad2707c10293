import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { pollNotifications } from "@/components/notifications/systemNotifications";
import { createRootComponent } from "@/createRootComponent";
import { createDeviceServices } from "@/device/createDeviceServices";

const services = createDeviceServices();
services.notifications.definePollingTask(() => pollNotifications(services));
registerRootComponent(createRootComponent(services));
