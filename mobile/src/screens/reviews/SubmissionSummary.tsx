import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { VideoPlayer } from "../../components/VideoPlayer";
import { formatTimeAgo } from "../../i18n/dates";
import { radii, spacing } from "../../theme/spacing";
import { VerifyStatusBadge } from "../common/VerifyStatusBadge";
import { DocumentPanel } from "./DocumentPanel";

export const MEDIA_HEIGHT = 240;

/** The submitted name and birth year, above the video and the documents. */
export function SubmissionSummary({ review }: { review: Schemas["ProfileReview"] }) {
  const { t } = useTranslation();
  const { submission, verifyStatus } = review;
  const { video, status, documentId, workPermitId } = submission;
  const isProfileChange = verifyStatus === "approved" && status !== "approved";
  return (
    <Column gap="md">
      <Column>
        <Row isWrapping style={styles.heading}>
          <Text role="heading" variant="h1">
            {submission.displayName}
          </Text>
          {status !== "superseded" && <VerifyStatusBadge status={status} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {t("review.born", { year: submission.birthYear, age: submission.age })} ·{" "}
          {t("review.sent", { timeAgo: formatTimeAgo(t, submission.submittedAt) })}
        </Text>
        {submission.submissionNumber > 1 && (
          <Row style={styles.resubmitted}>
            <Badge
              tone="neutral"
              icon="refresh"
              label={t(isProfileChange ? "review.revision" : "reviewQueue.resubmitted")}
            />
          </Row>
        )}
      </Column>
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
  heading: { justifyContent: "space-between" },
  resubmitted: { marginTop: spacing.xs },
  media: { alignItems: "stretch", minHeight: MEDIA_HEIGHT },
  video: { width: "42%", borderRadius: radii.lg },
});
