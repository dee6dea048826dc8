import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Divider, SectionHeading } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Stack";
import { getUserName } from "../../i18n/labels";
import { TranslateButton } from "../common/TranslateControl";
import { ReportedReference } from "../references/ReportedReference";
import { EvidenceTranscript } from "./EvidenceTranscript";
import { EvidenceTranslation } from "./EvidenceTranslation";

interface Props {
  report: Schemas["ReportResponse"];
  targetName: string;
}

/** What a report copied, with one button that translates all of it. */
export function ReportEvidence({ report, targetName }: Props) {
  const { t } = useTranslation();
  const [isTranslated, setIsTranslated] = useState(false);
  const { jobPostText, profileText, reference, evidence } = report;
  const texts = [jobPostText, profileText, reference?.text, ...evidence.map(({ text }) => text)];
  const hasText = texts.some(Boolean);
  if (!hasText && evidence.length === 0) return null;

  function renderTranslation(text: string) {
    return isTranslated && <EvidenceTranslation reportId={report.id} text={text} />;
  }

  return (
    <>
      <Divider />
      <Row isWrapping style={{ justifyContent: "space-between" }}>
        <SectionHeading>{t("moderation.evidence")}</SectionHeading>
        {hasText && (
          <TranslateButton
            translation={{
              status: isTranslated ? "shown" : "hidden",
              onPress: () => setIsTranslated(!isTranslated),
            }}
          />
        )}
      </Row>
      {jobPostText !== null && (
        <Notice
          tone="neutral"
          icon="briefcase-outline"
          title={t("moderation.jobPost")}
          message={jobPostText}
        >
          {renderTranslation(jobPostText)}
        </Notice>
      )}
      {profileText !== null && (
        <Notice
          tone="neutral"
          icon="person-outline"
          title={t("moderation.profileText")}
          message={profileText}
        >
          {renderTranslation(profileText)}
        </Notice>
      )}
      {reference && (
        <ReportedReference {...reference}>{renderTranslation(reference.text)}</ReportedReference>
      )}
      {evidence.length > 0 && (
        <EvidenceTranscript
          messages={evidence}
          targetName={targetName}
          reporterName={getUserName(t, report.reporter)}
          renderTranslation={renderTranslation}
        />
      )}
    </>
  );
}
