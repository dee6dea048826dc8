import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  useListNotificationsInfiniteQuery,
  useMarkInboxReadMutation,
} from "../../api/notifications";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { useErrorToast } from "../common/useErrorToast";
import { NotificationPermissionCard } from "./NotificationPermissionCard";
import { NotificationRow } from "./NotificationRow";
import { useUnreadNotificationCount } from "./useUnreadNotificationCount";

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const query = useListNotificationsInfiniteQuery();
  const unreadCount = useUnreadNotificationCount();
  const [markInboxRead, { isLoading: isMarking }] = useMarkInboxReadMutation();
  const permissionCard = <NotificationPermissionCard reason="messages" isPersistent />;

  async function markAllRead() {
    const { error } = await markInboxRead();
    if (error) showErrorToast(error);
  }

  return (
    <Screen>
      <Header
        title={t("more.Notifications")}
        subtitle={
          unreadCount > 0 ? t("notifications.unreadCount", { count: unreadCount }) : undefined
        }
        onBack={navigation.goBack}
      >
        {unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            label={t("notifications.markAllRead")}
            isDisabled={isMarking}
            onPress={markAllRead}
          />
        )}
      </Header>
      {query.currentData && <OfflineNotice />}
      <PagedList
        query={query}
        layout="flat"
        header={permissionCard}
        getKey={(notification) => notification.id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <StateView
            icon="notifications-outline"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
            action={{
              label: t("notifications.emptyAction"),
              onPress: () => navigation.navigate("Settings"),
            }}
          >
            {permissionCard}
          </StateView>
        }
      />
    </Screen>
  );
}
