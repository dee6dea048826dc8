import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isRetryable } from "../../adapters/apiErrors";
import { type ChatDetail, type ChatSummary, useGetChatQuery } from "../../api/chats";
import type { ApiError } from "../../api/types";
import { collectOffers } from "../../domain/messageHistory";
import type { ScreenProps } from "../../navigation/types";
import { selectListedChat } from "../../realtime/chatUpdates";
import { useAppSelector, useMe } from "../../store/hooks";
import { useTheme } from "../../theme/useTheme";
import { useStartCall } from "../calls/useStartCall";
import { OfferSheet } from "../offers/OfferSheet";
import { ReportSheet } from "../safety/ReportSheet";
import { ErrorView } from "../common/QueryView";
import { ChatHeader, type HeaderAction } from "./ChatHeader";
import { ChatOptionsSheet } from "./ChatOptionsSheet";
import { Conversation, ConversationSkeleton } from "./Conversation";
import { CATCH_UP_INTERVAL_MS } from "./useChatHistory";

const PAYWALL_ERROR: ApiError = { status: 402, code: "subscription_required", details: {} };

export function ChatScreen({ route }: ScreenProps<"Chat">) {
  const { chatId } = route.params;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const query = useGetChatQuery(chatId, { pollingInterval: CATCH_UP_INTERVAL_MS });
  // The list's copy opens the chat at once, and offline.
  const listedChat = useAppSelector((state) => selectListedChat(state, chatId));
  const error = query.error as ApiError | undefined;
  const chat = error && !isRetryable(error) ? undefined : (query.currentData ?? listedChat);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the inset that the composer already keeps clear.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {chat ? (
        <LoadedChat
          key={chatId}
          chat={chat}
          availability={query.currentData?.availability ?? "open"}
          onRefresh={query.refetch}
        />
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
  chat: ChatSummary;
  availability: ChatDetail["availability"];
  onRefresh: () => unknown;
}

function LoadedChat({ chat, availability, onRefresh }: LoadedChatProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { family } = useMe();
  const startCall = useStartCall();
  const [openSheet, setOpenSheet] = useState<"options" | "offer" | "report" | null>(null);
  const messages = useAppSelector((state) => state.chat.histories[chat.id]);
  const offers = useMemo(() => collectOffers(messages ?? []), [messages]);
  const { id: chatId, otherUser: peer, activeHireId } = chat;
  const isPaywalled = family?.entitlement === "paywalled";
  const isReachable = !isPaywalled && (availability === "open" || availability === "paywalled");
  const closeSheet = () => setOpenSheet(null);

  const actions: HeaderAction[] = [];
  if (isReachable) {
    const onPress = () => startCall({ chatId }, peer);
    actions.push({ icon: "videocam-outline", label: t("common.call"), onPress });
  }
  if (activeHireId) {
    const onPress = () => navigation.navigate("Hire", { hireId: activeHireId });
    actions.push({ icon: "briefcase-outline", label: t("chat.hireTerms"), onPress });
  } else if (family && isReachable) {
    const onPress = () => setOpenSheet("offer");
    actions.push({ icon: "document-text-outline", label: t("chat.sendOffer"), onPress });
  }
  if (!peer.isDeleted) {
    const onPress = () => setOpenSheet("report");
    actions.push({ icon: "flag-outline", label: t("common.report"), isMuted: true, onPress });
  }

  return (
    <>
      <ChatHeader peer={peer} actions={actions} onPressPeer={() => setOpenSheet("options")} />
      {isPaywalled ? (
        <ErrorView error={PAYWALL_ERROR} onRetry={onRefresh} />
      ) : (
        <Conversation
          chat={chat}
          // "paywalled" is news only to the helper. A family's own state comes from its account.
          availability={family && isReachable ? "open" : availability}
        />
      )}
      <ChatOptionsSheet isVisible={openSheet === "options"} chat={chat} onClose={closeSheet} />
      <OfferSheet
        isVisible={openSheet === "offer"}
        chatId={chatId}
        peer={peer}
        offers={offers}
        onClose={closeSheet}
      />
      <ReportSheet
        isVisible={openSheet === "report"}
        target={peer}
        onClose={closeSheet}
        onHidden={navigation.goBack}
      />
    </>
  );
}
