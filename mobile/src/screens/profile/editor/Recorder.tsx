import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { LocalMedia } from "../../../adapters/media";
import { Button } from "../../../components/Button";
import { ConfirmActionSheet } from "../../../components/ConfirmActionSheet";
import { Header } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { VideoPlayer } from "../../../components/VideoPlayer";
import { radii, spacing } from "../../../theme/spacing";
import { AppearanceContext } from "../../../theme/useTheme";
import { useBackHandler } from "./useBackHandler";
import { Viewfinder } from "./Viewfinder";

interface Props {
  onAccept: (video: LocalMedia) => void;
  onClose: () => void;
}

/** Records a video and plays it back, so that a retake costs no upload. */
export function Recorder({ onAccept, onClose }: Props) {
  const { t } = useTranslation();
  const [video, setVideo] = useState<LocalMedia | null>(null);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const goBack = video ? () => setIsDiscardVisible(true) : onClose;
  useBackHandler(true, goBack);

  return (
    <AppearanceContext value="dark">
      <StatusBar style="light" />
      {video ? (
        <Screen
          footer={
            <>
              <Button
                size="large"
                icon="checkmark"
                label={t("recorder.use")}
                onPress={() => onAccept(video)}
              />
              <Button
                variant="secondary"
                icon="refresh"
                label={t("capture.retake")}
                onPress={() => setVideo(null)}
              />
            </>
          }
        >
          <Header title={t("editorSteps.video.title")} onBack={goBack} />
          <VideoPlayer
            videoUrl={video.uri}
            durationSeconds={video.durationSeconds}
            contentFit="cover"
            style={styles.playback}
          />
        </Screen>
      ) : (
        <Viewfinder onRecorded={setVideo} onClose={onClose} />
      )}
      <ConfirmActionSheet
        isVisible={isDiscardVisible}
        isDestructive
        title={t("recorder.discardTitle")}
        message={t("recorder.discardMessage")}
        confirmLabel={t("common.discard")}
        onConfirm={onClose}
        onClose={() => setIsDiscardVisible(false)}
      />
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  playback: { flex: 1, margin: spacing.lg, marginTop: 0, borderRadius: radii.xl },
});
