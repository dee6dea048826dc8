import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "../../components/IconButton";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { LogEntry } from "../../domain/dayLogs";
import type { OutboxLogWrite } from "../../domain/outbox";
import { spacing } from "../../theme/spacing";
import { AttachmentPhoto, OutboxPhoto } from "../common/AttachmentPhoto";

interface Props {
  entry: LogEntry;
  /** The entry's queued writes. */
  writes: OutboxLogWrite[];
  onDelete?: () => void;
}

export function LogPhoto({ entry, writes, onDelete }: Props) {
  const { t } = useTranslation();
  const queuedPhoto = writes.findLast((write) => write.kind === "logPhoto")?.attachment;
  if (queuedPhoto) {
    return (
      <Column style={styles.photo}>
        <OutboxPhoto photo={queuedPhoto} />
      </Column>
    );
  }
  if (!entry.photo) {
    return (
      entry.isPhotoDeleted && (
        <Text variant="caption" color="textMuted">
          {t("photos.deleted")}
        </Text>
      )
    );
  }
  return (
    <Column style={styles.photo}>
      <AttachmentPhoto photo={entry.photo} />
      {onDelete && (
        <Column style={styles.deleteButton}>
          <IconButton
            variant="media"
            icon="trash-outline"
            size={36}
            label={t("log.deletePhoto")}
            onPress={onDelete}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", maxWidth: 220, marginVertical: spacing.xs },
  deleteButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
