import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { TextInput } from "react-native";

import { createRootComponent } from "@/createRootComponent";

import { createFakeDeviceServices } from "./createFakeDeviceServices";
import { FakeDeviceCheckPrompt } from "./FakeDeviceCheckPrompt";

// react-native-web lacks this function, which BottomSheetTextInput calls on blur.
TextInput.State.currentlyFocusedInput ??= () => null as never;

const Root = createRootComponent(createFakeDeviceServices());

function DevRoot() {
  return (
    <>
      <Root />
      <FakeDeviceCheckPrompt />
    </>
  );
}

registerRootComponent(DevRoot);
