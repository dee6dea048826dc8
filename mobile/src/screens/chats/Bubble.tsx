import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "../../components/Badge";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { containsPhoneNumber } from "../../domain/phoneNumbers";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

interface Props {
  text: string;
  isOwn: boolean;
  isGrouped: boolean;
  translation?: ReactNode;
  /** The start of the footer. */
  actions?: ReactNode;
  /** The end of the footer. */
  status: ReactNode;
}

/** The frame of a stored or unsent text. */
export function Bubble({ text, isOwn, isGrouped, translation, actions, status }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sideStyle = isOwn
    ? [styles.own, isGrouped && styles.ownGrouped, { backgroundColor: colors.primary }]
    : [
        styles.incoming,
        isGrouped && styles.incomingGrouped,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ];
  return (
    <Column testID="bubble" gap="xs" style={[styles.bubble, sideStyle]}>
      <Text selectable color={isOwn ? "onPrimary" : "text"}>
        {text}
      </Text>
      {translation}
      {containsPhoneNumber(text) && (
        <Row>
          <Badge tone="warning" icon="warning" label={t("chat.phoneMark")} />
        </Row>
      )}
      <Row gap="lg" isWrapping style={styles.footer}>
        {actions}
        <Row style={styles.status}>{status}</Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "82%",
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.lg,
  },
  own: { alignSelf: "flex-end", borderBottomRightRadius: spacing.xs },
  ownGrouped: { borderTopRightRadius: spacing.xs },
  incoming: { alignSelf: "flex-start", borderWidth: 1, borderBottomLeftRadius: spacing.xs },
  incomingGrouped: { borderTopLeftRadius: spacing.xs },
  footer: { rowGap: 0 },
  status: { marginLeft: "auto" },
});
