import { memo } from "react";

import type { Message } from "../../api/chats";
import type { Language } from "../../api/types";
import { Text } from "../../components/Text";
import { chooseSpeechLanguage } from "../../domain/speechLanguage";
import { formatTime } from "../../i18n/dates";
import { useAppSelector, useMe } from "../../store/hooks";
import { TranslateButton, TranslatedText } from "../common/TranslateControl";
import { useTranslatedText } from "../common/useTranslatedText";
import { Bubble } from "./Bubble";
import { DeliveryMark } from "./DeliveryMark";
import { ReadAloudButton } from "./ReadAloudButton";

interface Props {
  message: Message;
  isGrouped: boolean;
  isReadByPeer: boolean;
  peerLanguage: Language;
  voiceLanguages: string[];
}

export const MessageBubble = memo(function MessageBubble({
  message: { id, chatId, senderId, text, translations, sentAt },
  isGrouped,
  isReadByPeer,
  peerLanguage,
  voiceLanguages,
}: Props) {
  const me = useMe();
  const isOwn = senderId === me.id;
  const isAutoTranslated = useAppSelector((state) => state.chat.stored.isAutoTranslated[chatId]);
  const translation = useTranslatedText({
    sourceType: "message",
    sourceId: id,
    text,
    translations,
    isAutomatic: !isOwn && isAutoTranslated,
  });
  const color = isOwn ? "onPrimary" : undefined;
  const speech =
    translation.translatedText === undefined
      ? { text, language: chooseSpeechLanguage(text, peerLanguage) }
      : { text: translation.translatedText, language: me.chatLang };

  return (
    <Bubble
      text={text}
      isOwn={isOwn}
      isGrouped={isGrouped}
      translation={<TranslatedText translation={translation} color={color} />}
      actions={
        <>
          <TranslateButton translation={translation} color={color} />
          {!isOwn && voiceLanguages.includes(speech.language) && <ReadAloudButton {...speech} />}
        </>
      }
      status={
        isOwn ? (
          <DeliveryMark status={isReadByPeer ? "read" : "sent"} sentAt={sentAt} />
        ) : (
          <Text variant="footnote" color="textFaint">
            {formatTime(sentAt)}
          </Text>
        )
      }
    />
  );
});
