import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "../../components/Chip";
import { DateTimeField } from "../../components/DateTimeField";
import { Field } from "../../components/Field";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Column, Row } from "../../components/Stack";
import { FormTextField } from "../../components/TextField";
import { getBangkokToday, ISO_WEEKDAYS } from "../../domain/dates";
import { hasWeekdays, type Hire } from "../../domain/hires";
import { RECURRENCES, type TaskFormOutput, type TaskFormValues } from "../../domain/taskForm";
import { formatWeekday } from "../../i18n/dates";
import { touchTargets } from "../../theme/spacing";

interface Props {
  control: Control<TaskFormValues, unknown, TaskFormOutput>;
  hire: Hire;
}

/** The title, schedule and notes, for adding and for editing. */
export function TaskFormFields({ control, hire }: Props) {
  const { t } = useTranslation();
  const { field: dueTime } = useController({ control, name: "dueTime" });
  const { field: dueDate } = useController({ control, name: "dueDate" });
  const { field: recurrence } = useController({ control, name: "recurrence" });
  const { field: weekday } = useController({ control, name: "weekday" });
  const recurrences = RECURRENCES.filter((value) => value !== "workdays" || hasWeekdays(hire));

  return (
    <>
      <Row gap="md" isWrapping style={styles.titleRow}>
        <Column style={styles.title}>
          <FormTextField control={control} name="title" label={t("tasks.form.title")} />
        </Column>
        <DateTimeField
          mode="time"
          label={t("tasks.form.dueTime")}
          value={dueTime.value}
          onChange={dueTime.onChange}
        />
      </Row>
      <Field label={t("tasks.form.repeat")}>
        <SegmentedControl
          options={recurrences.map((value) => ({ value, label: t(`tasks.recurrence.${value}`) }))}
          value={recurrence.value}
          onChange={recurrence.onChange}
        />
      </Field>
      {recurrence.value === "once" && (
        <DateTimeField
          mode="date"
          label={t("tasks.form.dueDate")}
          value={dueDate.value}
          minimumDate={getBangkokToday()}
          onChange={dueDate.onChange}
        />
      )}
      {recurrence.value === "weekly" && (
        <Row isWrapping>
          {ISO_WEEKDAYS.map((value) => (
            <Chip
              key={value}
              label={formatWeekday(t, value, "short")}
              isSelected={value === weekday.value}
              onPress={() => weekday.onChange(value)}
            />
          ))}
        </Row>
      )}
      <FormTextField
        control={control}
        name="notes"
        multiline
        label={t("offers.terms.notes")}
        style={styles.notes}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: "flex-start" },
  title: { flexGrow: 1, flexBasis: 150 },
  notes: { minHeight: touchTargets.regular },
});
