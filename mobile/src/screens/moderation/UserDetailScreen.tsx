import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetUserAccountQuery, useReinstateUserMutation } from "../../api/moderation";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { ListSkeleton } from "../../components/Skeleton";
import { formatDate, formatTimeAgo } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { SubscriptionControls } from "./SubscriptionControls";
import { UserCard } from "./UserCard";
import { UserHistory } from "./UserHistory";
import { WorkPermitRow } from "./WorkPermitRow";

export function UserDetailScreen({ navigation, route }: ScreenProps<"UserDetail">) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useGetUserAccountQuery(userId);

  function openReports() {
    navigation.popTo("Tabs", {
      screen: "ReportsTab",
      params: { screen: "ReportDetail", params: { userId }, initial: false },
    });
  }

  function openReferences(user: Schemas["UserSummary"]) {
    const role = user.role === "helper" ? "helper" : "family";
    navigation.navigate("References", { userId, role, name: getUserName(t, user) });
  }

  function openReview() {
    navigation.popTo("Tabs", {
      screen: "ReviewsTab",
      params: { screen: "ReviewDetail", params: { helperId: userId }, initial: false },
    });
  }

  return (
    <Screen>
      <Header title={t("users.account")} onBack={navigation.goBack} />
      <OfflineNotice />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(account) => (
          <ScrollBody onRefresh={query.refetch}>
            <AccountCard account={account} />
            <ListGroup>
              <ListRow
                icon="calendar-outline"
                label={t("users.joined")}
                value={formatDate(t, account.createdAt)}
              />
              <ListRow
                icon="time-outline"
                label={t("users.lastActive")}
                value={formatTimeAgo(t, account.lastActiveAt)}
              />
              {account.verifyStatus && (
                <ListRow
                  icon="id-card-outline"
                  label={t("users.videoAndId")}
                  value={t(`users.verifyStatuses.${account.verifyStatus}`)}
                  onPress={account.verifyStatus === "draft" ? undefined : openReview}
                />
              )}
              {account.workPermitExpiresOn && (
                <WorkPermitRow expiresOn={account.workPermitExpiresOn} />
              )}
              <ListRow icon="flag-outline" label={t("tabs.Reports")} onPress={openReports} />
              <ListRow
                icon="star-outline"
                label={t("references.title")}
                onPress={() => openReferences(account.user)}
              />
            </ListGroup>
            {account.access && (
              <SubscriptionControls
                userId={userId}
                name={getUserName(t, account.user)}
                access={account.access}
              />
            )}
            <UserHistory userId={userId} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function AccountCard({ account }: { account: Schemas["AdminUserResponse"] }) {
  const { user, status, email, suspensionSource } = account;
  const { t } = useTranslation();
  const [reinstateUser] = useReinstateUserMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <UserCard user={user} status={status} description={email}>
      {suspensionSource && (
        <>
          <Notice message={t(`moderation.suspension.${suspensionSource}`)} />
          <Button
            icon="play-circle-outline"
            label={t("users.reinstate")}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      <ConfirmActionSheet
        isVisible={isConfirming}
        title={t("users.reinstateTitle", { name: getUserName(t, user) })}
        message={t("users.reinstateMessage")}
        confirmLabel={t("users.reinstate")}
        onConfirm={() => reinstateUser(user.id).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </UserCard>
  );
}
