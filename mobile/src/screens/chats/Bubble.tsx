import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../components/Badge";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { containsPhoneNumber } from "../../domain/phoneNumbers";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

const PHOTO_BUBBLE_WIDTH = 264;
const PHOTO_INSET = 4;

interface Props {
  text: string;
  isOwn: boolean;
  isGrouped: boolean;
  /** A photo, which spans the bubble above the text. */
  photo?: ReactNode;
  /** Other content above the text. */
  children?: ReactNode;
  translation?: ReactNode;
  /** The start of the footer. */
  actions?: ReactNode;
  /** The end of the footer. */
  status: ReactNode;
}

/** The frame of a stored or unsent message. */
export function Bubble({
  text,
  isOwn,
  isGrouped,
  photo,
  children,
  translation,
  actions,
  status,
}: Props) {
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
    <Column
      testID="bubble"
      gap="xs"
      style={[styles.bubble, sideStyle, !!photo && styles.photoBubble]}
    >
      {photo && <View style={styles.photo}>{photo}</View>}
      {children}
      {text !== "" && (
        <Text selectable color={isOwn ? "onPrimary" : "text"}>
          {text}
        </Text>
      )}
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
  photoBubble: { width: PHOTO_BUBBLE_WIDTH, paddingTop: PHOTO_INSET },
  photo: { marginHorizontal: PHOTO_INSET - spacing.md, marginBottom: 2 },
  own: { alignSelf: "flex-end", borderBottomRightRadius: spacing.xs },
  ownGrouped: { borderTopRightRadius: spacing.xs },
  incoming: { alignSelf: "flex-start", borderWidth: 1, borderBottomLeftRadius: spacing.xs },
  incomingGrouped: { borderTopLeftRadius: spacing.xs },
  footer: { rowGap: 0 },
  status: { marginLeft: "auto" },
});
