import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { TextInput, View } from "react-native";

import { createRootComponent } from "@/createRootComponent";
import { useLanguage } from "@/hooks/useLanguage";

import { createFakeDeviceServices } from "./createFakeDeviceServices";
import { FakeDeviceCheckPrompt } from "./FakeDeviceCheckPrompt";

// react-native-web lacks this function, which BottomSheetTextInput calls on blur.
TextInput.State.currentlyFocusedInput ??= () => null as never;

const Root = createRootComponent(createFakeDeviceServices());

function DevRoot() {
  // react-native-web resolves start and end from this prop. A phone ignores it.
  const webProps = { lang: useLanguage() };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      <Root />
      <FakeDeviceCheckPrompt />
    </View>
  );
}

registerRootComponent(DevRoot);
