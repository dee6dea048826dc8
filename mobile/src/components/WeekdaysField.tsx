import { useTranslation } from "react-i18next";

import { ISO_WEEKDAYS } from "../domain/dates";
import { formatWeekday } from "../i18n/dates";
import { Chip, toggleValue } from "./Chip";
import { Field, type FieldProps } from "./Field";
import { Row } from "./Stack";

interface Props extends FieldProps {
  /** ISO weekdays, in any order. */
  values: number[];
  onChange: (values: number[]) => void;
}

export function WeekdaysField({ values, onChange, ...fieldProps }: Props) {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Row isWrapping>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(t, weekday, "short")}
            isSelected={values.includes(weekday)}
            onPress={() => onChange(toggleValue(values, weekday))}
          />
        ))}
      </Row>
    </Field>
  );
}
