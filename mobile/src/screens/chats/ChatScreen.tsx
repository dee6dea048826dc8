import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { useGetChatQuery } from "../../api/chats";
import type { ApiError, ChatDetail, ChatSummary } from "../../api/types";
import { IconButton } from "../../components/IconButton";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { selectListedChat } from "../../realtime/chatUpdates";
import { useAppSelector, useMe } from "../../store/hooks";
import { useStartCall } from "../calls/useStartCall";
import { ErrorView, isPermanentError } from "../common/QueryView";
import { OfferSheet } from "../offers/OfferSheet";
import { ReportSheet } from "../safety/ReportSheet";
import { ChatFrame } from "./ChatFrame";
import { ChatHeader, ChatIdentity } from "./ChatHeader";
import { ChatOptionsSheet } from "./ChatOptionsSheet";
import { Conversation, isReachable } from "./Conversation";
import { CATCH_UP_INTERVAL_MS } from "./useChatHistory";

const PAYWALL_ERROR: ApiError = { status: 402, code: "subscription_required", details: {} };

export function ChatScreen({ route }: ScreenProps<"Chat">) {
  const { chatId } = route.params;
  const query = useGetChatQuery(chatId, { pollingInterval: CATCH_UP_INTERVAL_MS });
  // The chat list's cached summary opens the chat at once, also offline.
  const listedChat = useAppSelector((state) => selectListedChat(state, chatId));
  const error = toApiError(query.error);
  const chat = isPermanentError(error) ? undefined : (query.currentData ?? listedChat);

  return (
    <ChatFrame error={error} onRetry={query.refetch}>
      {chat && <LoadedChat key={chatId} chat={chat} onRefresh={query.refetch} />}
    </ChatFrame>
  );
}

interface LoadedChatProps {
  /** The chat list's summary lacks the fields of `ChatDetail`. */
  chat: ChatSummary & Partial<ChatDetail>;
  onRefresh: () => unknown;
}

function LoadedChat({ chat, onRefresh }: LoadedChatProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { family } = useMe();
  const startCall = useStartCall();
  const [openSheet, setOpenSheet] = useState<"options" | "offer" | "report" | null>(null);
  const { id: chatId, otherUser, activeHireId, availability = "open", jobPostId = null } = chat;
  const isPaywalled = family?.entitlement === "paywalled";
  const canContact = !isPaywalled && isReachable(availability);
  const closeSheet = () => setOpenSheet(null);
  const language = t(`languages.${otherUser.chatLang}`);

  return (
    <>
      <ChatHeader>
        <ChatIdentity
          user={otherUser}
          subtitle={otherUser.isDeleted ? undefined : t("chat.writesIn", { language })}
          action={{
            label: t("chat.options", { name: getUserName(t, otherUser) }),
            onPress: () => setOpenSheet("options"),
          }}
        />
        {canContact && (
          <IconButton
            icon="videocam-outline"
            label={t("common.call")}
            onPress={() => startCall({ chatId }, otherUser)}
          />
        )}
        {activeHireId && (
          <IconButton
            icon="briefcase-outline"
            label={t("chat.hireTerms")}
            onPress={() => navigation.navigate("Hire", { hireId: activeHireId })}
          />
        )}
        {!activeHireId && family && canContact && (
          <IconButton
            icon="document-text-outline"
            label={t("chat.sendOffer")}
            onPress={() => setOpenSheet("offer")}
          />
        )}
        {!otherUser.isDeleted && (
          <IconButton
            icon="flag-outline"
            variant="plain"
            label={t("common.report")}
            onPress={() => setOpenSheet("report")}
          />
        )}
      </ChatHeader>
      {isPaywalled ? (
        <ErrorView error={PAYWALL_ERROR} onRetry={onRefresh} />
      ) : (
        <Conversation
          chat={chat}
          // "paywalled" applies to the helper's view. A family's entitlement comes from its account.
          availability={family && availability === "paywalled" ? "open" : availability}
        />
      )}
      <ChatOptionsSheet
        isVisible={openSheet === "options"}
        chat={chat}
        jobPostId={jobPostId}
        onClose={closeSheet}
      />
      {openSheet === "offer" && (
        <OfferSheet chatId={chatId} otherUser={otherUser} onClose={closeSheet} />
      )}
      <ReportSheet
        isVisible={openSheet === "report"}
        target={otherUser}
        onClose={closeSheet}
        onHidden={navigation.goBack}
      />
    </>
  );
}
