import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { Column, Row } from "../../components/Stack";
import { TextField } from "../../components/TextField";
import { MAX_PICKED_PHOTO_COUNT } from "../../domain/attachments";
import { MAX_MESSAGE_LENGTH, messageField } from "../../domain/messageHistory";
import { formatInteger } from "../../domain/numbers";
import { containsPhoneNumber } from "../../domain/phoneNumbers";
import { trimText } from "../../domain/scripts";
import { isSupportChat } from "../../domain/support";
import { queueWriteWithFile } from "../../offline/attachmentFiles";
import { useAppDispatch, useMe } from "../../store/hooks";
import { radii, touchTargets } from "../../theme/spacing";
import { DiscardSheet } from "../common/DiscardGuard";
import { PhotoSources } from "../common/PhotoSources";
import { type PickedPhoto, usePhotoPicker } from "../common/usePhotoPicker";

const PREVIEW_SIZE = 76;

type PhotoDraft = PickedPhoto & { caption: string };

function isCaptionValid({ caption }: PhotoDraft): boolean {
  return trimText(caption) === "" || messageField.safeParse(caption).success;
}

/** The composer's camera button, and the sheet in which photos are chosen and captioned. */
export function SendPhotosButton({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const isSupport = isSupportChat(me, chatId);
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [drafts, setDrafts] = useState<PhotoDraft[]>([]);
  const [error, setError] = useState<unknown>();
  const picker = usePhotoPicker(`chat:${chatId}`, (photo) => {
    setDrafts((current) => [...current, { ...photo, caption: "" }]);
    setIsOpen(true);
  });

  const deleteDraft = (id: string) =>
    setDrafts((current) => current.filter(({ attachment }) => attachment.id !== id));
  const setCaption = (id: string, caption: string) =>
    setDrafts((current) =>
      current.map((draft) => (draft.attachment.id === id ? { ...draft, caption } : draft)),
    );

  function closeSheet() {
    setDrafts([]);
    setError(undefined);
    setIsConfirmingDiscard(false);
    setIsOpen(false);
  }

  async function sendPhotos() {
    try {
      for (const { attachment, uri, caption } of drafts) {
        const write = { kind: "message", chatId, text: trimText(caption), attachment } as const;
        await dispatch(queueWriteWithFile(write, uri));
        deleteDraft(attachment.id);
      }
      closeSheet();
    } catch (cause) {
      setError(cause);
    }
  }

  const footer = drafts.length > 0 && (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="send"
        label={t("photos.send", { count: drafts.length })}
        isLoading={picker.isPreparing}
        isDisabled={!drafts.every(isCaptionValid)}
        onPress={sendPhotos}
      />
    </>
  );
  return (
    <>
      <IconButton
        icon="camera-outline"
        size={touchTargets.regular}
        label={t("photos.title")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t("photos.title")}
        footer={footer || undefined}
        onClose={() => (drafts.length > 0 ? setIsConfirmingDiscard(true) : closeSheet())}
      >
        {me.role === "helper" && !isSupport && (
          <Notice icon="shield-outline" message={t("photos.passportReminder")} />
        )}
        {drafts.map((draft, index) => (
          <DraftRow
            key={draft.attachment.id}
            draft={draft}
            number={index + 1}
            onChangeCaption={(caption) => setCaption(draft.attachment.id, caption)}
            onDelete={() => deleteDraft(draft.attachment.id)}
          />
        ))}
        {!isSupport && drafts.some(({ caption }) => containsPhoneNumber(caption)) && (
          <Notice title={t("chat.phoneTitle")} message={t("chat.phoneMessage")} />
        )}
        <PhotoSources picker={picker} maxCount={MAX_PICKED_PHOTO_COUNT - drafts.length} />
        <DiscardSheet
          isVisible={isConfirmingDiscard}
          onConfirm={closeSheet}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      </Sheet>
    </>
  );
}

interface DraftRowProps {
  draft: PhotoDraft;
  number: number;
  onChangeCaption: (caption: string) => void;
  onDelete: () => void;
}

function DraftRow({ draft, number, onChangeCaption, onDelete }: DraftRowProps) {
  const { t } = useTranslation();
  const tooLongMessage = t("chat.tooLong", { limit: formatInteger(MAX_MESSAGE_LENGTH) });
  return (
    <Row style={styles.row}>
      <Image
        accessibilityLabel={t("attachments.kinds.photo")}
        source={draft.uri}
        style={styles.preview}
      />
      <Column isFlexible>
        <TextField
          label={t("photos.caption", { number })}
          placeholder={t("photos.captionPlaceholder")}
          value={draft.caption}
          error={isCaptionValid(draft) ? undefined : tooLongMessage}
          onChangeText={onChangeCaption}
        />
      </Column>
      <IconButton
        icon="close"
        variant="plain"
        label={t("photos.removeDraft", { number })}
        onPress={onDelete}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.md },
});
