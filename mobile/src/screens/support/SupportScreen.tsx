import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { useGetSupportConversationQuery } from "../../api/support";
import { Notice } from "../../components/Notice";
import { StateView } from "../../components/StateView";
import { isSupportTeam, type SupportSummary } from "../../domain/support";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { ChatAvatar, getChatName } from "../chats/ChatAvatar";
import { ChatFooter, ChatFrame } from "../chats/ChatFrame";
import { ChatHeader, ChatIdentity } from "../chats/ChatHeader";
import { ChatMessages } from "../chats/ChatMessages";
import { Composer } from "../chats/Composer";
import { CATCH_UP_INTERVAL_MS } from "../chats/useChatHistory";
import { OfflineNotice } from "../common/OfflineNotice";
import { isPermanentError } from "../common/QueryView";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { AdminHeader } from "./AdminHeader";

/** The user's own conversation with the team or, for an admin, that of `userId`. */
export function SupportScreen({ route }: ScreenProps<"Support">) {
  const me = useMe();
  const chatId = route.params?.userId ?? me.id;
  const query = useGetSupportConversationQuery(chatId, { pollingInterval: CATCH_UP_INTERVAL_MS });
  const error = toApiError(query.error);
  const conversation = isPermanentError(error) ? undefined : query.currentData;
  return (
    <ChatFrame error={error} onRetry={query.refetch}>
      {conversation && <LoadedConversation key={chatId} conversation={conversation} />}
    </ChatFrame>
  );
}

function LoadedConversation({ conversation }: { conversation: SupportSummary }) {
  const { t } = useTranslation();
  const { otherUser, isUserSuspended } = conversation;
  const isUserView = isSupportTeam(otherUser);
  const name = getChatName(t, otherUser);
  return (
    <>
      {isUserView ? (
        <UserHeader conversation={conversation} />
      ) : (
        <AdminHeader conversation={conversation} />
      )}
      <OfflineNotice isCompact />
      <ChatMessages
        chat={conversation}
        isOtherUserReachable
        empty={
          <StateView
            artwork={<ChatAvatar user={otherUser} size={96} />}
            title={isUserView ? t("support.emptyTitle") : t("support.adminEmptyTitle", { name })}
            message={t(isUserView ? "support.emptyMessage" : "support.adminEmptyMessage")}
          />
        }
      />
      <ChatFooter>
        {isUserSuspended && <Notice icon="mail-outline" message={t("support.answerByMail")} />}
        <Composer chat={conversation} />
      </ChatFooter>
    </>
  );
}

function UserHeader({ conversation }: { conversation: SupportSummary }) {
  const { t } = useTranslation();
  useReadScreenNotifications("Support");
  return (
    <ChatHeader>
      <ChatIdentity user={conversation.otherUser} subtitle={t("support.subtitle")} />
    </ChatHeader>
  );
}
