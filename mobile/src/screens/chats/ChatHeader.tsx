import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { UserSummary } from "../../api/types";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { contentColumn, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { ChatAvatar, getChatName } from "./ChatAvatar";

// From this font scale on, and below this width, the header hides the avatar to widen the name.
const LARGE_FONT_SCALE = 1.3;
const MIN_WIDTH_WITH_AVATAR = 360;

export function ChatHeader({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top, borderColor: colors.border }]}>
      <Row gap="xs" style={styles.content}>
        <View style={styles.backButton}>
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t("common.back")}
            onPress={navigation.goBack}
          />
        </View>
        {children}
      </Row>
    </View>
  );
}

interface IdentityProps {
  user: UserSummary;
  subtitle: string | undefined;
  /** Makes the identity a button. */
  action?: { label: string; onPress: () => void };
}

/** The avatar and name of the chat's other side. */
export function ChatIdentity({ user, subtitle, action }: IdentityProps) {
  const { t } = useTranslation();
  const { fontScale, width } = useWindowDimensions();
  const content = (
    <>
      {fontScale < LARGE_FONT_SCALE && width >= MIN_WIDTH_WITH_AVATAR && (
        <ChatAvatar user={user} size={40} />
      )}
      <Column isFlexible>
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {getChatName(t, user)}
          </Text>
          {user.isVerified && <Icon name="shield-checkmark" size={15} color="success" />}
          {action && <Icon name="chevron-down" size={12} color="textMuted" />}
        </Row>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
  if (!action) return <View style={styles.identity}>{content}</View>;
  return (
    <Touchable aria-label={action.label} onPress={action.onPress} style={styles.identity}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  content: { ...contentColumn, minHeight: 60, paddingRight: spacing.sm },
  backButton: { marginRight: -spacing.sm },
  identity: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.min,
    paddingVertical: spacing.xs,
  },
});
