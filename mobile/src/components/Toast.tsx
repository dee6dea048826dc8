import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

const TOAST_DURATION_MS = 4000;

type ToastKind = "success" | "error";

const ToastContext = createContext<(message: string, kind?: ToastKind) => void>(() => undefined);

/** Returns `showToast(message, kind)`. An open sheet covers a toast: use a `Notice` in it. */
export function useToast() {
  return useContext(ToastContext);
}

/** Docks the toast below `children`, which shrink to make room, so that it covers no control. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback(
    (message: string, kind: ToastKind = "success") => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    // The keyboard would hide the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <View style={styles.content}>{children}</View>
      {toast && (
        // The negative margin overlaps only the padding that `children` keep for the bottom inset.
        <View
          style={{
            backgroundColor: colors.text,
            marginTop: -insets.bottom,
            paddingBottom: insets.bottom,
          }}
        >
          <Row role="status" style={styles.toast}>
            <Icon
              name={toast.kind === "error" ? "alert-circle" : "checkmark-circle"}
              size={20}
              color="background"
            />
            <Text variant="captionStrong" color="background">
              {toast.message}
            </Text>
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toast: {
    ...contentColumn,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
