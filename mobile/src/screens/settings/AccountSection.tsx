import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListRestrictedUsersInfiniteQuery } from "../../api/safety";
import { ListGroup, ListRow } from "../../components/List";
import { useMe } from "../../store/hooks";
import { EmailRow } from "./EmailRow";
import { ExportRow } from "./ExportRow";
import { SignOutSheet } from "./SignOutSheet";

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <ListGroup title={t("users.account")}>
        <EmailRow />
        <ListRow
          icon="phone-portrait-outline"
          label={t("devices.title")}
          onPress={() => navigation.navigate("Devices")}
        />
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
      <SignOutSheet isVisible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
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
