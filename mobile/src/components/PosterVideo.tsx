import { useEvent } from "expo";
import { Image, type ImageContentPosition } from "expo-image";
import { useVideoPlayer, type VideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { mediaColors } from "../theme/colors";
import { Icon } from "./Icon";
import { useIsForeground } from "./useIsForeground";

export const PROGRESS_INTERVAL_MS = 250;
/** Keeps the face in view when a portrait poster is cropped to a wider frame. */
export const FACE_POSITION = { top: "24%", left: "50%" } as const;
const PLAYING_BUFFER_SECONDS = 20;
// This buffer lets a preloaded video start at once. A longer one would slow the playing video.
const IDLE_BUFFER_SECONDS = 3;

interface PlaybackProps {
  isPlaying: boolean;
  isMuted?: boolean;
  contentFit?: "cover" | "contain";
  onProgress?: (elapsedSeconds: number) => void;
  onError?: () => void;
}

interface Props extends PlaybackProps {
  /** A player exists, and buffers, exactly while this is not null. */
  videoUrl: string | null;
  posterUrl: string | null;
  posterPosition?: ImageContentPosition;
}

/** Fills its parent with a looping video, which its poster covers until the first frame is rendered. */
export function PosterVideo({ videoUrl, posterUrl, posterPosition, ...playbackProps }: Props) {
  const [hasFrame, setHasFrame] = useState(false);
  const [failedPosterUrl, setFailedPosterUrl] = useState<string | null>(null);
  const isVideoShown = videoUrl !== null && hasFrame;
  const hasPosterFailed = posterUrl !== null && posterUrl === failedPosterUrl;
  return (
    <View aria-hidden style={styles.fill}>
      {videoUrl !== null && (
        <VideoSurface
          key={videoUrl}
          videoUrl={videoUrl}
          onFrameChange={setHasFrame}
          {...playbackProps}
        />
      )}
      <Image
        testID="poster"
        source={posterUrl}
        contentFit={playbackProps.contentFit}
        contentPosition={posterPosition}
        cachePolicy="memory-disk"
        onError={() => setFailedPosterUrl(posterUrl)}
        style={[styles.fill, { opacity: isVideoShown ? 0 : 1 }]}
      />
      {hasPosterFailed && !isVideoShown && (
        <View testID="poster-fallback" style={[styles.fill, styles.fallback]}>
          <Icon name="videocam-outline" size={48} tint={mediaColors.text} />
        </View>
      )}
    </View>
  );
}

function VideoSurface({
  videoUrl,
  isPlaying,
  isMuted = false,
  contentFit = "cover",
  onFrameChange,
  onProgress,
  onError,
}: PlaybackProps & { videoUrl: string; onFrameChange: (hasFrame: boolean) => void }) {
  // The cache accepts only remote files.
  const player = useVideoPlayer({ uri: videoUrl, useCaching: videoUrl.startsWith("http") });
  const status = useEvent(player, "statusChange")?.status ?? player.status;
  const shouldPlay = useIsForeground() && isPlaying;
  const reportProgress = useEffectEvent(() => onProgress?.(player.currentTime));
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => () => onFrameChange(false), [onFrameChange]);

  useEffect(() => {
    const settings: Partial<VideoPlayer> = {
      loop: true,
      muted: isMuted,
      // With the iOS default, even a muted video stops the audio of other apps.
      audioMixingMode: "auto",
      bufferOptions: {
        preferredForwardBufferDuration: isPlaying ? PLAYING_BUFFER_SECONDS : IDLE_BUFFER_SECONDS,
      },
    };
    Object.assign(player, settings);
  }, [player, isMuted, isPlaying]);

  useEffect(() => {
    if (status === "error") reportError();
    else if (!shouldPlay) player.pause();
    else if (status === "readyToPlay") player.play();
  }, [player, shouldPlay, status]);

  useEffect(() => {
    if (!shouldPlay) return;
    const timer = setInterval(() => reportProgress(), PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldPlay]);

  return (
    <VideoView
      testID="video"
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default surface ignores transforms and draws through other views.
      surfaceType="textureView"
      onFirstFrameRender={() => onFrameChange(true)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" },
  fallback: { alignItems: "center", justifyContent: "center" },
});
