import { chooseSpeechLanguage } from "../../domain/speechLanguage";
import { useMe } from "../../store/hooks";
import { OriginalText } from "../common/AutoTranslatedText";
import { useAutoTranslation } from "../common/useAutoTranslation";
import { Bubble, type MessageBubbleProps } from "./Bubble";
import { ReceivedTime } from "./DeliveryMark";
import { ReadAloudButton } from "./ReadAloudButton";

/** An incoming support message, in the reader's language with "Show original". */
export function SupportBubble({
  message: { id, text, translations, sentAt },
  isGrouped,
  otherUserLanguage,
  voiceLanguages,
  photo,
  children,
}: MessageBubbleProps) {
  const { chatLang } = useMe();
  const translation = useAutoTranslation({ source: "support_message", id, text, translations });
  const language =
    translation.status === "translated" ? chatLang : chooseSpeechLanguage(text, otherUserLanguage);
  return (
    <Bubble
      isSupport
      isOwn={false}
      text={translation.text}
      isGrouped={isGrouped}
      photo={photo}
      translation={<OriginalText translation={translation} originalText={text} />}
      actions={
        text !== "" &&
        voiceLanguages.includes(language) && (
          <ReadAloudButton text={translation.text} language={language} />
        )
      }
      status={<ReceivedTime sentAt={sentAt} />}
    >
      {children}
    </Bubble>
  );
}
