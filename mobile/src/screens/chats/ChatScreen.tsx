import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { toApiError } from "../../adapters/apiErrors";
import { useGetChatQuery } from "../../api/chats";
import type { ApiError, ChatDetail, ChatSummary } from "../../api/types";
import type { ScreenProps } from "../../navigation/types";
import { selectListedChat } from "../../realtime/chatUpdates";
import { useAppSelector, useMe } from "../../store/hooks";
import { useTheme } from "../../theme/useTheme";
import { useStartCall } from "../calls/useStartCall";
import { ErrorView, isPermanentError } from "../common/QueryView";
import { OfferSheet } from "../offers/OfferSheet";
import { ReportSheet } from "../safety/ReportSheet";
import { type ChatAction, ChatActions, ChatHeader, OtherUserButton } from "./ChatHeader";
import { ChatOptionsSheet } from "./ChatOptionsSheet";
import { Conversation, ConversationSkeleton, isReachable } from "./Conversation";
import { CATCH_UP_INTERVAL_MS } from "./useChatHistory";

const PAYWALL_ERROR: ApiError = { status: 402, code: "subscription_required", details: {} };

export function ChatScreen({ route }: ScreenProps<"Chat">) {
  const { chatId } = route.params;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const query = useGetChatQuery(chatId, { pollingInterval: CATCH_UP_INTERVAL_MS });
  // The chat list's cached summary opens the chat at once, also offline.
  const listedChat = useAppSelector((state) => selectListedChat(state, chatId));
  const error = toApiError(query.error);
  const chat = isPermanentError(error) ? undefined : (query.currentData ?? listedChat);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the inset that the composer already keeps clear.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {chat ? (
        <LoadedChat key={chatId} chat={chat} onRefresh={query.refetch} />
      ) : (
        <>
          <ChatHeader />
          {error ? <ErrorView error={error} onRetry={query.refetch} /> : <ConversationSkeleton />}
        </>
      )}
    </KeyboardAvoidingView>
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

  const actions: ChatAction[] = [];
  if (canContact) {
    const onPress = () => startCall({ chatId }, otherUser);
    actions.push({ icon: "videocam-outline", label: t("common.call"), onPress });
  }
  if (activeHireId) {
    const onPress = () => navigation.navigate("Hire", { hireId: activeHireId });
    actions.push({ icon: "briefcase-outline", label: t("chat.hireTerms"), onPress });
  } else if (family && canContact) {
    const onPress = () => setOpenSheet("offer");
    actions.push({ icon: "document-text-outline", label: t("chat.sendOffer"), onPress });
  }
  if (!otherUser.isDeleted) {
    const onPress = () => setOpenSheet("report");
    actions.push({ icon: "flag-outline", label: t("common.report"), isMuted: true, onPress });
  }

  return (
    <>
      <ChatHeader>
        <OtherUserButton otherUser={otherUser} onPress={() => setOpenSheet("options")} />
        <ChatActions actions={actions} />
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
