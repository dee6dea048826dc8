import { memo } from "react";

import { chooseSpeechLanguage } from "../../domain/speechLanguage";
import { getSenderId, isSupportChat } from "../../domain/support";
import { findMessagePhrase } from "../../i18n/phrases";
import { translatePressed } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { TranslateButton, TranslatedText } from "../common/TranslateControl";
import { useTranslatedText } from "../common/useTranslatedText";
import { Bubble, type MessageBubbleProps } from "./Bubble";
import { DeliveryMark, ReceivedTime } from "./DeliveryMark";
import { ReadAloudButton } from "./ReadAloudButton";
import { SupportBubble } from "./SupportBubble";

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const me = useMe();
  const { chatId, senderId } = props.message;
  const isIncomingSupport = isSupportChat(me, chatId) && senderId !== getSenderId(me);
  return isIncomingSupport ? <SupportBubble {...props} /> : <OriginalBubble {...props} />;
});

/** Shows the sender's words, with their translation below on request. */
function OriginalBubble({
  message,
  isGrouped,
  isInCall = false,
  isInViewport,
  isReadByOtherUser,
  otherUserLanguage,
  voiceLanguages,
  photo,
  action,
  children,
}: MessageBubbleProps) {
  const dispatch = useAppDispatch();
  const me = useMe();
  const { id, chatId, senderId, translations, sentAt } = message;
  const phrase = findMessagePhrase(message, me);
  const text = phrase?.text ?? message.text;
  const isOwn = senderId === getSenderId(me);
  const isSupport = isSupportChat(me, chatId);
  const isAutoTranslated = useAppSelector(
    (state) => isInCall || state.chat.stored.isAutoTranslated[chatId],
  );
  const hasText = text !== "";
  const isTranslatable = hasText && phrase?.language !== me.chatLang;
  const translation = useTranslatedText({
    sourceType: isSupport ? "support_message" : "message",
    sourceId: id,
    text,
    translations,
    // Requests are rate-limited, so a row outside the viewport shows only a stored translation.
    isAutomatic:
      isTranslatable && !isOwn && isAutoTranslated && (isInViewport || me.chatLang in translations),
  });
  const color = isOwn ? "onPrimary" : undefined;
  const speech =
    translation.translatedText === undefined
      ? { text, language: phrase?.language ?? chooseSpeechLanguage(text, otherUserLanguage) }
      : { text: translation.translatedText, language: me.chatLang };

  function pressTranslate() {
    if (!isOwn) dispatch(translatePressed({ chatId }));
    translation.onPress();
  }

  return (
    <Bubble
      text={text}
      isOwn={isOwn}
      isSupport={isSupport}
      isGrouped={isGrouped}
      photo={photo}
      translation={isTranslatable && <TranslatedText translation={translation} color={color} />}
      actions={
        <>
          {action}
          {isTranslatable && (
            <TranslateButton
              translation={{ ...translation, onPress: pressTranslate }}
              color={color}
              isQuiet={isOwn}
            />
          )}
          {hasText && !isOwn && voiceLanguages.includes(speech.language) && (
            <ReadAloudButton {...speech} />
          )}
        </>
      }
      status={
        isOwn ? (
          <DeliveryMark status={isReadByOtherUser ? "read" : "sent"} sentAt={sentAt} />
        ) : (
          <ReceivedTime sentAt={sentAt} />
        )
      }
    >
      {children}
    </Bubble>
  );
}
