import { fireEvent, screen } from "expo-router/testing-library";
import { Keyboard, ScrollView, TextInput } from "react-native";

import { pressButton } from "../support/interactions";
import { renderApp } from "../support/renderApp";

type FocusedInput = ReturnType<typeof TextInput.State.currentlyFocusedInput>;

/** Focuses an input that is 100 high at inputTop, and shortens the form to 300 as the keyboard does. */
async function openKeyboard(inputTop: number) {
  await renderApp("/sign-in", { isSignedIn: false });
  const input: Partial<FocusedInput> = { measureLayout: (_parent, onSuccess) => onSuccess(0, inputTop, 300, 100) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(input as FocusedInput);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // The ScrollView mock has no inner view.
  scrollView.props.innerViewRef.current = {};
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 300 } } });
  return scrollView.instance.scrollTo;
}

test("a form scrolls to an input that the keyboard covers, with space for its error", async () => {
  expect(await openKeyboard(400)).toHaveBeenCalledWith({ y: 248 });
});

test("a form does not scroll while its focused input is visible", async () => {
  expect(await openKeyboard(50)).not.toHaveBeenCalled();
});

test("a sheet dismisses the keyboard of the screen behind it", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await renderApp("/account");

  await pressButton(/^Display name/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
