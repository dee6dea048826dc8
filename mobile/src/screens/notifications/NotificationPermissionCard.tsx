import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../adapters";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { radii, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { useNotificationPermission } from "./useNotificationPermission";

interface Props {
  /** What the user is waiting for on this screen. */
  reason: "messages" | "review";
  /** Keeps the card after the user denies permission, so that it can be granted later. */
  isPersistent?: boolean;
}

/** One line that explains the system's permission prompt before it appears. */
export function NotificationPermissionCard({ reason, isPersistent }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openSystemSettings } = useAdapters();
  const { isGranted, answer, requestPermission, dismissPrompt } = useNotificationPermission();
  if (isGranted || (answer !== null && !isPersistent)) return null;
  const isDenied = answer === "requested";

  return (
    <Row gap="xs" style={[styles.card, { backgroundColor: colors.primaryMuted }]}>
      <Icon name={isDenied ? "notifications-off-outline" : "notifications-outline"} size={20} />
      <Text variant="caption" style={styles.message}>
        {t(`notifications.permission.${isDenied ? "denied" : reason}`)}
      </Text>
      <Touchable
        aria-label={isDenied ? t("common.openSettings") : undefined}
        onPress={isDenied ? openSystemSettings : requestPermission}
        style={[styles.action, isPersistent && styles.lastAction]}
      >
        <Text variant="captionStrong" color="primary" align="center">
          {t(isDenied ? "more.Settings" : "notifications.permission.allow")}
        </Text>
      </Touchable>
      {!isPersistent && (
        <IconButton
          variant="plain"
          icon="close"
          label={t("notifications.permission.dismiss")}
          onPress={dismissPrompt}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, borderRadius: radii.md },
  message: { flex: 1, padding: spacing.xs },
  action: {
    justifyContent: "center",
    maxWidth: "35%",
    minWidth: touchTargets.min,
    minHeight: touchTargets.min,
  },
  lastAction: { marginRight: spacing.md },
});
