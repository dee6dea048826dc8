import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type InboxNotification, useMarkNotificationsReadMutation } from "../../api/notifications";
import { Avatar } from "../../components/Avatar";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatTimeAgo } from "../../i18n/dates";
import {
  describeNotification,
  getKindStyle,
  isKnownKind,
} from "../../notifications/describeNotification";
import { getQuotedTitle, replaceQuotedTitle } from "../../notifications/notificationTitles";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { useAutoTranslation } from "../common/useAutoTranslation";
import { useOpenAppStore } from "../common/useOpenAppStore";
import { useOpenTarget } from "./useOpenTarget";

const AVATAR_SIZE = 48;

export function NotificationRow({ notification }: { notification: InboxNotification }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openTarget = useOpenTarget();
  const openAppStore = useOpenAppStore();
  const [markRead] = useMarkNotificationsReadMutation();
  const { id, kind, actor, isRead, createdAt } = notification;
  const quotedTitle = useAutoTranslation(getQuotedTitle(notification));
  const { title, body, target } = describeNotification(
    t,
    replaceQuotedTitle(notification, quotedTitle.text),
  );
  const { icon, tone } = getKindStyle(kind);

  function openNotification() {
    if (!isRead) void markRead({ notificationIds: [id] });
    if (isKnownKind(kind)) openTarget(target);
    else void openAppStore();
  }

  return (
    <Touchable testID="notification" onPress={openNotification}>
      <Row gap="lg" style={styles.row}>
        {actor ? (
          <View>
            <Avatar user={actor} size={AVATAR_SIZE} />
            <View style={[styles.kindBadge, { borderColor: colors.background }]}>
              <IconTile icon={icon} tone={tone} size={24} isRound />
            </View>
          </View>
        ) : (
          <IconTile icon={icon} tone={tone} size={AVATAR_SIZE} isRound />
        )}
        <Column isFlexible>
          <Row style={styles.line}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="footnote" color={isRead ? "textFaint" : "primary"} align="right">
              {formatTimeAgo(t, createdAt)}
            </Text>
          </Row>
          <Row style={styles.line}>
            <Text
              variant="caption"
              color={isRead ? "textMuted" : "text"}
              numberOfLines={kind === "message" ? 2 : undefined}
            >
              {body}
            </Text>
            {!isRead && (
              <View
                role="img"
                aria-label={t("notifications.unread")}
                style={[styles.unreadDot, { backgroundColor: colors.primary }]}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  kindBadge: {
    position: "absolute",
    right: -8,
    bottom: -6,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  line: { justifyContent: "space-between" },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill },
});
