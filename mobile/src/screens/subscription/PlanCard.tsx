import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BillingStatus } from "../../adapters/billing";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { SkeletonBlock } from "../../components/Skeleton";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/spacing";
import type { QueryResult } from "../common/QueryView";

interface Props {
  billingQuery: QueryResult<BillingStatus>;
  isSubscriber: boolean;
}

export function PlanCard({ billingQuery: { currentData, error, refetch }, isSubscriber }: Props) {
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
    <Card isHighlighted={!isSubscriber} style={styles.card}>
      {plan === undefined && <SkeletonBlock width="45%" height={38} />}
      {plan === null && !isSubscriber && (
        <Text variant="bodyStrong">{t("subscription.noVendor")}</Text>
      )}
      {plan && (
        <Row isWrapping style={styles.priceRow}>
          <Row isWrapping gap="xs" style={styles.price}>
            <Text variant="display">{plan.priceText}</Text>
            <Text color="textMuted">{t(`subscription.periods.${plan.period}`)}</Text>
          </Row>
          {!isSubscriber && <Badge tone="success" label={t("subscription.cancelAnyTime")} />}
        </Row>
      )}
      <Text variant="caption" color="textMuted">
        <Text variant="captionStrong">{t("subscription.platformOnly")}</Text>{" "}
        {t("subscription.wagesAreSeparate")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  priceRow: { justifyContent: "space-between" },
  price: { alignItems: "baseline", flexShrink: 1 },
});
