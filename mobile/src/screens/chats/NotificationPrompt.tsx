import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { contentColumn, radii, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { useNotificationPermission } from "../notifications/useNotificationPermission";

/** One line that explains the system's permission prompt, until the user has answered it. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isGranted, answer, requestPermission, dismissPrompt } = useNotificationPermission();
  if (isGranted || answer !== null) return null;
  return (
    <Column style={styles.container}>
      <Row gap="xs" style={[styles.bar, { backgroundColor: colors.primaryMuted }]}>
        <Icon name="notifications-outline" size={20} color="text" />
        <Text variant="caption" style={styles.message}>
          {t("chats.notificationPrompt")}
        </Text>
        <Touchable onPress={requestPermission} style={styles.action}>
          <Text variant="captionStrong" color="primary">
            {t("notifications.permission.allow")}
          </Text>
        </Touchable>
        <IconButton
          icon="close"
          variant="plain"
          size={36}
          label={t("notifications.permission.dismiss")}
          onPress={dismissPrompt}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  bar: { paddingLeft: spacing.md, paddingRight: spacing.xs, borderRadius: radii.md },
  message: { flex: 1, marginLeft: spacing.xs },
  action: { justifyContent: "center", minWidth: touchTargets.min, minHeight: touchTargets.min },
});
