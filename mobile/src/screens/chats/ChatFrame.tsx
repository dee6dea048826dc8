import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ApiError } from "../../api/types";
import { Column } from "../../components/Stack";
import { contentColumn, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { ErrorView } from "../common/QueryView";
import { ChatHeader } from "./ChatHeader";
import { MessagesSkeleton } from "./ChatMessages";

interface Props {
  error: ApiError | undefined;
  onRetry: () => unknown;
  /** The loaded chat. Until it is defined, the frame shows `error` or a skeleton. */
  children: ReactNode;
}

/** The screen around a chat, above the keyboard. */
export function ChatFrame({ error, onRetry, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the inset that the composer already keeps clear.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {children ?? (
        <>
          <ChatHeader />
          {error ? <ErrorView error={error} onRetry={onRetry} /> : <MessagesSkeleton />}
        </>
      )}
    </KeyboardAvoidingView>
  );
}

/** The bar that holds the composer and its notices. */
export function ChatFooter({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[styles.footer, barStyle]}>
      <Column gap="sm" style={styles.footerContent}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  footerContent: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
