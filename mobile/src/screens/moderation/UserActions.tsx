import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useReinstateUserMutation } from "../../api/moderation";
import type { Schemas } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Icon, type IconName } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getUserName } from "../../i18n/labels";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { SanctionSheet } from "./SanctionSheet";

/** The actions that the account's status allows. */
export function UserActions({ account }: { account: Schemas["AdminUserResponse"] }) {
  const { user, status, suspensionSource } = account;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [reinstateUser] = useReinstateUserMutation();
  const [openSheet, setOpenSheet] = useState<"warn" | "suspend" | "reinstate" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const name = getUserName(t, user);

  return (
    <Row style={styles.actions}>
      {status !== "deleted" && (
        <ActionTile
          icon="chatbubble-outline"
          label={t("common.message")}
          onPress={() => navigation.navigate("Support", { userId: user.id }, { pop: true })}
        />
      )}
      {status === "active" && (
        <ActionTile
          icon="warning-outline"
          label={t("moderation.warn.action")}
          onPress={() => setOpenSheet("warn")}
        />
      )}
      {suspensionSource && (
        <ActionTile
          icon="play-circle-outline"
          label={t("users.reinstate")}
          onPress={() => setOpenSheet("reinstate")}
        />
      )}
      {suspensionSource !== "admin" && (
        <ActionTile
          isDestructive
          icon="pause-circle-outline"
          label={t("moderation.suspend.action")}
          onPress={() => setOpenSheet("suspend")}
        />
      )}
      {(openSheet === "warn" || openSheet === "suspend") && (
        <SanctionSheet sanction={openSheet} userId={user.id} name={name} onClose={closeSheet} />
      )}
      <ConfirmActionSheet
        isVisible={openSheet === "reinstate"}
        title={t("users.reinstateTitle", { name })}
        message={t("users.reinstateMessage")}
        confirmLabel={t("users.reinstate")}
        onConfirm={() => reinstateUser(user.id).unwrap()}
        onClose={closeSheet}
      />
    </Row>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isDestructive, onPress }: TileProps) {
  const { colors } = useTheme();
  const color = isDestructive ? "danger" : "text";
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: colors.surfaceAlt }]}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="captionStrong" color={color} align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: "stretch" },
  tile: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
});
