import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Column, Row } from "../../components/Stack";
import { VideoPlayer } from "../../components/VideoPlayer";
import { radii } from "../../theme/spacing";
import { VerifyStatusBadge } from "../common/VerifyStatusBadge";
import { DocumentPanel } from "./DocumentPanel";

export const MEDIA_HEIGHT = 240;

/** The submitted video beside the documents, under the submission's status. */
export function SubmissionSummary({ review }: { review: Schemas["ProfileReview"] }) {
  const { t } = useTranslation();
  const { submission, verifyStatus } = review;
  const { video, status, documentId, workPermitId } = submission;
  const isProfileChange = verifyStatus === "approved" && status !== "approved";
  const isDecided = status === "approved" || status === "rejected";
  const isResubmitted = submission.submissionNumber > 1;
  return (
    <Column gap="md">
      {(isDecided || isResubmitted) && (
        <Row isWrapping>
          {isDecided && <VerifyStatusBadge status={status} />}
          {isResubmitted && (
            <Badge
              tone="neutral"
              icon="refresh"
              label={t(isProfileChange ? "review.revision" : "reviewQueue.resubmitted")}
            />
          )}
        </Row>
      )}
      <Row gap="md" style={styles.media}>
        <VideoPlayer
          key={video.id}
          videoUrl={video.videoUrl}
          posterUrl={video.posterUrl}
          durationSeconds={video.durationSeconds}
          style={styles.video}
        />
        <DocumentPanel key={documentId} field="document" documentId={documentId} />
      </Row>
      {workPermitId !== null && (
        <Row style={styles.media}>
          <DocumentPanel key={workPermitId} field="workPermit" documentId={workPermitId} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  media: { alignItems: "stretch", minHeight: MEDIA_HEIGHT },
  video: { width: "42%", borderRadius: radii.lg },
});
