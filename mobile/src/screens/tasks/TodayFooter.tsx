import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGetCurrentCalendarQuery } from "../../api/calendars";
import { Icon, type IconName } from "../../components/Icon";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { canReportSickDay } from "../../domain/calendars";
import { isGuideClosed } from "../../domain/guides";
import { hasWritableTasks, type Hire } from "../../domain/hires";
import type { Occurrence } from "../../domain/taskOccurrences";
import { useMe } from "../../store/hooks";
import { spacing, touchTargets } from "../../theme/spacing";
import { ENTRY_STYLES } from "../calendar/entryStyles";
import { SickTodaySheet } from "../calendar/SickTodaySheet";
import { useAllergySummary } from "../guide/useAllergySummary";
import { AgreeWeekdaysNotice } from "../offers/AgreeWeekdaysNotice";
import { MissedTasksSheet } from "./MissedTasksSheet";

interface Props {
  hire: Hire;
  today: string;
  missedOccurrences: Occurrence[];
}

/** The links and notices under the Today list. */
export function TodayFooter({ hire, today, missedOccurrences }: Props) {
  const { role } = useMe();
  const isWritable = hasWritableTasks(hire);
  return (
    <Column gap="sm">
      <Column>
        {isWritable && <MissedTasksLink occurrences={missedOccurrences} />}
        {!isGuideClosed(hire, role) && <AllergyLink hireId={hire.id} />}
        {isWritable && role === "helper" && <SickTodayLink hire={hire} today={today} />}
      </Column>
      <AgreeWeekdaysNotice hire={hire} />
    </Column>
  );
}

/** Counts the missed occurrences that have no reason yet or, if there is none, those that have. */
function MissedTasksLink({ occurrences }: { occurrences: Occurrence[] }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const unansweredCount = occurrences.filter(({ completion }) => !completion?.skipReason).length;
  return (
    <>
      {occurrences.length > 0 && (
        <FooterLink
          testID="missed-tasks-link"
          icon="time"
          label={
            unansweredCount > 0
              ? t("tasks.missed.count", { total: unansweredCount })
              : t("tasks.missed.skippedCount", { total: occurrences.length })
          }
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {isSheetVisible && (
        <MissedTasksSheet occurrences={occurrences} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

function AllergyLink({ hireId }: { hireId: string }) {
  const navigation = useNavigation();
  const summary = useAllergySummary(hireId);
  if (summary === undefined) return null;
  return (
    <FooterLink
      icon="warning"
      label={summary}
      onPress={() => navigation.navigate("Guide", { hireId })}
    />
  );
}

function SickTodayLink({ hire, today }: Pick<Props, "hire" | "today">) {
  const { t } = useTranslation();
  const calendar = useGetCurrentCalendarQuery(hire.id).currentData?.calendar;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {calendar && canReportSickDay(calendar, today) && (
        <FooterLink
          icon={ENTRY_STYLES.sick_leave.icon}
          label={t("entry.sickToday.title")}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {isSheetVisible && (
        <SickTodaySheet hire={hire} today={today} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

interface FooterLinkProps {
  testID?: string;
  icon: IconName;
  label: string;
  onPress: () => void;
}

function FooterLink({ icon, label, ...touchableProps }: FooterLinkProps) {
  return (
    <Touchable aria-label={label} style={styles.link} {...touchableProps}>
      <Icon name={icon} size={18} color="primary" />
      <Text variant="captionStrong" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
