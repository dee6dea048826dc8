import { useEffect, useState } from "react";

type Listener = (payload: unknown) => void;

export type FakeVideoPlayer = ReturnType<typeof createVideoPlayer>;

/** The players that exist now, oldest first. */
export const livePlayers = new Set<FakeVideoPlayer>();

function createVideoPlayer(source: { uri: string }) {
  const subscriptions = new Set<{ eventName: string; listener: Listener }>();
  const player = {
    uri: source.uri,
    status: "readyToPlay",
    playing: false,
    muted: false,
    currentTime: 0,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    addListener(eventName: string, listener: Listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    setStatus(status: string) {
      player.status = status;
      for (const { eventName, listener } of subscriptions) {
        if (eventName === "statusChange") listener({ status });
      }
    },
  };
  return player;
}

export function useVideoPlayer(source: { uri: string }) {
  const [player] = useState(() => createVideoPlayer(source));
  useEffect(() => {
    livePlayers.add(player);
    return () => void livePlayers.delete(player);
  }, [player]);
  return player;
}

export const VideoView = "VideoView";
export const clearVideoCacheAsync = jest.fn();
