import { fireEvent, screen } from "expo-router/testing-library";

import { PASSWORD } from "../fakeServer/resources/auth";
import { CURRENT_USER } from "./identity";
import { advanceTime } from "./renderApp";

/** Presses the last button with this name, which is the one in a dialog or sheet if that is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole("button", { name });
  fireEvent.press(buttons[buttons.length - 1]);
  await advanceTime(10);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(10);
}

/** Fills and submits the open sign-in form. */
export async function signIn(email = CURRENT_USER.email, password = PASSWORD): Promise<void> {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}
