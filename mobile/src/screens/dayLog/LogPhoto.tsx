import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "../../components/IconButton";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { LogEntry } from "../../domain/dayLogs";
import type { OutboxLogWrite } from "../../domain/outbox";
import { spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { AttachmentPhoto, OutboxPhoto } from "../common/AttachmentPhoto";

// Every thumbnail is cropped to this ratio, so that a portrait photo does not fill the timeline.
const THUMBNAIL_SHAPE = { width: 16, height: 9 };
const MAX_WIDTH = 220;
const COMPACT_MAX_WIDTH = 170;

interface Props {
  entry: LogEntry;
  /** The entry's queued writes. */
  writes: OutboxLogWrite[];
  onDelete?: () => void;
}

export function LogPhoto({ entry, writes, onDelete }: Props) {
  const { t } = useTranslation();
  const frameStyle = [styles.photo, { maxWidth: useIsCompact() ? COMPACT_MAX_WIDTH : MAX_WIDTH }];
  const queuedPhoto = writes.findLast((write) => write.kind === "logPhoto")?.attachment;
  if (queuedPhoto) {
    return (
      <Column style={frameStyle}>
        <OutboxPhoto photo={{ ...queuedPhoto, ...THUMBNAIL_SHAPE }} />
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
    <Column style={frameStyle}>
      <AttachmentPhoto photo={{ ...entry.photo, ...THUMBNAIL_SHAPE }} />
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
  photo: { width: "100%", marginVertical: spacing.xs },
  deleteButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
