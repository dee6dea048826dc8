import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge, CountBadge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { FACE_POSITION } from "../../components/PosterVideo";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { formatHelperSummary } from "./helperSummary";
import { formatAvailability, formatCardLanguages } from "./profileLabels";
import { RecommendationReason } from "./RecommendationReason";

const POSTER_SIZE = { width: 76, height: 84 };

interface Props {
  recommendation: Schemas["Recommendation"];
  rank: number;
}

export function RecommendationCard({ recommendation: { helper, match }, rank }: Props) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const matchLabels = [
    match.isSameDistrict && t("topTen.sameDistrict"),
    match.isWithinBudget && t("topTen.withinBudget"),
    ...match.sharedLanguages.map((code) => t(`languages.${code}`)),
    helper.experienceYears > 0 && t("helperProfile.experience", { count: helper.experienceYears }),
  ].filter((label) => label !== false);

  function openProfile() {
    navigation.navigate("ProfileDetail", { helperId: helper.id, helperName: helper.displayName });
  }

  return (
    <Card testID="recommendation" onPress={openProfile} style={styles.card}>
      <Row gap="md">
        <View>
          <Image
            source={helper.posterUrl}
            contentPosition={FACE_POSITION}
            style={[styles.poster, { backgroundColor: colors.skeleton }]}
          />
          <CountBadge count={rank} style={[styles.rank, { borderColor: colors.surface }]} />
        </View>
        <Column isFlexible>
          <Text variant="h3">{helper.displayName}</Text>
          <Text variant="caption" color="textMuted">
            {formatHelperSummary(t, i18n.language, helper)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`liveIn.${helper.liveIn}`)} · {formatCardLanguages(t, helper.languages)}
          </Text>
          <Row gap="xs" isWrapping style={styles.salary}>
            <Text variant="bodyStrong">{formatBaht(helper.salaryThb)}</Text>
            <Text variant="footnote" color="textMuted">
              {t("common.perMonth")}
            </Text>
          </Row>
        </Column>
      </Row>
      <Row gap="xs" isWrapping>
        {matchLabels.map((label) => (
          <Badge key={label} tone="success" icon="checkmark" label={label} />
        ))}
        {helper.availableFrom !== null && (
          <Badge
            tone="neutral"
            icon="calendar-outline"
            label={formatAvailability(t, helper.availableFrom)}
          />
        )}
      </Row>
      <RecommendationReason helperId={helper.id} color="textMuted" />
    </Card>
  );
}

export function RecommendationCardSkeleton({ opacity }: { opacity: number }) {
  return (
    <Card style={[styles.card, { opacity }]}>
      <Row gap="md">
        <SkeletonBlock {...POSTER_SIZE} radius={radii.md} />
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock width="75%" height={12} />
          <SkeletonBlock width="50%" />
        </Column>
      </Row>
      <SkeletonBlock width="80%" height={24} radius={radii.md} />
      <SkeletonBlock width="65%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  poster: { ...POSTER_SIZE, borderRadius: radii.md },
  rank: { position: "absolute", top: -6, left: -6, minWidth: 26, minHeight: 26, borderWidth: 2 },
  salary: { alignItems: "baseline", marginTop: spacing.xs, rowGap: 0 },
});
