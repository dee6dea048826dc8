import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Icon, type IconName } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getDistrictName } from "../../domain/districts";
import { formatBaht } from "../../domain/numbers";
import { useMe } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";
import { AppearanceContext } from "../../theme/useTheme";
import { FEED_ACTIONS_HEIGHT } from "./FeedActions";
import { FreeViewsBadge } from "./FreeViewsBadge";
import { HelperName } from "./HelperName";
import { CaptionScrim } from "./MediaScrim";
import { formatAvailability, formatCardLanguages } from "./profileLabels";
import { RecommendationReason } from "./RecommendationReason";

// The caption shares the screen with the video, and Profile Detail repeats it at any text size.
const MAX_FONT_SCALE = 1.4;

/** The facts over the bottom of a card's video. */
export function FeedCaption({ item: { helper, isRecommended } }: { item: Schemas["FeedItem"] }) {
  const { t, i18n } = useTranslation();
  const isPaywalled = useMe().family?.entitlement === "paywalled";
  return (
    <View style={styles.container}>
      <CaptionScrim />
      <Column style={styles.caption}>
        {isRecommended && !isPaywalled && (
          <Row>
            <View style={styles.badge}>
              <AppearanceContext value="light">
                <Badge icon="sparkles" label={t("feed.recommended")} />
              </AppearanceContext>
            </View>
            <RecommendationReason helperId={helper.id} variant="caption" />
          </Row>
        )}
        <HelperName helper={helper}>
          <View role="img" aria-label={t("common.verified")}>
            <Icon name="shield-checkmark" size={24} color="success" />
          </View>
        </HelperName>
        <Row isWrapping style={styles.facts}>
          <Fact icon="happy-outline" label={t(`roleTypes.${helper.roleType}`)} />
          <Fact
            icon="ribbon-outline"
            label={t("helperProfile.experience", { count: helper.experienceYears })}
          />
          <Fact icon="location-outline" label={getDistrictName(helper.district, i18n.language)} />
          <Fact icon="home-outline" label={t(`liveIn.${helper.liveIn}`)} />
          <Fact icon="language-outline" label={formatCardLanguages(t, helper.languages)} />
          {helper.availableFrom !== null && (
            <Fact icon="calendar-outline" label={formatAvailability(t, helper.availableFrom)} />
          )}
        </Row>
        <Row isWrapping style={styles.footer}>
          <Row gap="xs" style={styles.salary}>
            <Text variant="h2" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatBaht(helper.salaryThb)}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t("common.perMonth")}
            </Text>
          </Row>
          <FreeViewsBadge />
        </Row>
      </Column>
    </View>
  );
}

function Fact({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={15} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", bottom: 0, width: "100%" },
  caption: {
    ...contentColumn,
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: FEED_ACTIONS_HEIGHT,
  },
  badge: { maxWidth: "60%" },
  facts: { columnGap: spacing.md, rowGap: 0 },
  fact: { maxWidth: "100%" },
  footer: { justifyContent: "space-between", rowGap: spacing.xs },
  salary: { alignItems: "baseline" },
});
