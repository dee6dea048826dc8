import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { DateTimeField } from "../../components/DateTimeField";
import { SwitchRow } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { Stepper } from "../../components/Stepper";
import { Text } from "../../components/Text";
import { WeekdaysField } from "../../components/WeekdaysField";
import { getBangkokToday } from "../../domain/dates";
import { MAX_HOURS_PER_DAY, type OfferFormOutput, type OfferFormValues } from "../../domain/offers";
import { formatTime } from "../../i18n/dates";
import { LabourWarnings } from "./LabourLawNotices";

interface Props {
  control: Control<OfferFormValues, unknown, OfferFormOutput>;
  preview: Schemas["TermsPreview"] | undefined;
  startDateLabel: string;
}

/** When the helper works, and whether she lives in. */
export function ScheduleFields({ control, preview, startDateLabel }: Props) {
  const { t } = useTranslation();
  const { field: weekdays, fieldState } = useController({ control, name: "weekdays" });
  const { field: hours } = useController({ control, name: "hoursPerDay" });
  const { field: startTime } = useController({ control, name: "startTime" });
  const { field: startDate } = useController({ control, name: "startDate" });
  const { field: liveIn } = useController({ control, name: "liveIn" });
  const assessment = preview?.assessment;

  return (
    <>
      <WeekdaysField
        label={t("offers.terms.weekdays")}
        error={fieldState.error?.message}
        values={weekdays.value}
        onChange={weekdays.onChange}
      />
      <LabourWarnings assessment={assessment} codes={["noRestDay"]} />
      <Column gap="xs">
        <Row gap="md" isWrapping style={styles.starts}>
          <Column style={styles.startDate}>
            <DateTimeField
              mode="date"
              label={startDateLabel}
              value={startDate.value}
              minimumDate={getBangkokToday()}
              onChange={startDate.onChange}
            />
          </Column>
          <Column style={styles.startTime}>
            <DateTimeField
              mode="time"
              label={t("offers.terms.startTime")}
              value={startTime.value}
              onChange={startTime.onChange}
            />
          </Column>
        </Row>
        <Stepper
          label={t("offers.terms.hoursPerDay")}
          value={hours.value}
          minimum={1}
          maximum={MAX_HOURS_PER_DAY}
          onChange={hours.onChange}
        />
        {preview && (
          <Text variant="footnote" color="textMuted">
            {t("offers.sheet.endTime", { time: formatTime(preview.endTime) })}
          </Text>
        )}
        <LabourWarnings assessment={assessment} codes={["overDailyHours", "overWeeklyHours"]} />
        <SwitchRow label={t("liveIn.yes")} value={liveIn.value} onChange={liveIn.onChange} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  starts: { alignItems: "flex-end" },
  startDate: { flexGrow: 3, maxWidth: "100%" },
  startTime: { flexGrow: 1, maxWidth: "100%" },
});
