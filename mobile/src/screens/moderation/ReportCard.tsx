import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatDateTime } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { TranslateControl } from "../common/TranslateControl";
import { ReportedReference } from "../references/ReportedReference";
import { REASON_ICONS } from "../safety/reasonIcons";
import { EvidenceTranscript } from "./EvidenceTranscript";

const DECISION_TONES = { dismiss: "neutral", warn: "warning", suspend: "danger" } as const;

interface Props {
  report: Schemas["ReportResponse"];
  targetName: string;
}

export function ReportCard({ report, targetName }: Props) {
  const { t } = useTranslation();
  const { reason, decision, details, jobPostText, profileText, evidence } = report;
  const reporterName = getUserName(t, report.reporter);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={REASON_ICONS[reason]} tone={decision ? "neutral" : "warning"} />
        <Column isFlexible>
          <Row isWrapping>
            <Text variant="bodyStrong">{t(`safety.reasons.${reason}`)}</Text>
            {decision && (
              <Badge tone={DECISION_TONES[decision]} label={t(`moderation.${decision}.result`)} />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {t("moderation.reportedBy", { name: reporterName })} ·{" "}
            {formatDateTime(t, report.createdAt)}
          </Text>
        </Column>
      </Row>
      {details !== "" && (
        <Column>
          <Text selectable>{details}</Text>
          <TranslateControl sourceType="report_details" sourceId={report.id} text={details} />
        </Column>
      )}
      {jobPostText !== null && (
        <Notice
          tone="neutral"
          icon="briefcase-outline"
          title={t("moderation.jobPost")}
          message={jobPostText}
        />
      )}
      {profileText !== null && (
        <Notice
          tone="neutral"
          icon="person-outline"
          title={t("moderation.profileText")}
          message={profileText}
        />
      )}
      {report.reference && <ReportedReference {...report.reference} />}
      {evidence.length > 0 && (
        <EvidenceTranscript
          // The list reuses cards, and an expanded transcript must not carry over.
          key={report.id}
          messages={evidence}
          targetName={targetName}
          reporterName={reporterName}
        />
      )}
    </Card>
  );
}
