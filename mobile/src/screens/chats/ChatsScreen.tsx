import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useListChatsInfiniteQuery } from "../../api/chats";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { insertSupportChat } from "../../domain/support";
import { useMe } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { NotificationPermissionCard } from "../notifications/NotificationPermissionCard";
import { ChatListRow } from "./ChatListRow";
import { useOwnSupportChat } from "./useOwnSupportChat";

export function ChatsScreen() {
  const { t } = useTranslation();
  const query = useListChatsInfiniteQuery();
  const supportChat = useOwnSupportChat();
  const chats = query.currentData?.pages.flatMap(({ items }) => items);
  // Without other chats, the team's row goes above the empty state.
  const items = chats?.length ? insertSupportChat(chats, supportChat, query.hasNextPage) : chats;
  return (
    <Screen>
      <Header title={t("tabs.Chats")} />
      {chats && <OfflineNotice message={t("chats.offline")} />}
      <PagedList
        layout="flat"
        query={{ ...query, currentData: items && { pages: [{ items }] } }}
        getKey={(chat) => chat.id}
        renderItem={(chat) => <ChatListRow chat={chat} />}
        header={<NotificationPermissionCard reason="messages" />}
        empty={
          <>
            <Column style={styles.row}>
              {supportChat?.lastMessage && <NotificationPermissionCard reason="messages" />}
              {supportChat && <ChatListRow chat={supportChat} />}
            </Column>
            <NoChatsView />
          </>
        }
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

const styles = StyleSheet.create({ row: { ...contentColumn, paddingHorizontal: spacing.lg } });
