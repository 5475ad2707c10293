import { act, fireEvent, screen } from "expo-router/testing-library";
import { FlatList, Linking } from "react-native";

import { fakeServer } from "../fakeServer/fakeServer";
import { addMessage, assistantState } from "../fakeServer/resources/assistant";
import { buildCampaign } from "../fakeServer/resources/campaigns";
import { FakeApiError } from "../fakeServer/route";
import { getSocket } from "../support/fakeSocket";
import { ORG_ID } from "../support/identity";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp, setAirplaneMode } from "../support/renderApp";

const SUGGESTION = "How did the last 7 days go?";

const listQuestions = () => fakeServer.getRequests("post", "/assistant/messages").map(({ body }) => body);

async function sendMessage(text: string) {
  await fillField("Message", text);
  await pressButton("Send message");
}

async function receiveProgress(subjectId: string, revision: number, text: string, activity: string | null = null) {
  act(() => getSocket().receiveEvent("assistant.progress", { orgId: ORG_ID, subjectId, revision, text, activity }));
  await advanceTime(10);
}

async function renderStreamingReply(): Promise<string> {
  const { id } = addMessage({ state: "streaming" });
  await renderApp("/assistant");
  await screen.findByText("Thinking…");
  return id;
}

describe("setup and consent", () => {
  test("a server without a model says so and offers no composer", async () => {
    assistantState.status = { providerName: null, hasConsent: false };
    await renderApp("/assistant");

    expect(await screen.findByText("The assistant isn’t set up")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });

  describe("a first message without consent", () => {
    beforeEach(async () => {
      assistantState.status.hasConsent = false;
      await renderApp("/assistant");
      await sendMessage("Hello");
    });

    test("the consent dialog names the provider", () => {
      expect(screen.getByText(/Countersign sends the following to Example AI/)).toBeOnTheScreen();
    });

    test("declining sends nothing", async () => {
      await pressButton("Not now");

      expect(listQuestions()).toEqual([]);
    });

    test("declining keeps the text", async () => {
      await pressButton("Not now");

      expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello");
    });
  });

  test("allowing sends the question that was waiting", async () => {
    assistantState.status.hasConsent = false;
    await renderApp("/assistant");
    await pressButton(SUGGESTION);

    await pressButton("Allow");

    expect(await screen.findByText("Thinking…")).toBeOnTheScreen();
    expect(listQuestions()).toEqual([expect.objectContaining({ text: SUGGESTION, locale: "en" })]);
  });

  test("after revoking, the next message asks again", async () => {
    await renderApp("/assistant");
    await pressButton("Assistant options");
    await pressButton(/^Stop sharing data/);

    await sendMessage("Hello");

    expect(screen.getByRole("button", { name: "Allow" })).toBeOnTheScreen();
    expect(listQuestions()).toEqual([]);
  });
});

describe("composer", () => {
  describe("a message with a photo", () => {
    beforeEach(async () => {
      await renderApp("/assistant");
      await pressButton("Attach a photo");
      await screen.findByRole("button", { name: "Remove photo" });
      await sendMessage(" Use this ");
    });

    test("is sent with the photo", () => {
      expect(listQuestions()).toEqual([expect.objectContaining({ text: "Use this", imageId: expect.any(String) })]);
    });

    test("leaves an empty composer", () => {
      expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
      expect(screen.queryByRole("button", { name: "Remove photo" })).toBeNull();
    });
  });

  describe("a failed message", () => {
    beforeEach(async () => {
      fakeServer.failRoute("post", "/assistant/messages", new FakeApiError(429, "rate_limited"));
      await renderApp("/assistant");
      await sendMessage("Hello");
    });

    test("shows the cause", async () => {
      expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
    });

    test("is sent again with the same id and text", async () => {
      await screen.findByText(/Too many attempts/);

      await pressButton("Send message");

      const [first, second] = listQuestions();

      expect(second).toEqual(first);
    });
  });

  test("a message over the limit is kept whole and cannot be sent", async () => {
    await renderApp("/assistant");

    await fillField("Message", "x".repeat(8001));

    expect(screen.getByText("This message has 8,001 characters. The limit is 8,000.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send message" })).toBeDisabled();
  });

  describe("offline", () => {
    beforeEach(async () => {
      addMessage({ text: "Spend is flat." });
      await renderApp("/assistant");
      await fillField("Message", "Hello");
      await setAirplaneMode(true);
    });

    test("the chat stays readable", () => {
      expect(screen.getByText("Spend is flat.")).toBeOnTheScreen();
    });

    test("nothing can be sent", () => {
      expect(screen.getByRole("button", { name: "Send message" })).toBeDisabled();
    });
  });
});

