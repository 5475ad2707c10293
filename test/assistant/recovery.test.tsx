import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "expo-router/testing-library";

import { endSession } from "@/stores/sessionStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { addMessage, assistantState } from "../fakeServer/resources/assistant";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp, restartApp } from "../support/renderApp";

const HIDDEN_NOTICE = /^Earlier messages are hidden/;

describe("a reply that failed after an access change", () => {
  beforeEach(async () => {
    addMessage({ state: "failed", failure: "access_changed", text: "I prepared a draft." });
    await renderApp("/assistant");
  });

  test("names its cause", async () => {
    expect(await screen.findByText(/access to ad accounts changed/)).toBeOnTheScreen();
  });

  test("hides its text", async () => {
    await screen.findByText(/access to ad accounts changed/);

    expect(screen.queryByText("I prepared a draft.")).toBeNull();
  });

  test("is retried in the app's language", async () => {
    await pressButton("Try again");

    const [request] = fakeServer.getRequests("post", "/assistant/messages/{message_id}/retry");
    expect(request.body).toEqual({ locale: "en" });
  });
});

describe("hidden messages", () => {
  beforeEach(() => {
    assistantState.hasHiddenMessages = true;
  });

  test("are explained in an empty chat", async () => {
    await renderApp("/assistant");

    expect(await screen.findByText(HIDDEN_NOTICE)).toBeOnTheScreen();
  });

  test("are explained above later messages", async () => {
    addMessage({ text: "Spend is flat." });
    await renderApp("/assistant");

    expect(await screen.findByText(HIDDEN_NOTICE)).toBeOnTheScreen();
  });
});

describe("unsent text", () => {
  beforeEach(async () => {
    await renderApp("/assistant");
    await fillField("Message", "Half a question");
  });

  test("survives a restart", async () => {
    await restartApp("/assistant");

    expect(await screen.findByDisplayValue("Half a question")).toBeOnTheScreen();
  });

  test("is not restored once it was sent", async () => {
    await pressButton("Send message");

    await restartApp("/assistant");
    await advanceTime(100);

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  test("is deleted when the session ends", async () => {
    act(endSession);
    await advanceTime(2000);

    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain("Half a");
  });
});
