import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "../../components/Chip";
import { Field } from "../../components/Field";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { BareTextInput } from "../../components/TextField";
import { amountField, MAX_MINUTE_COUNT, MINUTE_STEP } from "../../domain/entryForm";
import { MAX_SALARY_THB } from "../../domain/fields";
import { formatBaht } from "../../domain/numbers";
import { detectScript } from "../../domain/scripts";
import { formatHours } from "../../i18n/hireEntries";
import { radii, spacing } from "../../theme/spacing";
import { getTextStyle } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";

// Thai coins and banknotes, so that an amount is counted out without typing.
const DENOMINATIONS_THB = [1_000, 500, 100, 50, 20, 10, 5, 1];

interface Props<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

export function AmountField({ value, error, onChange }: Props<string>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const amountThb = amountField.safeParse(value).data;
  const { fontFamily, fontSize } = getTextStyle("display", detectScript(value));
  const label = t("entry.form.amount");
  return (
    <Column gap="sm">
      <Field label={label} error={error}>
        <Panel>
          <BareTextInput
            aria-label={label}
            value={value}
            placeholder={formatBaht(0)}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            onChangeText={onChange}
            onBlur={() => amountThb !== undefined && onChange(formatBaht(amountThb))}
            style={[styles.input, { fontFamily, fontSize, color: colors.primary }]}
          />
          <IconButton
            icon="backspace-outline"
            variant="surface"
            label={t("entry.form.clearAmount")}
            isDisabled={value === ""}
            onPress={() => onChange("")}
          />
        </Panel>
      </Field>
      <Row isWrapping>
        {DENOMINATIONS_THB.map((stepThb) => (
          <Chip
            key={stepThb}
            label={`+${formatBaht(stepThb)}`}
            onPress={() =>
              onChange(formatBaht(Math.min((amountThb ?? 0) + stepThb, MAX_SALARY_THB)))
            }
          />
        ))}
      </Row>
    </Column>
  );
}

export function HoursField({ value, error, onChange }: Props<number>) {
  const { t } = useTranslation();
  const label = t("entry.kind.extra_hours");
  return (
    <Field label={t("entry.form.hours")} error={error}>
      <Panel>
        <IconButton
          icon="remove"
          variant="surface"
          label={t("stepper.decrease", { label })}
          isDisabled={value <= MINUTE_STEP}
          onPress={() => onChange(value - MINUTE_STEP)}
        />
        <Text aria-live="polite" variant="h1" color="primary" align="center" style={styles.hours}>
          {formatHours(t, value)}
        </Text>
        <IconButton
          icon="add"
          variant="surface"
          label={t("stepper.increase", { label })}
          isDisabled={value >= MAX_MINUTE_COUNT}
          onPress={() => onChange(value + MINUTE_STEP)}
        />
      </Panel>
    </Field>
  );
}

function Panel({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return <Row style={[styles.panel, { backgroundColor: colors.primaryMuted }]}>{children}</Row>;
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.lg },
  input: { paddingVertical: spacing.xs, paddingHorizontal: spacing.xs },
  hours: { flex: 1 },
});
