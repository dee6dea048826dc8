import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconTile } from "../../components/IconTile";
import { PortraitFan } from "../../components/PortraitFan";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { FreeViewsBadge } from "../discover/FreeViewsBadge";

const BENEFITS = [
  { name: "profiles", icon: "play-circle" },
  { name: "chat", icon: "language" },
  { name: "posts", icon: "document-text" },
  { name: "tasks", icon: "checkmark-circle" },
] as const;

interface HeroProps {
  helperName?: string;
  isSubscriber: boolean;
  /** Leaves room for the status card, or fits a short window. */
  isCompact: boolean;
}

export function SubscriptionHero({ helperName, isSubscriber, isCompact }: HeroProps) {
  const { t } = useTranslation();
  const freeViewsLeft = useMe().family?.freeViewsLeft ?? 0;
  const offerTitle = helperName
    ? t("subscription.titleWithHelper", { name: helperName })
    : t("subscription.title");
  const offerReason =
    freeViewsLeft > 0 ? t("subscription.freeTierReason") : t("subscription.paywalledReason");

  return (
    <Column gap="xs" style={[styles.hero, !isSubscriber && styles.growing]}>
      <PortraitFan set="paywall" height={isCompact ? 104 : 150} />
      <Text role="heading" variant="h1" align="center" style={styles.title}>
        {isSubscriber ? t("subscription.subscriberTitle") : offerTitle}
      </Text>
      {!isSubscriber && (
        <Text color="textMuted" align="center">
          {offerReason}
        </Text>
      )}
      {freeViewsLeft > 0 && (
        <Row style={styles.centered}>
          <FreeViewsBadge />
        </Row>
      )}
    </Column>
  );
}

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.benefits}>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} />
          <Column isFlexible>
            <Text variant="bodyStrong">{t(`subscription.benefits.${name}.title`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`subscription.benefits.${name}.detail`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xl, paddingHorizontal: spacing.sm },
  growing: { flexGrow: 1, justifyContent: "center" },
  centered: { justifyContent: "center" },
  title: { marginTop: spacing.md },
  benefits: { paddingHorizontal: spacing.sm },
});
