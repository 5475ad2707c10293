import { screen, within } from "expo-router/testing-library";
import { ScrollView } from "react-native";

import { addMessage } from "../fakeServer/resources/assistant";
import { setDeviceLanguages } from "../support/localizationMock";
import { renderApp } from "../support/renderApp";

function renderReply(text: string) {
  addMessage({ text });
  return renderApp("/assistant");
}

test.each([
  ["paragraph", "Winter Boots متوقفة", /^\u200fWinter Boots/],
  ["list item", "- [Winter Boots](/campaigns/campaign-1) متوقفة", /^\u200fWinter Boots/],
  ["second line", "الحملات\nWinter Boots متوقفة", /\s\u200fWinter Boots/],
])("in Arabic, a %s that starts with a Latin name is right-to-left", async (_name, text, expected) => {
  setDeviceLanguages("ar-EG");

  await renderReply(text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("in Arabic, a question that starts with a Latin name is right-to-left", async () => {
  setDeviceLanguages("ar-EG");
  addMessage({ role: "user", text: "Winter Boots متوقفة؟" });

  await renderApp("/assistant");

  expect(await screen.findByText(/^\u200fWinter Boots/)).toBeOnTheScreen();
});

test("a code block scrolls sideways", async () => {
  await renderReply("```\nutm_source=facebook\n```");
  await screen.findByText("utm_source=facebook");

  const [panel] = screen.UNSAFE_getAllByType(ScrollView).filter(({ props }) => props.horizontal);

  expect(within(panel).getByText("utm_source=facebook")).toBeOnTheScreen();
});

test("each table cell follows its column's heading", async () => {
  await renderReply("|Name|**Cost**|\n|-|-|\n|Boots|$10|\n|Shells|$20|");

  const texts = await screen.findAllByText(/^(Name|Cost|Boots|Shells|\$\d0)$/);

  const expected = ["Name", "Boots", "Cost", "$10", "Name", "Shells", "Cost", "$20"];
  expect(texts.map(({ children }) => children.join(""))).toEqual(expected);
});
