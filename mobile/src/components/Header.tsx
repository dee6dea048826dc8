import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { contentColumn, spacing } from "../theme/spacing";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, children }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
      <Column isFlexible>
        <Text role="heading" variant={onBack ? "h2" : "h1"} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant={onBack ? "caption" : "body"} color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
