import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from "react-native";

import { spacing } from "../theme/spacing";

// Leaves room for the field's error text.
const FIELD_CLEARANCE = 32;

/** A sheet's scrolling content. The keyboard shrinks it, and iOS would leave a lower field hidden. */
export function SheetBody({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToField(_left: number, top: number, _width: number, height: number) {
      const viewport = viewportRef.current;
      const offset = Math.min(top, top + height + FIELD_CLEARANCE - viewport.height);
      if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
    }

    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      // The measurement fails for a field of another sheet, which needs no scrolling here.
      const field = TextInput.State.currentlyFocusedInput();
      field?.measureLayout(contentRef.current, scrollToField, () => undefined);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
});
