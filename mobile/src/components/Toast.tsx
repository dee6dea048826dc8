import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, shadows, spacing } from "../theme/spacing";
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
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + spacing.sm }]}>
          <Row role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
            <Icon
              name={toast.kind === "error" ? "alert-circle" : "checkmark-circle"}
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
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    boxShadow: shadows.raised,
  },
});
