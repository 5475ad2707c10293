// The main entry would register the library's cleanup before the afterEach hook that calls this module.
import { isHiddenFromAccessibility, screen } from "@testing-library/react-native/pure";

type Element = typeof screen.root;

const CONTROL_TYPES = ["TextInput", "RCTSwitch", "AndroidSwitch"];

function isControl({ type, props }: Element): boolean {
  if (typeof type !== "string" || props.accessible === false) return false;
  // Pressable and the Touchable components pass onClick to their view.
  return CONTROL_TYPES.includes(type) || Boolean(props.onClick ?? props.onPress);
}

function getAccessibleName(element: Element | string): string {
  if (typeof element === "string") return element;
  const { props, children } = element;
  if (props["aria-hidden"]) return "";
  return props["aria-label"] || props.accessibilityLabel || children.map(getAccessibleName).join("");
}

function describeAncestors(element: Element | null, depth = 8): string[] {
  if (!element || depth === 0) return [];
  const name = typeof element.type === "string" ? element.type : element.type.name;
  return [...describeAncestors(element.parent, depth - 1), name].filter(Boolean);
}

/** Returns the component path of each rendered control that a screen reader would announce without a name. */
export function listUnnamedControls(): string[] {
  if (screen.isDetached) return [];
  return screen.UNSAFE_root.findAll(isControl)
    .filter((control: Element) => !getAccessibleName(control).trim() && !isHiddenFromAccessibility(control))
    .map((control: Element) => describeAncestors(control).join(" > "));
}
