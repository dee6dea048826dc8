import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { ProgressBar } from "../../components/ProgressBar";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { Hire } from "../../domain/hires";
import { isDone, type Occurrence } from "../../domain/taskOccurrences";
import { formatWeekdayDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { formatHirePeriod } from "../common/hireLabels";
import { useOpenHireChat } from "../hires/useOpenHireChat";
import { formatScheduleTerms, joinTerms } from "../offers/offerLabels";

interface Props {
  hire: Hire;
  today: string;
  /** Today's occurrences, for the progress bar. */
  occurrences: Occurrence[] | undefined;
}

export function HireCard({ hire, today, occurrences = [] }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openChat = useOpenHireChat(hire);
  const name = getUserName(t, hire.otherUser);
  const [daysLabel, hoursLabel, , startLabel] = formatScheduleTerms(t, hire.offer);
  const scheduleLabel =
    hire.offer.startDate > today ? startLabel : joinTerms([daysLabel, hoursLabel]);

  return (
    <Card>
      <Row>
        <Touchable
          aria-label={t("hires.openDetails", { name })}
          style={styles.details}
          onPress={() => navigation.navigate("Hire", { hireId: hire.id })}
        >
          <Row gap="md">
            <Avatar user={hire.otherUser} />
            <Column isFlexible>
              <Row gap="xs">
                <Text variant="bodyStrong">{name}</Text>
                <Icon name="chevron-forward" size={16} color="textMuted" />
              </Row>
              <Text variant="caption" color="textMuted">
                {hire.status === "active" ? scheduleLabel : formatHirePeriod(t, hire)}
              </Text>
            </Column>
          </Row>
        </Touchable>
        {openChat && (
          <IconButton icon="chatbubble-outline" label={t("common.message")} onPress={openChat} />
        )}
      </Row>
      {occurrences.length > 0 && <DayProgress today={today} occurrences={occurrences} />}
    </Card>
  );
}

function DayProgress({ today, occurrences }: { today: string; occurrences: Occurrence[] }) {
  const { t } = useTranslation();
  const counts = { done: occurrences.filter(isDone).length, total: occurrences.length };
  const isAllDone = counts.done === counts.total;
  const label = isAllDone ? t("tasks.allDone") : t("tasks.progress", counts);
  return (
    <Column gap="sm">
      <Row isWrapping gap="xs" style={styles.progressLabels}>
        <Text variant="caption" color="textMuted">
          {formatWeekdayDate(t, today)}
        </Text>
        <Row gap="xs">
          {isAllDone && <Icon name="sparkles" size={16} color="success" />}
          <Text variant="captionStrong" color={isAllDone ? "success" : "text"}>
            {label}
          </Text>
        </Row>
      </Row>
      <ProgressBar tone="success" label={label} fraction={counts.done / counts.total} />
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  progressLabels: { justifyContent: "space-between" },
});
