import { useState } from "react";

export function createVideoPlayer() {
  return {
    status: "idle",
    playing: false,
    currentTime: 0,
    duration: 0,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    replaceAsync: jest.fn(async () => undefined),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

export const useVideoPlayer = () => useState(createVideoPlayer)[0];
export const VideoView = "VideoView";
export const clearVideoCacheAsync = jest.fn();
