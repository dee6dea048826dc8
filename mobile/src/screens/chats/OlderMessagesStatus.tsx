import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { loadOlderMessages } from "../../realtime/chatHistory";
import { useAppDispatch } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

export function useOlderMessages(chatId: string) {
  const dispatch = useAppDispatch();
  const [isLoading, setIsLoading] = useState(false);

  function loadPage() {
    if (isLoading) return;
    setIsLoading(true);
    // After a failure, the button of `OlderMessagesStatus` is the retry.
    const finishLoading = () => setIsLoading(false);
    dispatch(loadOlderMessages(chatId)).then(finishLoading, finishLoading);
  }

  return { isLoading, loadPage };
}

/** Shown above the oldest loaded message while the chat has earlier ones. */
export function OlderMessagesStatus({ isLoading, loadPage }: ReturnType<typeof useOlderMessages>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return isLoading ? (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <Button variant="ghost" label={t("chat.loadEarlier")} onPress={loadPage} />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});
