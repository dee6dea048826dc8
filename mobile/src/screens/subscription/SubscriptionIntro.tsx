import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FlexiblePortraitFan } from "../../components/PortraitFan";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { FreeViewsBadge } from "../discover/FreeViewsBadge";

const MAX_ARTWORK_HEIGHT = 156;

interface Props {
  helperName?: string;
  isSubscriber: boolean;
  /** Whether a status card follows, which states why the family has or lacks access. */
  hasStatus: boolean;
}

export function SubscriptionIntro({ helperName, isSubscriber, hasStatus }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const freeViewsLeft = useMe().family?.freeViewsLeft ?? 0;
  const offerTitle = helperName
    ? t("subscription.titleWithHelper", { name: helperName })
    : t("subscription.title");
  const offerReason =
    freeViewsLeft > 0 ? t("subscription.freeTierReason") : t("subscription.paywalledReason");

  return (
    <Column gap="xs" style={styles.container}>
      <FlexiblePortraitFan set="paywall" maxHeight={MAX_ARTWORK_HEIGHT} />
      <Text
        role="heading"
        variant={isCompact ? "h3" : "h1"}
        maxFontSizeMultiplier={1.5}
        align="center"
        style={styles.title}
      >
        {isSubscriber ? t("subscription.subscriberTitle") : offerTitle}
      </Text>
      {!isSubscriber && !hasStatus && (
        <Text variant={isCompact ? "caption" : "body"} color="textMuted" align="center">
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
  container: { flexGrow: 1, justifyContent: "center", paddingTop: spacing.md },
  centered: { justifyContent: "center" },
  title: { marginTop: spacing.sm },
});
