import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createRootComponent } from "@/createRootComponent";
import { createDeviceServices } from "@/device/createDeviceServices";

registerRootComponent(createRootComponent(createDeviceServices()));
