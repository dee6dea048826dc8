import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Role } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Badge, CountBadge } from "../../components/Badge";
import { EmailAddress } from "../../components/EmailAddress";
import { Header } from "../../components/Header";
import { Icon, type IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import type { Tone } from "../../theme/useTheme";
import { FreeViewsBadge } from "../discover/FreeViewsBadge";
import { useUnreadNotificationCount } from "../notifications/useUnreadNotificationCount";

const MENU_ITEMS = [
  { route: "Notifications", icon: "notifications", tone: "orange", roles: ["family", "helper"] },
  { route: "JobPosts", icon: "briefcase", tone: "teal", roles: ["family"] },
  { route: "Agreements", icon: "document-text", tone: "blue", roles: ["family", "helper"] },
  { route: "Subscription", icon: "sparkles", tone: "primary", roles: ["family"] },
  { route: "Safety", icon: "shield-checkmark", tone: "success", roles: ["family", "helper"] },
  { route: "Users", icon: "people", tone: "purple", roles: ["admin"] },
  { route: "AuditLog", icon: "reader", tone: "blue", roles: ["admin"] },
  { route: "Settings", icon: "settings", tone: "neutral", roles: ["family", "helper", "admin"] },
] as const satisfies { route: string; icon: IconName; tone: Tone; roles: Role[] }[];

export function MoreMenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const unreadCount = useUnreadNotificationCount();
  const menuItems = MENU_ITEMS.filter(({ roles }) => roles.some((role) => role === me.role));

  return (
    <Screen>
      <Header title={t("tabs.More")} />
      <ScrollBody>
        <AccountRow />
        <ListGroup>
          {menuItems.map(({ route, icon, tone }) => (
            <ListRow
              key={route}
              label={t(`more.${route}`)}
              leading={<IconTile icon={icon} tone={tone} />}
              trailing={route === "Notifications" && <CountBadge count={unreadCount} />}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

function AccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const profile = me.family ?? me.helper ?? { displayName: null };
  const openProfile = {
    family: () => navigation.navigate("FamilyProfile"),
    helper: () => navigation.navigate("Tabs", { screen: "ProfileTab" }),
    admin: () => navigation.navigate("Settings"),
  }[me.role];

  return (
    <Touchable onPress={openProfile}>
      <Row gap="md" style={styles.account}>
        <Avatar user={profile} size={56} />
        <Column isFlexible>
          <Text variant="h3">{profile.displayName ?? t(`roles.${me.role}`)}</Text>
          {me.email && <EmailAddress email={me.email} />}
          {me.family && (
            <Row style={styles.entitlement}>
              {me.family.entitlement === "subscriber" ? (
                <Badge tone="success" icon="checkmark-circle" label={t("more.subscriber")} />
              ) : (
                <FreeViewsBadge />
              )}
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  account: { paddingVertical: spacing.xs, paddingRight: spacing.lg },
  entitlement: { marginTop: spacing.xs },
});
