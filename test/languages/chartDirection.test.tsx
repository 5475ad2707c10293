import { fireEvent, screen } from "expo-router/testing-library";
import { I18nManager } from "react-native";

import { renderApp } from "../support/renderApp";

const WIDTH = 320;

afterEach(() => jest.replaceProperty(I18nManager, "isRTL", false));

test.each([
  [false, 0],
  [true, WIDTH],
])("with isRTL=%s, a touch at x=%d selects the first day", async (isRtl, locationX) => {
  jest.replaceProperty(I18nManager, "isRTL", isRtl);
  await renderApp("/today");
  const chart = await screen.findByRole("adjustable");
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: WIDTH } } });

  fireEvent(chart, "responderGrant", { nativeEvent: { locationX } });

  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 0 });
});
