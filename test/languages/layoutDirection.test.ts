import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { setLayoutDirection } from "@/device/layoutDirection";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

const allowRTL = jest.spyOn(I18nManager, "allowRTL");
const forceRTL = jest.spyOn(I18nManager, "forceRTL");

beforeEach(() => jest.replaceProperty(I18nManager, "isRTL", false));

test("the current direction needs no reload", async () => {
  await setLayoutDirection("ltr");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("right-to-left is forced, and reloads the app", async () => {
  await setLayoutDirection("rtl");

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("left-to-right overrides a right-to-left device", async () => {
  jest.replaceProperty(I18nManager, "isRTL", true);

  await setLayoutDirection("ltr");

  expect(allowRTL).toHaveBeenCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a reload that did not change the direction is not repeated", async () => {
  await setLayoutDirection("rtl");
  await setLayoutDirection("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
