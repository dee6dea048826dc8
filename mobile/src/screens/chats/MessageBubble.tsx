import { memo } from "react";

import type { Language, Schemas } from "../../api/types";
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
  message: Schemas["TextMessage"];
  isGrouped: boolean;
  /** During a call, incoming text is translated whatever the chat's switch says. */
  isInCall?: boolean;
  isInViewport: boolean;
  isReadByOtherUser: boolean;
  otherUserLanguage: Language;
  voiceLanguages: string[];
}

export const MessageBubble = memo(function MessageBubble({
  message: { id, chatId, senderId, text, translations, sentAt },
  isGrouped,
  isInCall = false,
  isInViewport,
  isReadByOtherUser,
  otherUserLanguage,
  voiceLanguages,
}: Props) {
  const me = useMe();
  const isOwn = senderId === me.id;
  const isAutoTranslated = useAppSelector(
    (state) => isInCall || state.chat.stored.isAutoTranslated[chatId],
  );
  const translation = useTranslatedText({
    sourceType: "message",
    sourceId: id,
    text,
    translations,
    // Requests are rate-limited, so a row outside the viewport shows only a stored translation.
    isAutomatic: !isOwn && isAutoTranslated && (isInViewport || me.chatLang in translations),
  });
  const color = isOwn ? "onPrimary" : undefined;
  const speech =
    translation.translatedText === undefined
      ? { text, language: chooseSpeechLanguage(text, otherUserLanguage) }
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
          <DeliveryMark status={isReadByOtherUser ? "read" : "sent"} sentAt={sentAt} />
        ) : (
          <Text variant="footnote" color="textFaint">
            {formatTime(sentAt)}
          </Text>
        )
      }
    />
  );
});
