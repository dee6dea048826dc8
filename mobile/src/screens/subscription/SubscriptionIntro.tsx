import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PortraitFan } from "../../components/PortraitFan";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { FreeViewsBadge } from "../discover/FreeViewsBadge";

interface Props {
  helperName?: string;
  isSubscriber: boolean;
  /** Whether a status card follows, which states why the family has or lacks access. */
  hasStatus: boolean;
  /** Leaves room for the status card, or fits a short window. */
  isCompact: boolean;
}

export function SubscriptionIntro({ helperName, isSubscriber, hasStatus, isCompact }: Props) {
  const { t } = useTranslation();
  const freeViewsLeft = useMe().family?.freeViewsLeft ?? 0;
  const offerTitle = helperName
    ? t("subscription.titleWithHelper", { name: helperName })
    : t("subscription.title");
  const offerReason =
    freeViewsLeft > 0 ? t("subscription.freeTierReason") : t("subscription.paywalledReason");

  return (
    <Column gap="xs" style={[styles.container, !isSubscriber && styles.expanded]}>
      <PortraitFan set="paywall" height={isCompact ? 104 : 150} />
      <Text role="heading" variant="h1" align="center" style={styles.title}>
        {isSubscriber ? t("subscription.subscriberTitle") : offerTitle}
      </Text>
      {!isSubscriber && !hasStatus && (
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

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xl, paddingHorizontal: spacing.sm },
  expanded: { flexGrow: 1, justifyContent: "center" },
  centered: { justifyContent: "center" },
  title: { marginTop: spacing.md },
});
