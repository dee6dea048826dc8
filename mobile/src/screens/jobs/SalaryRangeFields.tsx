import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Column, Row } from "../../components/Stack";
import { FormTextField } from "../../components/TextField";

const FIELD_NAMES = ["salaryMin", "salaryMax"] as const;

type SalaryRangeValues = FieldValues & Record<(typeof FIELD_NAMES)[number], string>;

interface Props<Values extends SalaryRangeValues, Output> {
  control: Control<Values, unknown, Output>;
  placeholder?: string;
}

/** The `salaryMin` and `salaryMax` inputs of a form, side by side. */
export function SalaryRangeFields<Values extends SalaryRangeValues, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={{ alignItems: "flex-start" }}>
      {FIELD_NAMES.map((name) => (
        <Column key={name} isFlexible>
          <FormTextField
            {...props}
            name={name as FieldPath<Values>}
            label={t(`jobs.${name}`)}
            prefix="฿"
            inputMode="numeric"
          />
        </Column>
      ))}
    </Row>
  );
}
