import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCloseSupportConversationMutation } from "../../api/support";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { useToast } from "../../components/Toast";
import { getLastSequenceNumber } from "../../domain/chatSummaries";
import type { SupportSummary } from "../../domain/support";
import { getErrorMessage, getUserName } from "../../i18n/labels";
import { ChatHeader, ChatIdentity } from "../chats/ChatHeader";
import { useOutboxMessages } from "../chats/useOutboxMessages";

/** Opens the user's account, and closes the conversation. */
export function AdminHeader({ conversation }: { conversation: SupportSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [requestClose] = useCloseSupportConversationMutation();
  const { id: chatId, otherUser, status } = conversation;
  // An answer that arrives after the close would reopen the conversation.
  const hasUnsentAnswer = useOutboxMessages(chatId).length > 0;

  async function closeConversation() {
    const sequenceNumber = getLastSequenceNumber(conversation);
    const { error } = await requestClose({ chatId, sequenceNumber });
    showToast(error ? getErrorMessage(t, error) : t("support.closed"));
    if (!error) navigation.goBack();
  }

  return (
    <ChatHeader>
      <ChatIdentity
        user={otherUser}
        subtitle={t("chat.writesIn", { language: t(`languages.${otherUser.chatLang}`) })}
        action={{
          label: t("support.openAccount", { name: getUserName(t, otherUser) }),
          onPress: () => navigation.navigate("UserDetail", { userId: chatId }, { pop: true }),
        }}
      />
      {status === "closed" && <Badge tone="neutral" label={t("support.statuses.closed")} />}
      {status !== "closed" && status !== null && (
        <Button
          variant="secondary"
          icon="checkmark"
          label={t("support.close")}
          isDisabled={hasUnsentAnswer}
          onPress={closeConversation}
        />
      )}
    </ChatHeader>
  );
}
