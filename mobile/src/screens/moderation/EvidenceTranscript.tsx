import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatDateTime } from "../../i18n/dates";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { AttachmentPhoto } from "../common/AttachmentPhoto";
import { PhotoViewerHost } from "../common/PhotoViewer";
import { StoredVoicePlayer } from "../common/VoicePlayer";
import { listEvidenceFacts } from "./evidenceLabels";

const COLLAPSED_MESSAGE_COUNT = 4;
const PHOTO_SIZE = { width: 200, height: 150 };

interface Props {
  messages: Schemas["EvidenceMessage"][];
  targetName: string;
  reporterName: string;
  renderTranslation: (text: string) => ReactNode;
}

/** A report's copy of the chat: the latest messages, and all of them on request. */
export function EvidenceTranscript({
  messages,
  targetName,
  reporterName,
  renderTranslation,
}: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMessages = isExpanded ? messages : messages.slice(-COLLAPSED_MESSAGE_COUNT);

  return (
    <Column gap="sm">
      <Text variant="footnote" color="textMuted" align="center">
        {t("moderation.chatCopy")}
      </Text>
      {shownMessages.length < messages.length && (
        <Button
          variant="ghost"
          label={t("moderation.showAllMessages", { total: messages.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {shownMessages.map((message, index) => (
        <EvidenceBubble
          key={index - shownMessages.length}
          message={message}
          senderName={message.isFromTarget ? targetName : reporterName}
        >
          {renderTranslation(message.text)}
        </EvidenceBubble>
      ))}
    </Column>
  );
}

interface BubbleProps {
  message: Schemas["EvidenceMessage"];
  senderName: string;
  children: ReactNode;
}

function EvidenceBubble({ message, senderName, children }: BubbleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, isFromTarget, text, sentAt, attachmentId, voice } = message;
  const facts = listEvidenceFacts(t, message);
  return (
    <Column
      style={[
        styles.bubble,
        isFromTarget
          ? { alignSelf: "flex-start", backgroundColor: colors.primaryMuted }
          : { alignSelf: "flex-end", backgroundColor: colors.surfaceAlt },
      ]}
    >
      <Text variant="footnote" color={isFromTarget ? "primary" : "textMuted"}>
        {senderName} · {formatDateTime(t, sentAt)}
      </Text>
      {kind !== "text" && (
        <Text variant="captionStrong">{t(`moderation.messageKinds.${kind}`)}</Text>
      )}
      {facts.length > 0 && <Text variant="caption">{facts.join("\n")}</Text>}
      {kind === "photo" && attachmentId && (
        <PhotoViewerHost>
          <View style={styles.photo}>
            <AttachmentPhoto photo={{ id: attachmentId, ...PHOTO_SIZE }} />
          </View>
        </PhotoViewerHost>
      )}
      {voice && <StoredVoicePlayer voice={voice} />}
      {text !== "" && (
        <Column gap="xs">
          <Text selectable>{text}</Text>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE.width, maxWidth: "100%", marginVertical: spacing.xs },
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
