import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useListSupportInboxInfiniteQuery } from "../../api/support";
import { Badge } from "../../components/Badge";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { StateView } from "../../components/StateView";
import type { SupportStatus, SupportSummary } from "../../domain/support";
import { formatTimeAgo } from "../../i18n/dates";
import { contentColumn, spacing } from "../../theme/spacing";
import { ChatListRow } from "../chats/ChatListRow";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";

const STATUSES: SupportStatus[] = ["unanswered", "answered", "closed"];

export function SupportInboxScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<SupportStatus>("unanswered");
  const query = useListSupportInboxInfiniteQuery(status);
  const isQueue = status === "unanswered";
  return (
    <Screen>
      <Header title={t("tabs.Support")} />
      <View style={styles.filter}>
        <SegmentedControl
          options={STATUSES.map((value) => ({ value, label: t(`support.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <OfflineNotice />
      <PagedList
        layout="flat"
        query={query}
        getKey={({ id }) => id}
        renderItem={(conversation) => <InboxRow conversation={conversation} />}
        empty={
          <StateView
            icon={isQueue ? "checkmark-done" : "chatbubbles"}
            tone={isQueue ? "success" : "primary"}
            title={t(isQueue ? "support.inboxAnswered" : "support.inboxEmpty")}
            message={t("support.inboxHint")}
            action={{ label: t("moderation.refresh"), icon: "refresh", onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}

function InboxRow({ conversation }: { conversation: SupportSummary }) {
  const { t } = useTranslation();
  const { status, statusChangedAt, isUserSuspended } = conversation;
  const waitStart = status === "unanswered" ? statusChangedAt : null;
  return (
    <ChatListRow
      chat={conversation}
      badge={isUserSuspended && <Badge tone="danger" label={t("support.suspended")} />}
      timeLabel={waitStart ? formatTimeAgo(t, waitStart) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  filter: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
