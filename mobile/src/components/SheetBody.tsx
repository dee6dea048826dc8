import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from "react-native";

import { spacing } from "../theme/spacing";
import { OverflowShadow, useScrollOverflow } from "./OverflowShadow";

// Leaves room for the field's error text.
const FIELD_CLEARANCE = 32;

/** A sheet's scrolling content. The keyboard shrinks it, and iOS would leave a lower field hidden. */
export function SheetBody({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { hasOverflow, metricsRef, scrollProps } = useScrollOverflow();

  useEffect(() => {
    function scrollToField(_left: number, top: number, _width: number, height: number) {
      const metrics = metricsRef.current;
      const offset = Math.min(top, top + height + FIELD_CLEARANCE - metrics.viewportHeight);
      if (offset > metrics.offset) scrollViewRef.current?.scrollTo({ y: offset });
    }

    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      // The measurement fails for a field of another sheet, which needs no scrolling here.
      const field = TextInput.State.currentlyFocusedInput();
      field?.measureLayout(contentRef.current, scrollToField, () => undefined);
    });
    return () => subscription.remove();
  }, [metricsRef]);

  return (
    <View style={styles.container}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {hasOverflow && <OverflowShadow />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
