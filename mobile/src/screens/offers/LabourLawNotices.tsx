import { useTranslation } from "react-i18next";

import { useLabourLaw } from "../../api/labourLaw";
import type { Schemas } from "../../api/types";
import { Icon } from "../../components/Icon";
import { SectionHeading } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { TermsAssessment } from "../../domain/offers";
import { spacing } from "../../theme/spacing";
import { formatLabourWarning } from "./offerLabels";

const LABOUR_RIGHTS = [
  { name: "dailyBreak", icon: "cafe-outline" },
  { name: "publicHolidays", icon: "calendar-outline" },
  { name: "annualLeave", icon: "sunny-outline" },
  { name: "sickLeave", icon: "medkit-outline" },
] as const;

interface WarningsProps {
  assessment: TermsAssessment | undefined;
  /** Shows only these warnings, under the field that causes them. */
  codes?: Schemas["LabourWarning"]["code"][];
}

export function LabourWarnings({ assessment, codes }: WarningsProps) {
  const { t } = useTranslation();
  const warnings = assessment?.warnings.filter(({ code }) => codes?.includes(code) ?? true) ?? [];
  if (!assessment || warnings.length === 0) return null;

  return (
    <Column aria-live="polite" gap="sm" style={codes && { marginBottom: spacing.sm }}>
      {warnings.map((warning) => (
        <Notice
          key={warning.code}
          icon="warning-outline"
          message={formatLabourWarning(t, warning, assessment)}
        />
      ))}
    </Column>
  );
}

export function LabourRights() {
  const { t } = useTranslation();
  const law = useLabourLaw();
  return (
    <Column gap="sm">
      <SectionHeading>{t("offers.law.rightsTitle")}</SectionHeading>
      {law &&
        LABOUR_RIGHTS.map(({ name, icon }) => (
          <Row key={name}>
            <Icon name={icon} size={18} color="textMuted" />
            <Text variant="caption">{t(`offers.law.${name}`, { ...law })}</Text>
          </Row>
        ))}
      <Text variant="footnote" color="textFaint">
        {t("offers.law.disclaimer")}
      </Text>
    </Column>
  );
}
