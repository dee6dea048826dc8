import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatDateTime } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { TranslateControl } from "../common/TranslateControl";
import { REASON_ICONS } from "../safety/reasonIcons";
import { ReportEvidence } from "./ReportEvidence";

const DECISION_TONES = { dismiss: "neutral", warn: "warning", suspend: "danger" } as const;

interface Props {
  report: Schemas["ReportResponse"];
  targetName: string;
}

export function ReportCard({ report, targetName }: Props) {
  const { t } = useTranslation();
  const { reason, decision, details } = report;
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
      <ReportEvidence report={report} targetName={targetName} />
    </Card>
  );
}
