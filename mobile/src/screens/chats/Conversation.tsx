import { useTranslation } from "react-i18next";

import type { ChatDetail, ChatSummary } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Notice } from "../../components/Notice";
import { StateView } from "../../components/StateView";
import { getUserName } from "../../i18n/labels";
import { OfflineNotice } from "../common/OfflineNotice";
import { InterviewBar } from "../interviews/InterviewBar";
import { AutoTranslationOffer } from "./AutoTranslationOffer";
import { ChatFooter } from "./ChatFrame";
import { ChatMessages } from "./ChatMessages";
import { Composer } from "./Composer";

interface Props {
  chat: ChatSummary;
  availability: ChatDetail["availability"];
}

/** A helper can still reach a paywalled family. */
export function isReachable(availability: Props["availability"]) {
  return availability === "open" || availability === "paywalled";
}

/** Everything under the header of a chat that the user may read. */
export function Conversation({ chat, availability }: Props) {
  const { t } = useTranslation();
  const name = getUserName(t, chat.otherUser);
  return (
    <>
      {availability === "open" && <InterviewBar chat={chat} />}
      <OfflineNotice isCompact />
      <AutoTranslationOffer chatId={chat.id} />
      <ChatMessages
        chat={chat}
        isOtherUserReachable={isReachable(availability)}
        empty={
          <StateView
            artwork={<Avatar user={chat.otherUser} size={96} />}
            title={t("chat.emptyTitle", { name })}
            message={t("chat.emptyMessage")}
          />
        }
      />
      <ChatFooter>
        {availability === "paywalled" && (
          <Notice
            tone="neutral"
            icon="hourglass-outline"
            message={t("chat.familyPaywalled", { name })}
          />
        )}
        {isReachable(availability) ? (
          <Composer chat={chat} />
        ) : (
          <Notice tone="neutral" icon="lock-closed-outline" message={t(`chat.${availability}`)} />
        )}
      </ChatFooter>
    </>
  );
}
