import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Language, Message } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { containsPhoneNumber } from "../../domain/phoneNumbers";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

const PHOTO_BUBBLE_WIDTH = 264;
const PHOTO_INSET = 4;

/** The props of each bubble of a stored message. */
export interface MessageBubbleProps {
  message: Message;
  isGrouped: boolean;
  /** During a call, incoming text is translated whatever the chat's switch says. */
  isInCall?: boolean;
  isInViewport: boolean;
  isReadByOtherUser: boolean;
  otherUserLanguage: Language;
  voiceLanguages: string[];
  photo?: ReactNode;
  /** The first action of the footer. */
  action?: ReactNode;
  children?: ReactNode;
}

interface Props {
  text: string;
  isOwn: boolean;
  isGrouped: boolean;
  /** A phone number is not marked in a support conversation. */
  isSupport?: boolean;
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
  isSupport = false,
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
      {!isSupport && containsPhoneNumber(text) && (
        <Row>
          <Badge tone="warning" icon="warning" label={t("chat.phoneMark")} />
        </Row>
      )}
      <Row isWrapping style={styles.footer}>
        {actions}
        {status}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "82%",
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.lg,
  },
  photoBubble: { width: PHOTO_BUBBLE_WIDTH, paddingTop: PHOTO_INSET },
  photo: { marginHorizontal: PHOTO_INSET - spacing.md, marginBottom: 2 },
  own: { alignSelf: "flex-end", borderBottomRightRadius: spacing.xs },
  ownGrouped: { borderTopRightRadius: spacing.xs },
  incoming: { alignSelf: "flex-start", borderWidth: 1, borderBottomLeftRadius: spacing.xs },
  incomingGrouped: { borderTopLeftRadius: spacing.xs },
  footer: { justifyContent: "flex-end", rowGap: 0, marginTop: -2 },
});
