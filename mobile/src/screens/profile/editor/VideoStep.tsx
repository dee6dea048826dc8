import { skipToken } from "@reduxjs/toolkit/query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGetUploadedVideoQuery } from "../../../api/helperProfile";
import { IconTile } from "../../../components/IconTile";
import { SectionHeading } from "../../../components/List";
import { Column, Row } from "../../../components/Stack";
import { VideoPlayer } from "../../../components/VideoPlayer";
import type { DraftMedia } from "../../../domain/helperProfile";
import { radii } from "../../../theme/spacing";
import { CaptureButtons } from "./CaptureButtons";
import { MediaPlaceholder } from "./MediaPlaceholder";
import { Tip } from "./Tip";
import type { MediaStepProps } from "./UploadFooter";
import { VideoExample } from "./VideoExample";

export function VideoStep({ form, upload, onCapture }: MediaStepProps) {
  const video = useWatch({ control: form.control, name: "video" });
  if (!video) {
    return (
      <>
        <VideoExample />
        <VideoTips />
      </>
    );
  }
  return (
    <>
      <Row gap="md" style={styles.row}>
        <VideoPreview key={video.id} video={video} onCapture={onCapture} />
        <Column isFlexible>
          <VideoTips />
        </Column>
      </Row>
      <CaptureButtons upload={upload} onCapture={onCapture} isRetake />
    </>
  );
}

function VideoTips() {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <SectionHeading>{t("capture.tips")}</SectionHeading>
      <Tip icon="sunny" tone="orange" message={t("capture.tipLight")} />
      <Tip icon="happy" tone="pink" message={t("capture.tipSmile")} />
      <Tip icon="heart" tone="teal" message={t("capture.tipSkills")} />
      <Tip icon="lock-closed" tone="blue" message={t("capture.tipPrivacy")} />
    </Column>
  );
}

function VideoPreview({ video, onCapture }: { video: DraftMedia; onCapture: () => unknown }) {
  const { t } = useTranslation();
  const uploadedVideo = useGetUploadedVideoQuery(
    video.isUploaded ? video.id : skipToken,
  ).currentData;
  const convertedVideo = uploadedVideo?.status === "ready" ? uploadedVideo : undefined;
  // The local file plays at once and costs no mobile data.
  const videoUrl = video.localUri ?? convertedVideo?.videoUrl;
  if (!videoUrl) {
    return (
      <MediaPlaceholder label={t("capture.video")} onPress={onCapture} style={styles.preview}>
        <IconTile icon="hourglass" size={64} isRound />
      </MediaPlaceholder>
    );
  }
  return (
    <VideoPlayer
      videoUrl={videoUrl}
      posterUrl={convertedVideo?.posterUrl}
      durationSeconds={uploadedVideo?.durationSeconds ?? video.durationSeconds}
      contentFit="cover"
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  preview: { width: "44%", aspectRatio: 9 / 16, borderRadius: radii.lg },
});
