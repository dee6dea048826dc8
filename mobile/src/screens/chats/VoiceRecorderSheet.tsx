import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "../../adapters";
import type { VoiceRecorderHandle } from "../../adapters/voice";
import type { ChatSummary } from "../../api/types";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Waveform } from "../../components/Waveform";
import { formatVoiceTime, MAX_VOICE_MS, type Voice } from "../../domain/voice";
import { getUserName } from "../../i18n/labels";
import { queueWriteWithFile } from "../../offline/attachmentFiles";
import { useAppDispatch, useMe } from "../../store/hooks";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { stopVoicePlayback } from "../common/useVoicePlayback";
import { VoicePlayer } from "../common/VoicePlayer";
import { useMicrophonePermission } from "./useMicrophonePermission";
import { useVoiceRecording } from "./useVoiceRecording";

const LIVE_BAR_COUNT = 44;
const LIVE_WAVEFORM_HEIGHT = 56;

/** Starts recording as it opens. The user then listens, and discards or sends. */
export function VoiceRecorderSheet({ chat, onClose }: { chat: ChatSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { voiceAudio, speech, openSystemSettings } = useAdapters();
  const { chatLang } = useMe();
  const recorderRef = useRef<VoiceRecorderHandle>(null);
  const { permission, requestPermission } = useMicrophonePermission();
  const recording = useVoiceRecording(recorderRef, permission === "granted");
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [sendError, setSendError] = useState<unknown>();
  const { state } = recording;
  const { otherUser } = chat;
  const needsPermission = permission === "undetermined" || permission === "denied";

  useEffect(() => {
    stopVoicePlayback();
    void speech.stop();
  }, [speech]);

  async function sendRecording(uri: string, voice: Voice) {
    const attachment = { id: randomUUID(), kind: "voice", ...voice } as const;
    const write = { kind: "message", chatId: chat.id, text: "", attachment } as const;
    await dispatch(queueWriteWithFile(write, uri)).then(onClose, setSendError);
  }

  function requestClose() {
    if (state.phase === "starting" || state.phase === "failed") return onClose();
    recording.stopRecording();
    setIsConfirmingDiscard(true);
  }

  function renderBody() {
    if (state.phase === "failed") return <ErrorNotice error={{ code: state.errorCode }} />;
    if (state.phase === "recorded") {
      return (
        <Card>
          <VoicePlayer voice={state.voice} source={{ uri: state.uri }} />
        </Card>
      );
    }
    if (!needsPermission) return <LiveLevel {...state} />;
    return (
      <Notice
        tone={permission === "denied" ? "danger" : "primary"}
        icon="mic-outline"
        title={t("voice.permissionTitle")}
        message={t(permission === "denied" ? "voice.deniedMessage" : "voice.permissionMessage")}
      />
    );
  }

  function renderFooter() {
    if (state.phase === "failed") {
      return <Button icon="mic" label={t("common.retry")} onPress={recording.restartRecording} />;
    }
    if (state.phase === "recorded") {
      return (
        <Row style={styles.buttons}>
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t("common.discard")}
            onPress={onClose}
            style={styles.button}
          />
          <Button
            icon="send"
            label={t("chat.send")}
            onPress={() => sendRecording(state.uri, state.voice)}
            style={styles.button}
          />
        </Row>
      );
    }
    if (permission === "denied") {
      return <Button label={t("common.openSettings")} onPress={openSystemSettings} />;
    }
    if (needsPermission) return <Button label={t("common.continue")} onPress={requestPermission} />;
    return (
      <Button
        icon="stop"
        label={t("voice.stop")}
        isLoading={state.phase !== "recording"}
        onPress={recording.stopRecording}
      />
    );
  }

  return (
    <>
      <voiceAudio.Recorder ref={recorderRef} />
      <Sheet
        isVisible
        title={t("attachments.kinds.voice")}
        onClose={requestClose}
        footer={renderFooter()}
      >
        {renderBody()}
        <ErrorNotice error={sendError} />
        {otherUser.chatLang !== chatLang && !needsPermission && (
          <Notice
            tone="neutral"
            icon="language"
            message={t("voice.otherLanguage", {
              name: getUserName(t, otherUser),
              language: t(`languages.${otherUser.chatLang}`),
            })}
          />
        )}
        <ConfirmActionSheet
          isDestructive
          isVisible={isConfirmingDiscard}
          title={t("voice.discardTitle")}
          message={t("voice.discardMessage")}
          confirmLabel={t("common.discard")}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      </Sheet>
    </>
  );
}

/** The elapsed time and the latest levels, which enter from the right. */
function LiveLevel({ durationMs, levels }: { durationMs: number; levels: number[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const latestLevels = [...Array<number>(LIVE_BAR_COUNT).fill(0), ...levels].slice(-LIVE_BAR_COUNT);
  return (
    <Column gap="md" style={styles.liveLevel}>
      <Row>
        <View style={[styles.dot, { backgroundColor: colors.danger }]} />
        <Column isFlexible>
          <Text role="status" variant="bodyStrong">
            {t("voice.recording")}
          </Text>
        </Column>
        <Text role="timer" color="textMuted" style={styles.timer}>
          {`${formatVoiceTime(durationMs)} / ${formatVoiceTime(MAX_VOICE_MS)}`}
        </Text>
      </Row>
      <Waveform levels={latestLevels} color="primary" height={LIVE_WAVEFORM_HEIGHT} />
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  button: { flex: 1 },
  liveLevel: { paddingVertical: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  timer: { fontVariant: ["tabular-nums"] },
});
