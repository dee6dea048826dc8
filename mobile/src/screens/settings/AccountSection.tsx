import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListRestrictedUsersInfiniteQuery } from "../../api/safety";
import { useSession } from "../../auth/useSession";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { useAppSelector, useMe } from "../../store/hooks";
import { selectUnsentCount } from "../../store/outboxSlice";
import { ExportRow } from "./ExportRow";

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, role } = useMe();
  const { signOut } = useSession();
  const unsentCount = useAppSelector(selectUnsentCount);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <ListGroup title={t("settings.account", { email })}>
        {role === "family" && (
          <ListRow
            icon="home-outline"
            label={t("familyProfile.title")}
            onPress={() => navigation.navigate("FamilyProfile")}
          />
        )}
        {role !== "admin" && <BlockedUsersRow />}
        <ExportRow />
        <ListRow
          icon="log-out-outline"
          label={t("settings.signOut")}
          hasChevron={false}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          icon="trash-outline"
          label={t("deletion.title")}
          isDestructive
          hasChevron={false}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
      <ConfirmActionSheet
        isVisible={isSignOutOpen}
        title={t("settings.signOutTitle")}
        message={t("settings.signOutMessage")}
        confirmLabel={t("settings.signOut")}
        isDestructive={unsentCount > 0}
        onConfirm={signOut}
        onClose={() => setIsSignOutOpen(false)}
      >
        {unsentCount > 0 && <Notice message={t("settings.unsent", { count: unsentCount })} />}
      </ConfirmActionSheet>
    </>
  );
}

function BlockedUsersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, hasNextPage } = useListRestrictedUsersInfiniteQuery();
  const userCount = data?.pages.flatMap((page) => page.items).length ?? 0;
  return (
    <ListRow
      icon="ban-outline"
      label={t("settings.blockedUsers")}
      value={userCount > 0 ? `${userCount}${hasNextPage ? "+" : ""}` : undefined}
      onPress={() => navigation.navigate("BlockedUsers")}
    />
  );
}