describe("replies", () => {
  test("a streaming reply names the running lookup", async () => {
    const replyId = await renderStreamingReply();

    await receiveProgress(replyId, 2, "", "findings");

    expect(screen.getByText("Looking up findings…")).toBeOnTheScreen();
  });

  test("a streaming reply shows its text after a lookup", async () => {
    const replyId = await renderStreamingReply();
    await receiveProgress(replyId, 2, "", "findings");

    await receiveProgress(replyId, 4, "Two campaigns");

    expect(screen.getByText("Two campaigns")).toBeOnTheScreen();
  });

  test("a progress event with an older revision is ignored", async () => {
    const replyId = await renderStreamingReply();
    await receiveProgress(replyId, 4, "Two campaigns");

    await receiveProgress(replyId, 3, "Two");

    expect(screen.getByText("Two campaigns")).toBeOnTheScreen();
  });

  test("a reply arrives without the socket", async () => {
    const reply = addMessage({ state: "streaming" });
    await renderApp("/assistant");
    await screen.findByText("Thinking…");

    Object.assign(reply, { state: "complete", text: "Spend is flat.", revision: 5 });
    await advanceTime(3000);

    expect(await screen.findByText("Spend is flat.")).toBeOnTheScreen();
  });

  test("a reply can be stopped", async () => {
    addMessage({ state: "streaming" });
    await renderApp("/assistant");

    await pressButton("Stop reply");

    expect(await screen.findByText("You stopped this reply.")).toBeOnTheScreen();
  });

  describe("a failed reply", () => {
    beforeEach(async () => {
      addMessage({ state: "failed", failure: "provider_busy" });
      await renderApp("/assistant");
    });

    test("names its cause", async () => {
      expect(await screen.findByText(/The model is busy/)).toBeOnTheScreen();
    });

    test("can be retried", async () => {
      await pressButton("Try again");

      expect(await screen.findByText("Thinking…")).toBeOnTheScreen();
    });
  });

  test("a refused action is reported whatever the model claims", async () => {
    addMessage({ text: "I approved it.", notices: ["action_unavailable"] });
    await renderApp("/assistant");

    expect(await screen.findByText(/Only people can approve, apply or stop/)).toBeOnTheScreen();
  });

  test("reaching the oldest loaded message requests the next page", async () => {
    for (let index = 0; index < 21; index++) addMessage({ role: "user", text: `Question ${index}` });
    await renderApp("/assistant");
    await screen.findByText("Question 20");

    fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
    await advanceTime(10);

    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(21);
  });

  test("clearing the chat returns to the suggestions", async () => {
    addMessage({ text: "Spend is flat." });
    await renderApp("/assistant");
    await screen.findByText("Spend is flat.");
    await pressButton("Assistant options");
    await pressButton(/^Clear chat/);

    await pressButton("Clear chat");

    expect(await screen.findByRole("button", { name: SUGGESTION })).toBeOnTheScreen();
  });

  test("a failed load offers a retry", async () => {
    fakeServer.failRoute("get", "/assistant/messages", new FakeApiError(422, "invalid_cursor"));
    await renderApp("/assistant");

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});

describe("markdown", () => {
  test("a campaign link opens the campaign", async () => {
    const path = `/campaigns/${buildCampaign().id}`;
    addMessage({ text: `See [Jackets](${path}).` });
    await renderApp("/assistant");

    fireEvent.press(await screen.findByRole("link", { name: "Jackets" }));
    await advanceTime(10);

    expect(screen).toHavePathname(path);
  });

  test("a web link opens only after its address is confirmed", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    addMessage({ text: "[Jackets](https://example.com/?spend=900)" });
    await renderApp("/assistant");

    fireEvent.press(await screen.findByRole("link", { name: "Jackets" }));
    expect(await screen.findByText("https://example.com/?spend=900")).toBeOnTheScreen();
    expect(openUrl).not.toHaveBeenCalled();
    await pressButton("Open link");

    expect(openUrl).toHaveBeenCalledWith("https://example.com/?spend=900");
  });

  test.each(["/emergency-stop", "countersign://settings", "tel:123"])("%s is not a link", async (address) => {
    addMessage({ text: `[Jackets](${address})` });
    await renderApp("/assistant");

    await screen.findByText("Jackets");

    expect(screen.queryByRole("link")).toBeNull();
  });

  test("an image is never rendered", async () => {
    addMessage({ text: "Chart\n\n![a](https://example.com/a.png) [![b](https://example.com/b.png)](/campaigns/1)" });
    await renderApp("/assistant");

    await screen.findByText("Chart");

    expect(screen.root.findAll(({ props }) => props.source?.uri?.includes("example.com"))).toEqual([]);
  });
});
