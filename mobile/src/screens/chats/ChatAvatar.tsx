import type { TFunction } from "i18next";
import { StyleSheet, View } from "react-native";

import type { UserSummary } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { isSupportTeam } from "../../domain/support";
import { getUserName } from "../../i18n/labels";
import { radii } from "../../theme/spacing";
import { AppLogo } from "../common/AppLogo";

export function getChatName(t: TFunction, user: UserSummary): string {
  return isSupportTeam(user) ? t("support.title") : getUserName(t, user);
}

/** The other user's avatar, or the app's logo for the team. */
export function ChatAvatar({ user, size }: { user: UserSummary; size: number }) {
  if (!isSupportTeam(user)) return <Avatar user={user} size={size} />;
  return (
    <View style={styles.circle}>
      <AppLogo size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { borderRadius: radii.pill, overflow: "hidden" } });
