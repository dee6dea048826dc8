import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { UserSummary } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Icon, type IconName } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getUserName } from "../../i18n/labels";
import { contentColumn, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

// The back button, the avatar and a short name need this width.
const MIN_IDENTITY_WIDTH = 210;
// From this font scale on, the header hides the avatar to widen the name.
const LARGE_FONT_SCALE = 1.3;

export interface ChatAction {
  icon: IconName;
  label: string;
  isMuted?: boolean;
  onPress: () => unknown;
}

export function ChatHeader({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Row style={styles.content}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t("common.back")}
          onPress={navigation.goBack}
        />
        {children}
      </Row>
    </View>
  );
}

/** Keeps only the icons where the labels would leave too little width for the name. */
export function ChatActions({ actions }: { actions: ChatAction[] }) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [labelledRow, setLabelledRow] = useState({ key: "", width: 0 });
  // A new key shows the labels again and remounts the row, which measures it.
  const key = [fontScale, ...actions.map(({ label }) => label)].join();
  const hasLabels =
    labelledRow.key !== key || windowWidth - labelledRow.width >= MIN_IDENTITY_WIDTH;

  return (
    <Row
      key={key}
      testID="chat-actions"
      style={styles.actions}
      onLayout={({ nativeEvent: { layout } }) =>
        hasLabels && setLabelledRow({ key, width: layout.width })
      }
    >
      {actions.map(({ icon, label, isMuted, onPress }) => (
        <Touchable key={icon} aria-label={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} color={isMuted ? "textMuted" : "primary"} />
          {hasLabels && (
            <Text variant="tabLabel" color={isMuted ? "textMuted" : "primary"}>
              {label}
            </Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

export function OtherUserButton({
  otherUser,
  onPress,
}: {
  otherUser: UserSummary;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const name = getUserName(t, otherUser);
  return (
    <Touchable aria-label={t("chat.options", { name })} onPress={onPress} style={styles.otherUser}>
      {fontScale < LARGE_FONT_SCALE && <Avatar user={otherUser} size={40} />}
      <Column isFlexible>
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          {otherUser.isVerified && <Icon name="shield-checkmark" size={15} color="success" />}
        </Row>
        {!otherUser.isDeleted && (
          <Row style={styles.subtitle}>
            <Text
              variant="footnote"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {t("chat.writesIn", { language: t(`languages.${otherUser.chatLang}`) })}
            </Text>
            <Icon name="chevron-down" size={12} color="textMuted" />
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  content: { ...contentColumn, gap: 0, minHeight: 64, paddingRight: spacing.sm },
  otherUser: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.min,
    paddingVertical: spacing.xs,
  },
  subtitle: { gap: 2 },
  actions: { gap: 0 },
  action: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: touchTargets.min,
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.xs,
  },
});
