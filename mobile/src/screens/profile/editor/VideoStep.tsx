import { skipToken } from "@reduxjs/toolkit/query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGetUploadedVideoQuery } from "../../../api/helperProfile";
import { IconTile } from "../../../components/IconTile";
import { Column, Row } from "../../../components/Stack";
import { Text } from "../../../components/Text";
import { VideoPlayer } from "../../../components/VideoPlayer";
import type { DraftMedia } from "../../../domain/helperProfile";
import { radii } from "../../../theme/spacing";
import { CaptureButtons } from "./CaptureButtons";
import { MediaPlaceholder } from "./MediaPlaceholder";
import { Tip } from "./Tip";
import type { MediaStepProps } from "./UploadFooter";
import { VideoExample } from "./VideoExample";

export function VideoStep({ form, upload, onCapture }: MediaStepProps) {
  const { t } = useTranslation();
  const video = useWatch({ control: form.control, name: "video" });
  return (
    <>
      {!video && <VideoExample />}
      <Row gap="md" style={styles.row}>
        <VideoPreview key={video?.id} video={video} onCapture={onCapture} />
        <Column gap="md" isFlexible style={styles.tips}>
          <Text role="heading" variant="bodyStrong">
            {t("capture.tips")}
          </Text>
          <Tip icon="sunny" tone="orange" message={t("capture.tipLight")} />
          <Tip icon="happy" tone="pink" message={t("capture.tipSmile")} />
          <Tip icon="heart" tone="teal" message={t("capture.tipSkills")} />
          <Tip icon="lock-closed" tone="blue" message={t("capture.tipPrivacy")} />
        </Column>
      </Row>
      {video && <CaptureButtons upload={upload} onCapture={onCapture} isRetake />}
    </>
  );
}

function VideoPreview({
  video,
  onCapture,
}: {
  video: DraftMedia | null;
  onCapture: () => unknown;
}) {
  const { t } = useTranslation();
  const uploadedVideo = useGetUploadedVideoQuery(
    video?.isUploaded ? video.id : skipToken,
  ).currentData;
  const convertedVideo = uploadedVideo?.status === "ready" ? uploadedVideo : undefined;
  // The local file plays at once and costs no mobile data.
  const videoUrl = video?.localUri ?? convertedVideo?.videoUrl;
  if (!videoUrl) {
    return (
      <MediaPlaceholder label={t("capture.video")} onPress={onCapture} style={styles.preview}>
        <IconTile icon={video ? "hourglass" : "videocam"} size={64} isRound />
      </MediaPlaceholder>
    );
  }
  return (
    <VideoPlayer
      videoUrl={videoUrl}
      posterUrl={convertedVideo?.posterUrl}
      durationSeconds={uploadedVideo?.durationSeconds ?? video?.durationSeconds}
      contentFit="cover"
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  preview: { width: "48%", aspectRatio: 9 / 16, alignSelf: "flex-start", borderRadius: radii.lg },
  tips: { justifyContent: "space-between", paddingBottom: 4 },
});
