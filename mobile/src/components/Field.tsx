import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radii, spacing, touchTargets } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hint?: string;
  /** A catalogue key, as the form schemas produce, or text that is already translated. */
  error?: string;
}

/** A label above a control, with its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column style={styles.field}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? (
        <Row role="alert" gap="xs">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger">
            {t(error, { defaultValue: error })}
          </Text>
        </Row>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

/** The bordered box of a text field, or of a field that opens a picker. */
export function FieldBox({
  hasError,
  isFocused,
  children,
}: {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.primary : colors.border;
  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : restingColor },
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: touchTargets.regular,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    gap: spacing.sm,
  },
});
