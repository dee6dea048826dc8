import { useTranslation } from "react-i18next";

import { useAdapters } from "../adapters";
import type { DateTimePickerProps } from "../adapters/platform";
import { formatDate, formatTime } from "../i18n/dates";
import { Field, FieldBox, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function DateTimeField({
  hint,
  error,
  ...pickerProps
}: FieldProps & Omit<DateTimePickerProps, "doneLabel">) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { label, mode, value } = pickerProps;
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldBox hasError={Boolean(error)}>
        <Icon
          name={mode === "date" ? "calendar-outline" : "time-outline"}
          size={20}
          color="textMuted"
        />
        <Text>{mode === "date" ? formatDate(t, value) : formatTime(value)}</Text>
        <DateTimePicker {...pickerProps} doneLabel={t("common.done")} />
      </FieldBox>
    </Field>
  );
}
