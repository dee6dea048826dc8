import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "../../../adapters";
import type { LocalMedia } from "../../../adapters/media";
import { Header } from "../../../components/Header";
import { IconButton } from "../../../components/IconButton";
import { ProgressBar } from "../../../components/ProgressBar";
import { Screen } from "../../../components/Screen";
import { Column, Row } from "../../../components/Stack";
import { StateView } from "../../../components/StateView";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { MAX_VIDEO_SECONDS, MIN_VIDEO_SECONDS } from "../../../domain/mediaLimits";
import { formatDuration } from "../../../domain/numbers";
import { mediaColors } from "../../../theme/colors";
import { contentColumn, radii, spacing } from "../../../theme/spacing";
import { COUNTDOWN_SECONDS, useRecording } from "./useRecording";
import { VIDEO_PROMPTS } from "./videoPrompts";

const SECONDS_PER_PROMPT = 8;
const MARKER_WIDTH = 48;

interface Props {
  onRecorded: (video: LocalMedia) => void;
  onClose: () => void;
}

export function Viewfinder({ onRecorded, onClose }: Props) {
  const { t } = useTranslation();
  const { RecorderView } = useAdapters().mediaCapture;
  const { recorderRef, phase, elapsedSeconds, isTooShort, ...actions } = useRecording(onRecorded);

  if (phase === "failed") {
    return (
      <Screen>
        <Header title={t("editorSteps.video.label")} onBack={onClose} />
        <StateView
          icon="videocam-off"
          tone="danger"
          title={t("recorder.failed")}
          action={{ label: t("common.retry"), icon: "refresh", onPress: actions.reopenCamera }}
        />
      </Screen>
    );
  }

  const isRunning = phase === "countdown" || phase === "recording";
  const recordedSeconds = phase === "recording" ? Math.min(elapsedSeconds, MAX_VIDEO_SECONDS) : 0;
  const prompt = VIDEO_PROMPTS[Math.floor(recordedSeconds / SECONDS_PER_PROMPT)] ?? "family";

  function getGuidance() {
    if (isTooShort) return t("errors.video_too_short");
    if (!isRunning) return t("recorder.ready");
    return t(recordedSeconds < MIN_VIDEO_SECONDS ? "recorder.keepGoing" : "recorder.canStop");
  }

  return (
    <Screen>
      <View style={styles.preview}>
        <RecorderView
          ref={recorderRef}
          onReady={actions.handleReady}
          onError={actions.handleError}
        />
        <Row style={styles.topRow}>
          <IconButton variant="media" icon="close" label={t("common.close")} onPress={onClose} />
          <Column isFlexible style={styles.prompt}>
            <Text variant="h3" align="center" aria-live="polite">
              {t(`recorder.prompts.${prompt}`)}
            </Text>
          </Column>
        </Row>
        {phase === "countdown" && (
          <View style={styles.countdown}>
            <Text variant="amountLarge" aria-live="assertive" allowFontScaling={false}>
              {Math.max(1, Math.ceil(COUNTDOWN_SECONDS - elapsedSeconds))}
            </Text>
          </View>
        )}
      </View>
      <Column gap="sm" style={styles.controls}>
        <Timeline recordedSeconds={recordedSeconds} />
        <Text color={isTooShort ? "danger" : "text"} align="center" aria-live="polite">
          {getGuidance()}
        </Text>
        <Touchable
          aria-label={t(isRunning ? "recorder.stop" : "recorder.start")}
          disabled={phase === "opening"}
          onPress={actions.toggleRecording}
          style={styles.shutter}
        >
          <View style={isRunning ? styles.stopSymbol : styles.recordSymbol} />
        </Touchable>
      </Column>
    </Screen>
  );
}

/** The elapsed and remaining time on a bar of the maximum duration, with a marker at the minimum. */
function Timeline({ recordedSeconds }: { recordedSeconds: number }) {
  const { t } = useTranslation();
  const isLongEnough = recordedSeconds >= MIN_VIDEO_SECONDS;
  return (
    <Column gap="sm">
      <ProgressBar
        fraction={recordedSeconds / MAX_VIDEO_SECONDS}
        tone={isLongEnough ? "success" : "primary"}
        label={t("editorSteps.video.label")}
      />
      <Row style={styles.times}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
          {formatDuration(recordedSeconds)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {t("recorder.timeLeft", {
            time: formatDuration(MAX_VIDEO_SECONDS - Math.floor(recordedSeconds)),
          })}
        </Text>
      </Row>
      <Column gap="xs" style={styles.marker}>
        <View style={styles.markerLine} />
        <Text
          variant="caption"
          color={isLongEnough ? "success" : "textMuted"}
          maxFontSizeMultiplier={1.2}
        >
          {formatDuration(MIN_VIDEO_SECONDS)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, justifyContent: "center", borderRadius: radii.xl, overflow: "hidden" },
  topRow: {
    position: "absolute",
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: "flex-start",
  },
  prompt: { padding: 10, borderRadius: 22, backgroundColor: mediaColors.control },
  countdown: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 112,
    height: 112,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.control,
  },
  controls: { ...contentColumn, padding: spacing.lg, paddingTop: spacing.xl },
  times: { justifyContent: "space-between" },
  marker: {
    position: "absolute",
    top: -4,
    left: `${(MIN_VIDEO_SECONDS / MAX_VIDEO_SECONDS) * 100}%`,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    alignItems: "center",
  },
  markerLine: { width: 3, height: 16, borderRadius: 2, backgroundColor: mediaColors.text },
  shutter: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 76,
    height: 76,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: mediaColors.text,
  },
  recordSymbol: { width: 58, height: 58, borderRadius: 29, backgroundColor: mediaColors.hangUp },
  stopSymbol: { width: 30, height: 30, borderRadius: 6, backgroundColor: mediaColors.hangUp },
});
