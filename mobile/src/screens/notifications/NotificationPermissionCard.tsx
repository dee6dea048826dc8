import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../adapters";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useNotificationPermission } from "./useNotificationPermission";

interface Props {
  /** What the user is waiting for on this screen. */
  reason: "messages" | "review";
  /** Keeps the card after the user denies permission, so that it can be granted later. */
  isPersistent?: boolean;
}

/** Explains the system's permission prompt before it appears. */
export function NotificationPermissionCard({ reason, isPersistent }: Props) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const { isGranted, answer, requestPermission, dismissPrompt } = useNotificationPermission();
  if (isGranted || (answer !== null && !isPersistent)) return null;
  const isDenied = answer === "requested";

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={isDenied ? "notifications-off" : "notifications"} />
        <Column isFlexible>
          <Text variant="bodyStrong">{t("notifications.permission.title")}</Text>
          <Text variant="caption" color="textMuted">
            {t(`notifications.permission.${isDenied ? "denied" : reason}`)}
          </Text>
        </Column>
      </Row>
      <Row>
        {!isPersistent && (
          <Button
            variant="ghost"
            label={t("notifications.permission.dismiss")}
            onPress={dismissPrompt}
            style={styles.button}
          />
        )}
        <Button
          variant="tonal"
          label={t(isDenied ? "common.openSettings" : "notifications.permission.allow")}
          onPress={isDenied ? openSystemSettings : requestPermission}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
