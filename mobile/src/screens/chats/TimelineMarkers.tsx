import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Badge } from "../../components/Badge";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatRelativeDay } from "../../i18n/dates";
import { touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

export function DayMarker({ date }: { date: string }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.centered}>
      <Badge tone="neutral" label={formatRelativeDay(t, date)} />
    </Row>
  );
}

export function UnreadDivider({ onLayout }: { onLayout: () => void }) {
  const { t } = useTranslation();
  const lineStyle = [styles.line, { backgroundColor: useTheme().colors.accent }];
  return (
    <Row gap="md" onLayout={onLayout}>
      <View style={lineStyle} />
      <Text variant="footnote" color="primary">
        {t("chat.unreadDivider")}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

interface GapMarkerProps {
  messageCount: number;
  /** `onRetry` is defined after the request for the messages has failed. */
  onRetry?: () => void;
}

/** Stands for messages that the chat has and this phone does not. */
export function GapMarker({ messageCount, onRetry }: GapMarkerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t("chat.gap", { count: messageCount });
  if (onRetry) {
    const action = { label: t("common.retry"), onPress: onRetry };
    return <Notice icon="cloud-offline-outline" message={label} action={action} />;
  }
  return (
    <Row style={[styles.centered, styles.loading]}>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: "center" },
  line: { flex: 1, height: 1 },
  loading: { minHeight: touchTargets.min },
});
