import { useTranslation } from "react-i18next";

import { Icon } from "../../components/Icon";
import { SectionHeading } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { type DraftTerms, LABOUR_LAW, validateLabourTerms } from "../../domain/labourLaw";
import { spacing } from "../../theme/spacing";
import { formatLabourWarning } from "./offerLabels";

const LABOUR_RIGHTS = [
  { name: "dailyBreak", icon: "cafe-outline" },
  { name: "publicHolidays", icon: "calendar-outline" },
  { name: "annualLeave", icon: "sunny-outline" },
  { name: "sickLeave", icon: "medkit-outline" },
] as const;

/** The warnings of one `field`, or of all fields without it. */
export function LabourWarnings({ terms, field }: { terms: DraftTerms; field?: keyof DraftTerms }) {
  const { t } = useTranslation();
  const warnings = validateLabourTerms(terms).filter(
    (warning) => field === undefined || warning.field === field,
  );
  if (warnings.length === 0) return null;

  return (
    <Column aria-live="polite" gap="sm" style={field && { marginBottom: spacing.sm }}>
      {warnings.map(({ code }) => (
        <Notice key={code} icon="warning-outline" message={formatLabourWarning(t, code, terms)} />
      ))}
    </Column>
  );
}

export function LabourRights() {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeading>{t("offers.law.rightsTitle")}</SectionHeading>
      {LABOUR_RIGHTS.map(({ name, icon }) => (
        <Row key={name}>
          <Icon name={icon} size={18} color="textMuted" />
          <Text variant="caption">{t(`offers.law.${name}`, LABOUR_LAW)}</Text>
        </Row>
      ))}
      <Text variant="footnote" color="textFaint">
        {t("offers.law.disclaimer")}
      </Text>
    </Column>
  );
}
