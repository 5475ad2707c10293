import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { PropsWithChildren } from "react";
import { AccessibilityInfo, TextInput, View } from "react-native";

import { createRootComponent } from "@/createRootComponent";
import { useLanguage } from "@/hooks/useLanguage";

import { createFakeDeviceServices } from "./createFakeDeviceServices";
import { FakeDeviceCheckPrompt } from "./FakeDeviceCheckPrompt";

// react-native-web lacks this function, which BottomSheetTextInput calls on blur.
TextInput.State.currentlyFocusedInput ??= () => null as never;
// react-native-web also lacks this function, which useAnnouncement calls.
AccessibilityInfo.announceForAccessibilityWithOptions ??= AccessibilityInfo.announceForAccessibility;

const Root = createRootComponent(createFakeDeviceServices());

/** Takes the app as children, because ExpoRoot returns to the start route when it renders again. */
function LanguageContainer({ children }: PropsWithChildren) {
  // react-native-web resolves start and end from this prop. A phone ignores it.
  const webProps = { lang: useLanguage() };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

function DevRoot() {
  return (
    <LanguageContainer>
      <Root />
      <FakeDeviceCheckPrompt />
    </LanguageContainer>
  );
}

registerRootComponent(DevRoot);
