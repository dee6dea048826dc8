import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BillingStatus } from "../../adapters/billing";
import { Badge } from "../../components/Badge";
import { Notice } from "../../components/Notice";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { QueryResult } from "../common/QueryView";

interface Props {
  billingQuery: QueryResult<BillingStatus>;
  isSubscriber: boolean;
}

/** The price, and what it pays for. */
export function PlanSummary({
  billingQuery: { currentData, error, refetch },
  isSubscriber,
}: Props) {
  const { t } = useTranslation();
  const plan = currentData?.plan;

  if (!currentData && error) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={t("errors.billing_unavailable")}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    );
  }
  return (
    <Column>
      {plan === undefined && <SkeletonBlock width="45%" height={30} />}
      {plan === null && !isSubscriber && (
        <Text variant="captionStrong">{t("subscription.noVendor")}</Text>
      )}
      {plan && (
        <Row isWrapping style={styles.priceRow}>
          <Row isWrapping gap="xs" style={styles.price}>
            <Text variant="amount">{plan.priceText}</Text>
            <Text color="textMuted">{t(`subscription.periods.${plan.period}`)}</Text>
          </Row>
          {!isSubscriber && <Badge tone="success" label={t("subscription.cancelAnyTime")} />}
        </Row>
      )}
      <Text variant="caption" color="textMuted">
        {t("subscription.platformOnly")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  priceRow: { justifyContent: "space-between" },
  price: { alignItems: "baseline", flexShrink: 1 },
});
