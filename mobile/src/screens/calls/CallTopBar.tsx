import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { darkPalette, mediaColors } from "../../theme/colors";
import { radii, spacing, touchTargets } from "../../theme/spacing";
import { formatCallDuration } from "./describeCall";

const TIMER_INTERVAL_MS = 1000;

interface Props {
  peerName: string;
  connectedAtMs: number;
  isReconnecting: boolean;
  isPeerMuted: boolean;
  onReport: () => void;
}

/** The name, timer and report button of a call that has connected. */
export function CallTopBar({
  peerName,
  connectedAtMs,
  isReconnecting,
  isPeerMuted,
  onReport,
}: Props) {
  const { t } = useTranslation();
  const [isConfirmingReport, setIsConfirmingReport] = useState(false);
  const statusColor = isReconnecting ? darkPalette.warning : darkPalette.success;

  return (
    <Column gap="sm">
      <Row style={styles.bar}>
        <Row style={styles.pill}>
          <View style={[styles.statusDot, { backgroundColor: statusColor }]} />
          <Text variant="bodyStrong" numberOfLines={1}>
            {peerName}
          </Text>
          <CallTimer connectedAtMs={connectedAtMs} />
        </Row>
        <IconButton
          variant="media"
          icon={isConfirmingReport ? "close" : "flag-outline"}
          label={t(isConfirmingReport ? "common.cancel" : "common.report")}
          onPress={() => setIsConfirmingReport(!isConfirmingReport)}
        />
      </Row>
      {isPeerMuted && (
        <Row role="status" style={[styles.pill, styles.mutedPill]}>
          <Icon name="mic-off" size={16} />
          <Text variant="caption">{t("calls.peerMuted", { name: peerName })}</Text>
        </Row>
      )}
      {isConfirmingReport && (
        <Card>
          <Text>{t("calls.reportQuestion")}</Text>
          <Button
            variant="danger"
            icon="flag"
            label={t("calls.hangUpAndReport")}
            onPress={onReport}
          />
        </Card>
      )}
    </Column>
  );
}

function CallTimer({ connectedAtMs }: { connectedAtMs: number }) {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text role="timer" style={styles.timer}>
      {formatCallDuration(nowMs - connectedAtMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "space-between" },
  pill: {
    flexShrink: 1,
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.control,
  },
  mutedPill: { alignSelf: "flex-start", minHeight: 32, paddingHorizontal: spacing.md },
  statusDot: { width: 8, height: 8, borderRadius: radii.pill },
  timer: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
