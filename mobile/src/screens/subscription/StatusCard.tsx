import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { SubscriptionSummary } from "../../domain/subscriptions";
import { formatDate } from "../../i18n/dates";
import { radii } from "../../theme/spacing";

const STATE_TILES = {
  active: { icon: "checkmark", tone: "success" },
  granted: { icon: "gift", tone: "success" },
  cancelled: { icon: "calendar", tone: "warning" },
  pastDue: { icon: "time", tone: "warning" },
  unpaid: { icon: "card", tone: "danger" },
  ended: { icon: "hourglass", tone: "neutral" },
} as const;

export function StatusCard({ summary: { state, date } }: { summary: SubscriptionSummary }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile {...STATE_TILES[state]} size={44} isRound />
        <Column isFlexible>
          <Text variant="h3">{t(`subscription.states.${state}.title`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`subscription.states.${state}.detail`, { date: formatDate(t, date) })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function StatusCardSkeleton() {
  const { t } = useTranslation();
  return (
    <Card>
      <Row role="progressbar" aria-label={t("common.loading")} gap="md">
        <SkeletonBlock width={44} height={44} radius={radii.pill} />
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="35%" />
          <SkeletonBlock width="70%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}
