import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { OverflowShadow, useScrollOverflow } from "./OverflowShadow";
import { Column } from "./Stack";
import { usePullToRefresh } from "./usePullToRefresh";

// The footer needs this height between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 120;

/** The page: background, safe areas and an optional footer that follows the keyboard. */
export function Screen({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingBottom: footer ? 0 : bottomInset,
      }}
    >
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
          <View
            style={{
              backgroundColor: colors.surface,
              borderTopWidth: 1,
              borderColor: colors.border,
              paddingBottom: bottomInset,
            }}
          >
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen's scrolling content, which keeps the focused field above the keyboard. */
export function ScrollBody({
  onRefresh,
  children,
}: {
  onRefresh?: () => unknown;
  children: ReactNode;
}) {
  const refreshProps = usePullToRefresh(onRefresh);
  const { hasOverflow, scrollProps } = useScrollOverflow();
  return (
    <View style={styles.scrollView}>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        style={styles.scrollView}
        contentContainerStyle={styles.body}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasOverflow && <OverflowShadow />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  scrollView: { flex: 1 },
  body: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
});
