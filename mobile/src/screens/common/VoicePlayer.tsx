import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import type { VoiceSource } from "../../adapters/voice";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { Waveform } from "../../components/Waveform";
import { formatVoiceTime, type Voice } from "../../domain/voice";
import { radii, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { useAttachmentSource } from "./useAttachmentSource";
import { useVoicePlayback } from "./useVoicePlayback";

const WAVEFORM_HEIGHT = 26;
const RATE_BUTTON_HEIGHT = 28;
const SEEK_STEP_MS = 5000;
const SEEK_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface Props {
  voice: Voice;
  /** Null while the file is unavailable. */
  source: VoiceSource | null;
  /** The player lies on the primary colour. */
  isOwn?: boolean;
}

/** The play button, waveform, position and speed of one recording. */
export function VoicePlayer({ voice: { durationMs, waveform }, source, isOwn }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playback = useVoicePlayback(source);
  const [trackWidth, setTrackWidth] = useState(1);
  const touchXRef = useRef(0);
  const { state, isActive } = playback;
  const positionMs = Math.min(playback.positionMs, durationMs);
  const [color, iconColor] = isOwn
    ? (["onPrimary", "primary"] as const)
    : (["primary", "onPrimary"] as const);
  const rateText = `${playback.rate}×`;
  const timeText = `${formatVoiceTime(positionMs)} / ${formatVoiceTime(durationMs)}`;
  const seekTo = (targetMs: number) => playback.seekTo(Math.min(Math.max(targetMs, 0), durationMs));

  return (
    <Column gap="xs" testID="voice-player">
      <Row>
        <Touchable
          aria-label={t(isActive ? "voice.pause" : "voice.play")}
          disabled={source === null}
          onPress={playback.togglePlayback}
          style={[styles.playButton, { backgroundColor: colors[color] }]}
        >
          {state === "loading" ? (
            <ActivityIndicator aria-hidden color={colors[iconColor]} />
          ) : (
            <Icon name={isActive ? "pause" : "play"} size={22} color={iconColor} />
          )}
        </Touchable>
        <Pressable
          role="slider"
          aria-label={t("voice.position")}
          aria-valuetext={timeText}
          accessibilityActions={SEEK_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            seekTo(positionMs + (actionName === "increment" ? SEEK_STEP_MS : -SEEK_STEP_MS))
          }
          onLayout={({ nativeEvent: { layout } }) => setTrackWidth(layout.width)}
          // The press confirms that the touch was not the start of a scroll.
          onPressIn={({ nativeEvent: { locationX = 0 } }) => (touchXRef.current = locationX)}
          onPress={() => seekTo((durationMs * touchXRef.current) / trackWidth)}
          style={styles.track}
        >
          <Waveform
            levels={waveform}
            color={color}
            height={WAVEFORM_HEIGHT}
            playedFraction={positionMs / durationMs}
          />
          <View style={styles.time}>
            <Text variant="footnote" color={isOwn ? "onPrimary" : "textMuted"}>
              {timeText}
            </Text>
          </View>
        </Pressable>
        <Touchable
          aria-label={t("voice.speed", { rate: rateText })}
          hitSlop={(touchTargets.min - RATE_BUTTON_HEIGHT) / 2}
          onPress={playback.cycleRate}
          style={[styles.rateButton, { borderColor: isOwn ? colors.accent : colors.border }]}
        >
          <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
            {rateText}
          </Text>
        </Touchable>
      </Row>
      {state === "failed" && (
        <Text role="alert" variant="footnote" color={isOwn ? "onPrimary" : "danger"}>
          {t("voice.playbackFailed")}
        </Text>
      )}
    </Column>
  );
}

/** Plays an attachment that the server stores. */
export function StoredVoicePlayer(props: { voice: Voice & { id: string }; isOwn?: boolean }) {
  return <VoicePlayer {...props} source={useAttachmentSource(props.voice.id, "full")} />;
}

const styles = StyleSheet.create({
  playButton: {
    width: touchTargets.min,
    height: touchTargets.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  // `width` sets a bubble's width. The children take no touch, so `locationX` is the track's.
  track: { flexGrow: 1, flexShrink: 1, width: 156, gap: 2, paddingTop: spacing.xs },
  time: { pointerEvents: "none" },
  rateButton: {
    minWidth: touchTargets.min,
    minHeight: RATE_BUTTON_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
