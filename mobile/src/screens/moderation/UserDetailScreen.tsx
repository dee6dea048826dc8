import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetUserAccountQuery } from "../../api/moderation";
import type { Schemas } from "../../api/types";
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
import { PendingRecoveryNotice } from "./PendingRecoveryNotice";
import { RecoverySheet } from "./RecoverySheet";
import { SubscriptionControls } from "./SubscriptionControls";
import { UserActions } from "./UserActions";
import { UserHistory } from "./UserHistory";
import { UserIdentity } from "./UserIdentity";
import { UserRecordLinks } from "./UserRecordLinks";
import { WorkPermitRow } from "./WorkPermitRow";

type Account = Schemas["AdminUserResponse"];

export function UserDetailScreen({ navigation, route }: ScreenProps<"UserDetail">) {
  const { userId } = route.params;
  const { t } = useTranslation();
  // No event tells an admin that a recovery completed.
  const query = useGetUserAccountQuery(userId, { refetchOnMountOrArgChange: true });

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
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(account) => (
          <ScrollBody onRefresh={query.refetch}>
            <UserIdentity account={account} isLarge />
            <SuspensionNotice account={account} />
            {account.recovery && (
              <PendingRecoveryNotice userId={userId} recovery={account.recovery} />
            )}
            <UserActions account={account} />
            <UserRecordLinks account={account} />
            <AccountFacts account={account} onOpenReview={openReview} />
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

function SuspensionNotice({
  account: { suspensionSource, suspensionReason },
}: {
  account: Account;
}) {
  const { t } = useTranslation();
  if (!suspensionSource) return null;
  return (
    <Notice
      title={suspensionReason ? t(`safety.reasons.${suspensionReason}`) : undefined}
      message={t(`moderation.suspension.${suspensionSource}`)}
    />
  );
}

function AccountFacts({ account, onOpenReview }: { account: Account; onOpenReview: () => void }) {
  const { user, status, verifyStatus, workPermitExpiresOn } = account;
  const { t } = useTranslation();
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);
  return (
    <>
      <ListGroup title={t("users.details")}>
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
        {verifyStatus && (
          <ListRow
            icon="id-card-outline"
            label={t("users.videoAndId")}
            value={t(`users.verifyStatuses.${verifyStatus}`)}
            onPress={verifyStatus === "draft" ? undefined : onOpenReview}
          />
        )}
        {workPermitExpiresOn && <WorkPermitRow expiresOn={workPermitExpiresOn} />}
        {status !== "deleted" && (
          <ListRow
            icon="key-outline"
            label={t("recovery.title")}
            description={t("recovery.description")}
            onPress={() => setIsRecoveryOpen(true)}
          />
        )}
      </ListGroup>
      {isRecoveryOpen && (
        <RecoverySheet
          userId={user.id}
          name={getUserName(t, user)}
          onClose={() => setIsRecoveryOpen(false)}
        />
      )}
    </>
  );
}
