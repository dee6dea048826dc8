import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useListChatsInfiniteQuery } from "../../api/chats";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { useMe } from "../../store/hooks";
import { NotificationPermissionCard } from "../notifications/NotificationPermissionCard";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { ChatListRow } from "./ChatListRow";

export function ChatsScreen() {
  const { t } = useTranslation();
  const query = useListChatsInfiniteQuery();
  const unreadCount = query.currentData?.pages[0]?.totalUnreadCount ?? 0;
  return (
    <Screen>
      <Header
        title={t("tabs.Chats")}
        subtitle={unreadCount > 0 ? t("chats.unreadCount", { count: unreadCount }) : undefined}
      />
      {query.currentData && <OfflineNotice message={t("chats.offline")} />}
      <PagedList
        query={query}
        getKey={(chat) => chat.id}
        renderItem={(chat) => <ChatListRow chat={chat} />}
        header={<NotificationPermissionCard reason="messages" />}
        empty={<NoChatsView />}
      />
    </Screen>
  );
}

function NoChatsView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFamily = useMe().role === "family";
  return (
    <StateView
      icon="chatbubbles"
      title={t("chats.emptyTitle")}
      message={t(isFamily ? "chats.emptyFamily" : "chats.emptyHelper")}
      action={{
        label: t(isFamily ? "chats.findHelpers" : "chats.findJobs"),
        icon: isFamily ? "compass-outline" : "briefcase-outline",
        onPress: () =>
          navigation.navigate("Tabs", { screen: isFamily ? "DiscoverTab" : "JobsTab" }),
      }}
    />
  );
}
