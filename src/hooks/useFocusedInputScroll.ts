import { useCallback, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput, type View } from "react-native";

/** The space kept under the input, for its error or hint. */
const BOTTOM_MARGIN = 48;

/**
 * Returns the props of a ScrollView that scrolls its focused input into view when the keyboard opens.
 * KeyboardAvoidingView only shortens the ScrollView, which can leave a multiline input under the footer.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollToFocusedInput = useCallback(() => {
    if (!contentRef.current) return;
    // measureLayout does not call back for an input outside contentRef, such as one in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height + BOTTOM_MARGIN - viewport.current.height);
      if (requiredOffset > viewport.current.offset) scrollViewRef.current?.scrollTo({ y: requiredOffset });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  const scrollProps: ScrollViewProps = {
    // The declared type lacks the null that a ref has before mounting.
    innerViewRef: contentRef as ScrollViewProps["innerViewRef"],
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
      scrollToFocusedInput();
    },
  };
  return { ...scrollProps, ref: scrollViewRef };
}
