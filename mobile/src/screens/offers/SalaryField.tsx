import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLabourLaw } from "../../api/labourLaw";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { BareTextInput } from "../../components/TextField";
import { MAX_SALARY_THB, MIN_SALARY_THB, salaryField } from "../../domain/fields";
import { formatBaht } from "../../domain/numbers";
import type { OfferFormOutput, OfferFormValues, TermsAssessment } from "../../domain/offers";
import { detectScript } from "../../domain/scripts";
import { radii, spacing } from "../../theme/spacing";
import { getTextStyle } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import { LabourWarnings } from "./LabourLawNotices";
import { formatWageEquivalents } from "./offerLabels";

const SALARY_STEP_THB = 500;

interface Props {
  control: Control<OfferFormValues, unknown, OfferFormOutput>;
  assessment: TermsAssessment | undefined;
}

/** The salary, typed or stepped, with its live equivalents and minimum-wage check. */
export function SalaryField({ control, assessment }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const law = useLabourLaw();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "salaryThb" });
  const salaryThb = salaryField.safeParse(value).data;
  const errorKey = fieldState.error?.message;
  const salaryAssessment = salaryThb === undefined ? undefined : assessment;
  const meetsMinimum = salaryAssessment?.warnings.every(({ code }) => code !== "belowMinimumWage");
  const minimumSalaryThb = assessment?.minimumSalaryThb ?? MIN_SALARY_THB;
  const { fontFamily, fontSize } = getTextStyle("display", detectScript(value));

  function stepSalary(stepThb: number) {
    const nextThb = salaryThb === undefined ? minimumSalaryThb : salaryThb + stepThb;
    onChange(formatBaht(Math.min(Math.max(nextThb, MIN_SALARY_THB), MAX_SALARY_THB)));
  }

  const label = t("offers.terms.salary");
  return (
    <Column gap="sm">
      <Column style={[styles.panel, { backgroundColor: colors.primaryMuted }]}>
        <Text variant="footnote" color="textMuted" align="center">
          {label}
        </Text>
        <Row gap="xs">
          <IconButton
            icon="remove"
            variant="surface"
            label={t("stepper.decrease", { label })}
            onPress={() => stepSalary(-SALARY_STEP_THB)}
          />
          <BareTextInput
            ref={ref}
            aria-label={label}
            value={value}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            onChangeText={onChange}
            onBlur={() => salaryThb !== undefined && onChange(formatBaht(salaryThb))}
            style={[styles.input, { fontFamily, fontSize, color: colors.primary }]}
          />
          <IconButton
            icon="add"
            variant="surface"
            label={t("stepper.increase", { label })}
            onPress={() => stepSalary(SALARY_STEP_THB)}
          />
        </Row>
        <Text variant="caption" color="textMuted" align="center">
          {salaryAssessment ? formatWageEquivalents(t, salaryAssessment) : "–"}
        </Text>
        {law && meetsMinimum && (
          <Row gap="xs" style={styles.wageCheck}>
            <Icon name="checkmark-circle" size={14} color="success" />
            <Text variant="footnote" color="success">
              {t("offers.law.meetsMinimum", { minimumWage: formatBaht(law.minimumDailyWageThb) })}
            </Text>
          </Row>
        )}
      </Column>
      {errorKey && <Notice tone="danger" message={t(errorKey, { defaultValue: errorKey })} />}
      <LabourWarnings assessment={salaryAssessment} codes={["belowMinimumWage"]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  wageCheck: { justifyContent: "center" },
  panel: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.lg },
  input: { textAlign: "center", paddingVertical: spacing.xs },
});
