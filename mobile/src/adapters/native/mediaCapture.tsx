import { Camera, CameraView } from "expo-camera";
import * as ImagePicker from "expo-image-picker";
import { useKeepAwake } from "expo-keep-awake";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { getVideoMetaData } from "react-native-compressor";

import type { LocalMedia, MediaCapture, RecorderViewProps } from "../media";
import { combinePermissions } from "./permissions";

function readPickerResult(result: ImagePicker.ImagePickerResult): LocalMedia | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  return {
    kind: asset.type === "video" ? "video" : "photo",
    uri: asset.uri,
    durationSeconds: asset.duration ? asset.duration / 1000 : null,
  };
}

function NativeRecorderView({ ref, onReady, onError }: RecorderViewProps) {
  const cameraRef = useRef<CameraView>(null);
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async recordVideo(maxSeconds) {
      const recording = await cameraRef.current?.recordAsync({ maxDuration: maxSeconds });
      if (!recording) throw new Error("recordAsync resolved without a file");
      // The camera also resolves when the system interrupts it, so the file is measured.
      const { duration } = await getVideoMetaData(recording.uri);
      return { kind: "video", uri: recording.uri, durationSeconds: duration };
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing="front"
      videoQuality="720p"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const nativeMediaCapture: MediaCapture = {
  async getPermission(kind) {
    const responses = [await Camera.getCameraPermissionsAsync()];
    if (kind === "video") responses.push(await Camera.getMicrophonePermissionsAsync());
    return combinePermissions(responses);
  },

  async requestPermission(kind) {
    const responses = [await Camera.requestCameraPermissionsAsync()];
    if (kind === "video") responses.push(await Camera.requestMicrophonePermissionsAsync());
    return combinePermissions(responses);
  },

  RecorderView: NativeRecorderView,

  async takePhoto() {
    return readPickerResult(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }));
  },

  async pickFromGallery(kind) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: kind === "video" ? "videos" : "images",
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return readPickerResult(result);
  },

  async recoverPickedMedia() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? readPickerResult(result) : null;
  },
};
