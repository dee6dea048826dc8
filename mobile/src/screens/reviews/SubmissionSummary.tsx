import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { ListGroup, ListRow } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { VideoPlayer } from "../../components/VideoPlayer";
import type { Submission } from "../../domain/helperProfile";
import { formatTimeAgo } from "../../i18n/dates";
import { radii } from "../../theme/spacing";
import { FIELD_ICONS, useFieldFormatter } from "../common/profileFields";
import { VerifyStatusBadge } from "../common/VerifyStatusBadge";
import { DocumentPanel } from "./DocumentPanel";

export const MEDIA_HEIGHT = 240;

const DETAIL_FIELDS = [
  "roleType",
  "district",
  "experienceYears",
  "skills",
  "languages",
  "salaryThb",
  "liveIn",
] as const;

/** Who the helper says she is, above her video and her ID. */
export function SubmissionSummary({ review }: { review: Schemas["ProfileReview"] }) {
  const { t } = useTranslation();
  const { submission, verifyStatus } = review;
  const { video } = submission;
  return (
    <Column gap="md">
      <Column>
        <Row isWrapping style={styles.heading}>
          <Text role="heading" variant="h1">
            {submission.displayName}
          </Text>
          {verifyStatus !== "draft" && <VerifyStatusBadge status={verifyStatus} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {t("review.born", { year: submission.birthYear, age: submission.age })} ·{" "}
          {t("review.sent", { timeAgo: formatTimeAgo(t, submission.submittedAt) })}
        </Text>
      </Column>
      <Row gap="md" style={styles.media}>
        <VideoPlayer
          videoUrl={video.videoUrl}
          posterUrl={video.posterUrl}
          durationSeconds={video.durationSeconds}
          style={styles.video}
        />
        <DocumentPanel documentId={submission.documentId} />
      </Row>
    </Column>
  );
}

export function SubmissionDetails({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  return (
    <ListGroup title={t("review.details")}>
      {DETAIL_FIELDS.map((field) => (
        <ListRow
          key={field}
          icon={FIELD_ICONS[field]}
          label={t(`editorSteps.${field}.label`)}
          description={formatField(field, submission[field])}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
  media: { alignItems: "stretch", minHeight: MEDIA_HEIGHT },
  video: { width: "42%", borderRadius: radii.lg },
});
