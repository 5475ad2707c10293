import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { setLayoutDirection } from "@/device/layoutDirection";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

/** Simulates React Native, which computes isRTL from the stored settings only when it starts. */
function startApp({ isDeviceRtl }: { isDeviceRtl: boolean }): void {
  const settings = { isAllowed: true, isForced: false };
  const applySettings = () =>
    jest.replaceProperty(I18nManager, "isRTL", settings.isForced || (settings.isAllowed && isDeviceRtl));

  jest.spyOn(I18nManager, "allowRTL").mockImplementation((isAllowed) => (settings.isAllowed = isAllowed));
  jest.spyOn(I18nManager, "forceRTL").mockImplementation((isForced) => (settings.isForced = isForced));
  jest.mocked(reloadAppAsync).mockImplementation(async () => void applySettings());
  applySettings();
}

test("the current direction needs no reload", async () => {
  startApp({ isDeviceRtl: false });

  await setLayoutDirection("ltr");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test.each([
  ["rtl", false],
  ["ltr", true],
] as const)("%s overrides a device with isDeviceRtl=%s in one reload", async (direction, isDeviceRtl) => {
  startApp({ isDeviceRtl });

  await setLayoutDirection(direction);

  expect(I18nManager.isRTL).toBe(direction === "rtl");
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a reload that did not change the direction is not repeated", async () => {
  startApp({ isDeviceRtl: false });
  jest.mocked(reloadAppAsync).mockResolvedValue();

  await setLayoutDirection("rtl");
  await setLayoutDirection("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
