import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import type { IconName } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { ListGroup, ListRow, SectionHeading } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { Column, Row } from "../../components/Stack";
import { createLateTick, type Occurrence, type SkipReason } from "../../domain/taskOccurrences";
import { formatRelativeDay, formatTime } from "../../i18n/dates";
import { spacing } from "../../theme/spacing";
import { useQueueTick } from "./useQueueTick";
import { useTaskTitle } from "./useTaskTitle";

const FIRST_DAY_COUNT = 2;
const REASON_ICONS: Record<SkipReason, IconName> = {
  no_time: "time-outline",
  no_supplies: "basket-outline",
  not_needed: "remove-circle-outline",
  unwell: "medkit-outline",
  other: "ellipsis-horizontal",
};

interface Props {
  /** Latest day first. */
  occurrences: Occurrence[];
  onClose: () => void;
}

export function MissedTasksSheet({ occurrences, onClose }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const dates = [...new Set(occurrences.map(({ date }) => date))];
  const shownDates = isExpanded ? dates : dates.slice(0, FIRST_DAY_COUNT);

  return (
    <Sheet isVisible title={t("tasks.missed.title")} onClose={onClose}>
      {dates.length === 0 && (
        <Notice tone="success" icon="checkmark-circle" message={t("tasks.missed.none")} />
      )}
      {shownDates.map((date) => (
        <ListGroup key={date} title={formatRelativeDay(t, date)}>
          {occurrences
            .filter((occurrence) => occurrence.date === date)
            .map((occurrence) => (
              <MissedRow key={occurrence.task.id} occurrence={occurrence} />
            ))}
        </ListGroup>
      ))}
      {shownDates.length < dates.length && (
        <Button
          variant="ghost"
          label={t("tasks.showEarlier")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Sheet>
  );
}

function MissedRow({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const { task, completion } = occurrence;
  const title = useTaskTitle(task).text;
  const queueTick = useQueueTick(task.hireId);
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const skipReason = completion?.skipReason;

  function answer(reason?: SkipReason) {
    setIsChoosingReason(false);
    queueTick(createLateTick(occurrence, new Date().toISOString(), reason));
  }

  const description = [
    completion?.isPending ? t("common.pending") : formatTime(task.dueTime),
    skipReason && t(`tasks.skipReasons.${skipReason}`),
  ]
    .filter(Boolean)
    .join(" · ");
  const actions = (
    <Row>
      {!skipReason && (
        <IconButton
          icon={isChoosingReason ? "chevron-up" : "close"}
          label={t("tasks.missed.skip")}
          onPress={() => setIsChoosingReason(!isChoosingReason)}
        />
      )}
      <IconButton
        variant="tonal"
        icon="checkmark"
        label={t("tasks.missed.markDone")}
        onPress={() => answer()}
      />
    </Row>
  );

  return (
    <Column>
      <ListRow label={title} description={description} trailing={actions} />
      {isChoosingReason && (
        <Column gap="xs" style={styles.reasons}>
          <SectionHeading>{t("tasks.missed.skip")}</SectionHeading>
          <Row isWrapping>
            {(Object.keys(REASON_ICONS) as SkipReason[]).map((reason) => (
              <Chip
                key={reason}
                icon={REASON_ICONS[reason]}
                iconTone="warning"
                label={t(`tasks.skipReasons.${reason}`)}
                onPress={() => answer(reason)}
              />
            ))}
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ reasons: { paddingBottom: spacing.md } });
