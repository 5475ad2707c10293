import { render, screen } from "@testing-library/react-native";
import { Pressable, Switch, Text, TextInput, View } from "react-native";

import { listUnnamedControls } from "../support/accessibleNames";

test.each([
  ["a pressable without text", <Pressable key="1" onPress={jest.fn()} />],
  ["a text field without a label", <TextInput key="2" />],
  ["a switch without a label", <Switch key="3" />],
])("reports %s", (_description, control) => {
  render(<View>{control}</View>);
  const unnamedControls = listUnnamedControls();
  screen.rerender(<View />);

  expect(unnamedControls).toHaveLength(1);
});

test("accepts a name from a label or from the content", () => {
  render(
    <View>
      <Pressable aria-label="Close" onPress={jest.fn()} />
      <Pressable onPress={jest.fn()}>
        <Text>Save</Text>
      </Pressable>
    </View>,
  );

  expect(listUnnamedControls()).toEqual([]);
});
