import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getPermitStatus } from "../../domain/workPermits";
import { formatDate } from "../../i18n/dates";

export function HelperChecksCard({ checks }: { checks: Schemas["HelperChecks"] }) {
  const { t } = useTranslation();
  const { reviewedAt, backgroundCheckedOn, workPermitExpiresOn } = checks;
  const isPermitExpired =
    workPermitExpiresOn !== null && getPermitStatus(workPermitExpiresOn) === "expired";
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t("helperProfile.checksTitle")}
      </Text>
      <CheckRow label={t("helperProfile.checkIdentity")} date={reviewedAt} />
      <CheckRow label={t("helperProfile.checkAge")} date={reviewedAt} />
      <CheckRow label={t("helperProfile.checkVideo")} date={reviewedAt} />
      {backgroundCheckedOn !== null && (
        <CheckRow label={t("helperProfile.checkBackground")} date={backgroundCheckedOn} />
      )}
      {workPermitExpiresOn !== null && (
        <CheckRow
          label={t(isPermitExpired ? "helperProfile.permitExpired" : "helperProfile.permitValid")}
          date={workPermitExpiresOn}
          isWarning={isPermitExpired}
        />
      )}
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
