import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { contentColumn, spacing } from "../theme/spacing";
import { useIsCompact } from "../theme/useIsCompact";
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

/** A screen's title row. It uses smaller type and padding where `useIsCompact` holds. */
export function Header({ title, subtitle, onBack, children }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const headerStyle = useHeaderStyle();
  const [pageTitleVariant, detailTitleVariant] = isCompact
    ? (["h2", "h3"] as const)
    : (["h1", "h2"] as const);
  return (
    <Row gap="md" style={headerStyle}>
      {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
      <Column isFlexible>
        <Text
          role="heading"
          variant={onBack ? detailTitleVariant : pageTitleVariant}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant={onBack || isCompact ? "caption" : "body"} color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

/** Returns the size and padding of `Header`, for a header with other content. */
export function useHeaderStyle() {
  return [styles.header, useIsCompact() && styles.compact];
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compact: { minHeight: 56, paddingVertical: spacing.xs },
});
