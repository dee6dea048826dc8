import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { GroupedRow } from "../../components/List";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { parseBangkokTime } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { isDone, isOverdue, type Occurrence } from "../../domain/taskOccurrences";
import { getTaskTexts } from "../../domain/translations";
import { formatShortDate, formatTime } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { useMe } from "../../store/hooks";
import { categoryIcons, categoryTones, type ColorName } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { useTheme } from "../../theme/useTheme";
import { useAutoTranslation } from "../common/useAutoTranslation";
import { useTaskTitle } from "./useTaskTitle";

const CHECKBOX_SIZE = 26;
const CHECKBOX_TARGET_WIDTH = 54;
const ROW_HEIGHT = 64;
const TILE_SIZE = 32;
const SKELETON_OPACITIES = [1, 0.8, 0.6, 0.4];

interface Props {
  occurrence: Occurrence;
  hire: Hire;
  now: string;
  isTickable: boolean;
  /** Whether the row starts or ends its group, whose rows share one surface. */
  isFirst: boolean;
  isLast: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function TaskRow({
  occurrence,
  hire,
  now,
  isTickable,
  isFirst,
  isLast,
  onToggle,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { task, completion } = occurrence;
  const title = useTaskTitle(task).text;
  const notes = useAutoTranslation(getTaskTexts(task, useMe()).notes).text;
  const isChecked = isDone(occurrence);
  const isPending = completion?.isPending === true;

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <View testID="task-row" style={[styles.row, styles.fullWidth]}>
        {isTickable ? (
          <Touchable
            role="checkbox"
            aria-label={title}
            aria-checked={isChecked}
            style={styles.checkboxTarget}
            onPress={onToggle}
          >
            <Checkbox isChecked={isChecked} isPending={isPending} />
          </Touchable>
        ) : (
          <View style={styles.checkboxTarget}>
            <Icon
              name={isChecked ? "checkmark" : "time-outline"}
              color={isChecked ? "success" : "controlBorder"}
            />
          </View>
        )}
        <Touchable style={[styles.body, isCompact && styles.compactBody]} onPress={onOpen}>
          <Column isFlexible>
            <Text variant="bodyStrong" color={isChecked ? "textMuted" : "text"}>
              {title}
            </Text>
            <Row isWrapping style={styles.details}>
              <Text variant="caption" color="textMuted">
                {describeOccurrence(t, occurrence, hire, now)}
              </Text>
              {isPending && (
                <Status icon="time-outline" color="warning" label={t("common.pending")} />
              )}
              {isTickable && isOverdue(occurrence, now) && (
                <Status icon="alert-circle-outline" color="danger" label={t("tasks.row.overdue")} />
              )}
            </Row>
            {task.notes !== "" && !isChecked && (
              <Text variant="caption" color="textFaint" numberOfLines={1}>
                {notes}
              </Text>
            )}
          </Column>
          <IconTile
            icon={categoryIcons[task.category]}
            tone={categoryTones[task.category]}
            size={TILE_SIZE}
          />
        </Touchable>
      </View>
    </GroupedRow>
  );
}

function describeOccurrence(t: TFunction, occurrence: Occurrence, hire: Hire, now: string): string {
  const { task, date, completion } = occurrence;
  if (completion?.isDone && !completion.isPending) {
    const time = formatTime(completion.changedAt);
    return completion.changedBy === hire.otherUser.id
      ? t("tasks.row.doneBy", { name: getUserName(t, hire.otherUser), time })
      : t("tasks.row.doneByYou", { time });
  }
  const isPast = date < parseBangkokTime(now).toISODate();
  const schedule = isPast ? formatShortDate(t, date) : t(`tasks.recurrence.${task.recurrence}`);
  return `${formatTime(task.dueTime)} · ${schedule}`;
}

function Checkbox({ isChecked, isPending }: { isChecked: boolean; isPending: boolean }) {
  const { colors } = useTheme();
  const settledStyle = isChecked
    ? { backgroundColor: colors.success, borderColor: colors.success }
    : { borderColor: colors.controlBorder };
  const pendingStyle = {
    backgroundColor: colors.warningMuted,
    borderColor: colors.warning,
    borderStyle: "dashed",
  } as const;
  return (
    <View style={[styles.checkbox, isPending ? pendingStyle : settledStyle]}>
      {isChecked && <Icon name="checkmark" size={17} color={isPending ? "warning" : "surface"} />}
    </View>
  );
}

function Status({ icon, color, label }: { icon: IconName; color: ColorName; label: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

export function TaskRowsSkeleton() {
  return (
    <Card style={styles.skeleton}>
      {SKELETON_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.checkboxTarget}>
            <SkeletonBlock width={CHECKBOX_SIZE} height={CHECKBOX_SIZE} radius={radii.pill} />
          </View>
          <View style={styles.body}>
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="35%" height={12} />
            </Column>
            <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} radius={radii.md} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 0, padding: 0 },
  row: { flexDirection: "row", minHeight: ROW_HEIGHT },
  // The checkbox's target reaches the edge of the surface.
  fullWidth: { marginHorizontal: -spacing.lg },
  checkboxTarget: { width: CHECKBOX_TARGET_WIDTH, alignItems: "center", justifyContent: "center" },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  compactBody: { paddingVertical: spacing.xs },
  details: { rowGap: 0 },
});
