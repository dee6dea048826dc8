import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DateTimeField } from "../../components/DateTimeField";
import { Column, Row } from "../../components/Stack";
import { WeekdaysField } from "../../components/WeekdaysField";
import type { JobPostFormOutput, JobPostFormValues } from "../../domain/jobPosts";

interface Props {
  control: Control<JobPostFormValues, unknown, JobPostFormOutput>;
}

export function WorkingTimeFields({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "weekdays" });
  return (
    <>
      <WeekdaysField
        label={t("offers.terms.weekdays")}
        values={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Row gap="md" style={styles.times}>
        <TimeField control={control} name="startTime" label={t("offers.terms.startTime")} />
        <TimeField control={control} name="endTime" label={t("jobs.endTime")} />
      </Row>
    </>
  );
}

function TimeField({
  control,
  name,
  label,
}: Props & { name: "startTime" | "endTime"; label: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column isFlexible>
      <DateTimeField
        mode="time"
        label={label}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ times: { alignItems: "flex-start" } });
