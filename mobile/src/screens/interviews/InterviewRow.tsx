import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas, UserSummary } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getInterviewPhase, isOpenPhase } from "../../domain/interviews";
import { formatDateTime, formatTime } from "../../i18n/dates";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { EventRow } from "../common/EventRow";
import { useCurrentMinute } from "../common/useCurrentMinute";
import { InterviewDetails } from "./InterviewDetails";
import { MODE_ICONS } from "./interviewLabels";

interface Props {
  message: Schemas["InterviewMessage"];
  /** Whether `message` is the last row of its interview. */
  isLatestRow: boolean;
  otherUser: UserSummary;
}

/** A timeline row of an interview: a card while it is open, and otherwise one line. */
export function InterviewRow({ message, isLatestRow, otherUser }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentTime = useCurrentMinute();
  const { interview } = message;
  const phase = getInterviewPhase(interview, currentTime);
  const title = t(`interviews.titles.${interview.mode}`);

  if (isLatestRow && isOpenPhase(phase)) {
    const isScheduled = phase !== "proposed";
    return (
      <Card testID="interview-card" style={[styles.card, { borderColor: colors.accent }]}>
        <Row isWrapping>
          <IconTile icon={MODE_ICONS[interview.mode]} size={32} />
          <Text role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {isScheduled && (
            <Badge tone="success" icon="checkmark" label={t("interviews.confirmed")} />
          )}
        </Row>
        <InterviewDetails interview={interview} otherUser={otherUser} currentTime={currentTime} />
      </Card>
    );
  }
  if (isLatestRow && (phase === "expired" || phase === "finished")) {
    const status = interview.scheduledAt
      ? formatDateTime(t, interview.scheduledAt)
      : t("interviews.expired");
    return <EventRow icon="calendar-outline" label={title} status={status} />;
  }
  // Every row embeds the current state. An earlier one recorded the proposal or its acceptance.
  const earlierStatus = message.kind === "interview" ? "proposed" : "scheduled";
  return (
    <EventRow
      icon={isLatestRow ? "close-circle-outline" : "calendar-outline"}
      label={t(`interviews.events.${isLatestRow ? interview.status : earlierStatus}`)}
      status={formatTime(message.sentAt)}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  title: { flexGrow: 1, flexBasis: 120 },
});
