import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { contentColumn, radii, spacing } from "../theme/spacing";
import { useIsCompact } from "../theme/useIsCompact";
import { useTheme } from "../theme/useTheme";
import { IconButton } from "./IconButton";
import { SheetBody } from "./SheetBody";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

const DISMISS_DISTANCE = 100;
const ENTRY_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** The scrim and the draggable panel of one `Sheet`. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  isFullHeight,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onClose()}
      />
      <Animated.View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          isFullHeight && styles.fullHeight,
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Row gap="md">
              <Column isFlexible>
                <Text role="heading" variant={isCompact ? "h3" : "h2"}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="caption" color="textMuted">
                    {subtitle}
                  </Text>
                )}
              </Column>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <SheetBody>{children}</SheetBody>
        {footer ? (
          <Column gap="sm" style={[styles.footer, { borderColor: colors.border }]}>
            {footer}
          </Column>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end" },
  panel: {
    ...contentColumn,
    maxHeight: "85%",
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  fullHeight: { height: "85%" },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md, borderTopWidth: 1 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
