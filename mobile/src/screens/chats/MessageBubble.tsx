import { memo, type ReactNode } from "react";

import type { Language, Message } from "../../api/types";
import { Text } from "../../components/Text";
import { chooseSpeechLanguage } from "../../domain/speechLanguage";
import { formatTime } from "../../i18n/dates";
import { findMessagePhrase } from "../../i18n/phrases";
import { translatePressed } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { TranslateButton, TranslatedText } from "../common/TranslateControl";
import { useTranslatedText } from "../common/useTranslatedText";
import { Bubble } from "./Bubble";
import { DeliveryMark } from "./DeliveryMark";
import { ReadAloudButton } from "./ReadAloudButton";

interface Props {
  message: Message;
  isGrouped: boolean;
  /** During a call, incoming text is translated whatever the chat's switch says. */
  isInCall?: boolean;
  isInViewport: boolean;
  isReadByOtherUser: boolean;
  otherUserLanguage: Language;
  voiceLanguages: string[];
  photo?: ReactNode;
  /** The first action of the footer. */
  action?: ReactNode;
  children?: ReactNode;
}

export const MessageBubble = memo(function MessageBubble({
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
}: Props) {
  const dispatch = useAppDispatch();
  const me = useMe();
  const { id, chatId, senderId, translations, sentAt } = message;
  const phrase = findMessagePhrase(message, me);
  const text = phrase?.text ?? message.text;
  const isOwn = senderId === me.id;
  const isAutoTranslated = useAppSelector(
    (state) => isInCall || state.chat.stored.isAutoTranslated[chatId],
  );
  const hasText = text !== "";
  const isTranslatable = hasText && phrase?.language !== me.chatLang;
  const translation = useTranslatedText({
    sourceType: "message",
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
          <Text variant="footnote" color="textFaint">
            {formatTime(sentAt)}
          </Text>
        )
      }
    >
      {children}
    </Bubble>
  );
});
