import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { formatDuration } from "../domain/numbers";
import { mediaColors } from "../theme/colors";
import { radii, spacing } from "../theme/spacing";
import { Icon } from "./Icon";
import { FACE_POSITION, PosterVideo } from "./PosterVideo";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  videoUrl: string;
  /** Without a poster, the video loads at once and shows its first frame. */
  posterUrl?: string | null;
  durationSeconds?: number | null;
  /** How the playing video fills the frame. */
  contentFit?: "cover" | "contain";
  /** Releases the player, as a call or the camera requires. */
  isSuspended?: boolean;
  /** The height of the bottom edge that other content covers. */
  bottomInset?: number;
  onPlay?: () => void;
  /** The style must give the player a size. */
  style?: StyleProp<ViewStyle>;
}

/** A poster that plays its video on a tap. It holds a player only while its screen is focused. */
export function VideoPlayer({
  videoUrl,
  posterUrl = null,
  durationSeconds,
  contentFit = "contain",
  isSuspended = false,
  bottomInset = 0,
  onPlay,
  style,
}: Props) {
  const { t } = useTranslation();
  const isAvailable = useIsFocused() && !isSuspended;
  const [status, setStatus] = useState<"stopped" | "playing" | "paused" | "failed">("stopped");
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isStarted = status === "playing" || status === "paused";
  const isPlaying = status === "playing";
  const hasPlayer = isAvailable && (isStarted || (status === "stopped" && posterUrl === null));
  if (!isAvailable && isStarted) setStatus("stopped");

  function togglePlayback() {
    if (!isStarted) setElapsedSeconds(0);
    if (!isPlaying) onPlay?.();
    setStatus(isPlaying ? "paused" : "playing");
  }

  const remainingSeconds = Math.max(0, (durationSeconds ?? 0) - (isStarted ? elapsedSeconds : 0));
  const timeLabel = durationSeconds ? formatDuration(Math.ceil(remainingSeconds)) : null;
  const label = status === "failed" ? t("video.failed") : timeLabel;
  const icon = status === "failed" ? "refresh" : isPlaying ? "pause" : "play";
  return (
    <Touchable
      aria-label={t(isPlaying ? "video.pause" : "video.play")}
      onPress={togglePlayback}
      style={[styles.frame, style]}
    >
      <PosterVideo
        videoUrl={hasPlayer ? videoUrl : null}
        posterUrl={posterUrl}
        posterPosition={isStarted ? undefined : FACE_POSITION}
        contentFit={isStarted || posterUrl === null ? contentFit : "cover"}
        isPlaying={isPlaying}
        onProgress={setElapsedSeconds}
        onError={() => setStatus("failed")}
      />
      <Row gap="xs" style={[styles.pill, { marginBottom: spacing.md + bottomInset }]}>
        <Icon name={icon} size={16} tint={mediaColors.text} />
        {label !== null && (
          <Text variant="captionStrong" style={styles.label}>
            {label}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "flex-end",
    justifyContent: "flex-end",
    overflow: "hidden",
    backgroundColor: mediaColors.background,
  },
  pill: {
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: mediaColors.control,
  },
  label: { color: mediaColors.text, fontVariant: ["tabular-nums"] },
});
