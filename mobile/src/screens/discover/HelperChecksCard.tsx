import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getPermitStatus } from "../../domain/workPermits";
import { formatDate } from "../../i18n/dates";
import { spacing } from "../../theme/spacing";

/** One row that unfolds to each check and its date. An expired permit shows while it is folded. */
export function HelperChecksCard({ checks }: { checks: Schemas["HelperChecks"] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { reviewedAt, backgroundCheckedOn, workPermitExpiresOn } = checks;
  const rows: CheckRowProps[] = [
    { label: t("helperProfile.checkIdentity"), date: reviewedAt },
    { label: t("helperProfile.checkAge"), date: reviewedAt },
    { label: t("helperProfile.checkVideo"), date: reviewedAt },
  ];
  if (checks.isNameMatched) rows.unshift({ label: t("helperProfile.checkName"), date: reviewedAt });
  if (backgroundCheckedOn !== null) {
    rows.push({ label: t("helperProfile.checkBackground"), date: backgroundCheckedOn });
  }
  if (workPermitExpiresOn !== null) {
    const isWarning = getPermitStatus(workPermitExpiresOn) === "expired";
    const label = t(isWarning ? "helperProfile.permitExpired" : "helperProfile.permitValid");
    rows.push({ label, date: workPermitExpiresOn, isWarning });
  }
  const passedCount = rows.filter(({ isWarning }) => !isWarning).length;

  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={spacing.lg}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row gap="md">
          <Icon name="shield-checkmark" size={26} color="success" />
          <Column isFlexible>
            <Text variant="bodyStrong">
              {t(backgroundCheckedOn ? "helperProfile.checksPassed" : "helperProfile.checksTitle")}
            </Text>
            <Text variant="caption" color="textMuted">
              {t("helperProfile.checksSummary", {
                total: passedCount,
                date: formatDate(t, reviewedAt),
              })}
            </Text>
          </Column>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textMuted" />
        </Row>
      </Touchable>
      {rows
        .filter(({ isWarning }) => isExpanded || isWarning)
        .map((row) => (
          <CheckRow key={row.label} {...row} />
        ))}
    </Card>
  );
}

interface CheckRowProps {
  label: string;
  date: string;
  isWarning?: boolean;
}

function CheckRow({ label, date, isWarning }: CheckRowProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Icon
        name={isWarning ? "alert-circle" : "checkmark-circle"}
        size={20}
        color={isWarning ? "warning" : "success"}
      />
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Text variant="caption" color="textMuted" align="right" style={styles.date}>
        {formatDate(t, date)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  date: { flexShrink: 0, maxWidth: "40%" },
});
