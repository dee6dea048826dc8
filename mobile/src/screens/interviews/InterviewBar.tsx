import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useGetOpenInterviewsQuery } from "../../api/interviews";
import type { ChatSummary } from "../../api/types";
import { Icon } from "../../components/Icon";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getInterviewPhase, isOpenPhase } from "../../domain/interviews";
import { contentColumn, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { useCurrentMinute } from "../common/useCurrentMinute";
import { InterviewDetails } from "./InterviewDetails";
import { InterviewFormSheet } from "./InterviewFormSheet";
import { formatZonedInterviewTime } from "./interviewLabels";

/**
 * A bar under a chat's header with the open interview or, before a hire, a button to propose one.
 */
export function InterviewBar({ chat }: { chat: ChatSummary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentTime = useCurrentMinute();
  const { data } = useGetOpenInterviewsQuery();
  const [isProposing, setIsProposing] = useState(false);
  const [shownInterviewId, setShownInterviewId] = useState<string | null>(null);
  const interview = data?.items
    .map((item) => item.interview)
    .find((item) => item.chatId === chat.id && isOpenPhase(getInterviewPhase(item, currentTime)));
  if (!interview && chat.activeHireId) return null;

  function getLabel() {
    if (!interview) return t("interviews.propose");
    const isTrialDay = interview.mode === "trial_day";
    if (!interview.scheduledAt)
      return t(isTrialDay ? "interviews.titles.trial_day" : "interviews.events.proposed");
    return t(isTrialDay ? "interviews.trial.pinned" : "interviews.pinned", {
      time: formatZonedInterviewTime(t, interview.scheduledAt),
    });
  }

  const backgroundColor = interview?.scheduledAt ? colors.primaryMuted : colors.surface;
  return (
    <View style={[styles.bar, { backgroundColor, borderColor: colors.border }]}>
      <Touchable
        style={styles.content}
        onPress={() => (interview ? setShownInterviewId(interview.id) : setIsProposing(true))}
      >
        <Icon name={interview ? "calendar" : "calendar-outline"} size={18} color="primary" />
        <Text
          variant="captionStrong"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {getLabel()}
        </Text>
        <Icon name="chevron-forward" size={16} color="primary" />
      </Touchable>
      {isProposing && (
        <InterviewFormSheet
          chatId={chat.id}
          otherUser={chat.otherUser}
          onClose={() => setIsProposing(false)}
        />
      )}
      {interview && (
        <Sheet
          isVisible={interview.id === shownInterviewId}
          title={t(`interviews.titles.${interview.mode}`)}
          onClose={() => setShownInterviewId(null)}
        >
          <InterviewDetails
            interview={interview}
            otherUser={chat.otherUser}
            currentTime={currentTime}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
