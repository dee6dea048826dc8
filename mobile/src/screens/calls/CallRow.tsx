import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { UserSummary } from "../../api/types";
import type { CallRecord } from "../../calls/callState";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatTime } from "../../i18n/dates";
import { useMe } from "../../store/hooks";
import { radii, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { describeCall } from "./describeCall";
import { useNeedsCallSubscription, useStartCall } from "./useStartCall";

interface Props {
  call: CallRecord;
  otherUser: UserSummary;
  isOtherUserReachable: boolean;
}

export function CallRow({ call, otherUser, isOtherUserReachable }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const me = useMe();
  const startCall = useStartCall();
  const needsSubscription = useNeedsCallSubscription();
  const isMissed = call.status === "missed" && call.callerId !== me.id;

  return (
    <Row style={[styles.row, { backgroundColor: colors.surfaceAlt }]}>
      <Icon
        name={call.connectedAt ? "videocam-outline" : "videocam-off-outline"}
        size={20}
        color={isMissed ? "danger" : "textMuted"}
      />
      <Column isFlexible style={styles.labels}>
        <Text
          variant={isMissed ? "captionStrong" : "caption"}
          color={isMissed ? "danger" : "textMuted"}
        >
          {describeCall(t, call, me.id)}
        </Text>
        {isMissed && needsSubscription && (
          <Text variant="footnote" color="textMuted">
            {t("calls.rows.needsSubscription")}
          </Text>
        )}
      </Column>
      {isMissed && isOtherUserReachable && (
        <Touchable
          onPress={() => startCall({ chatId: call.chatId }, otherUser)}
          style={styles.callBack}
        >
          <Text variant="captionStrong" color="primary">
            {t("calls.callBack")}
          </Text>
        </Touchable>
      )}
      <Text variant="footnote" color="textMuted">
        {formatTime(call.startedAt)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchTargets.min, paddingHorizontal: spacing.md, borderRadius: radii.md },
  labels: { paddingVertical: spacing.sm },
  callBack: {
    justifyContent: "center",
    minHeight: touchTargets.min,
    maxWidth: "40%",
    paddingHorizontal: spacing.xs,
  },
});
