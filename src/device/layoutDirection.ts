import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import type { TextDirection } from "@/locales/languages";

const REQUESTED_DIRECTION_KEY = "requestedLayoutDirection";

/**
 * React Native reads these settings only when it starts, so a change reloads the app.
 * The supportsRTL option of expo-localization must stay unset: on iOS it overwrites them at every start.
 */
export async function setLayoutDirection(direction: TextDirection): Promise<void> {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  // One reload per change, so that a host that resets the settings, as Expo Go does, cannot cause a loop.
  const previousDirection = await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY);
  if (previousDirection === direction) return;
  await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
  if (I18nManager.isRTL !== isRtl) await reloadAppAsync("The layout direction changed");
}
