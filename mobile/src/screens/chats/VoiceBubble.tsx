import { type ComponentProps, memo } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Text } from "../../components/Text";
import type { LocalAttachment } from "../../domain/attachments";
import { useAppSelector, useMe } from "../../store/hooks";
import { useOutboxFileUri } from "../common/useAttachmentSource";
import { StoredVoicePlayer, VoicePlayer } from "../common/VoicePlayer";
import { DeleteAttachmentButton } from "./DeleteAttachmentButton";
import { DeletedBubble } from "./DeletedBubble";
import { MessageBubble } from "./MessageBubble";

interface Props extends ComponentProps<typeof MessageBubble> {
  message: Schemas["VoiceMessage"];
}

export const VoiceBubble = memo(function VoiceBubble(props: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const { message, otherUserLanguage } = props;
  const isOwn = message.senderId === me.id;
  if (message.attachment === null) return <DeletedBubble {...props} label={t("voice.deleted")} />;

  const languageNote = otherUserLanguage !== me.chatLang && (
    <Text variant="footnote" color="textMuted">
      {t("voice.notTranslated")}
    </Text>
  );
  return (
    <MessageBubble
      {...props}
      action={isOwn ? <DeleteAttachmentButton message={message} /> : languageNote}
    >
      <StoredVoicePlayer voice={message.attachment} isOwn={isOwn} />
    </MessageBubble>
  );
});

/** A recording in the outbox, with the progress of its upload. */
export function OutboxVoice({ voice }: { voice: LocalAttachment & { kind: "voice" } }) {
  const { t } = useTranslation();
  const uri = useOutboxFileUri(voice);
  const fraction = useAppSelector((state) => state.chat.uploadFractions[voice.id]);
  return (
    <>
      <VoicePlayer isOwn voice={voice} source={uri === null ? null : { uri }} />
      {fraction !== undefined && (
        <Text variant="footnote" color="onPrimary">
          {t("photos.uploading", { percent: Math.round(fraction * 100) })}
        </Text>
      )}
    </>
  );
}
