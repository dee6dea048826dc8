import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { CountBadge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { Photo } from "../../components/Photo";
import { FACE_POSITION } from "../../components/PosterVideo";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatBaht } from "../../domain/numbers";
import { radii, spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { useTheme } from "../../theme/useTheme";
import { formatWorkSummary } from "./helperSummary";
import { formatAvailability, formatCardLanguages } from "./profileLabels";
import { RecommendationReason } from "./RecommendationReason";

const POSTER_SIZE = { width: 72, height: 88 };

interface Props {
  recommendation: Schemas["Recommendation"];
  rank: number;
}

export function RecommendationRow({ recommendation: { helper, match }, rank }: Props) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const lineCount = isCompact ? 1 : undefined;
  const work = formatWorkSummary(t, i18n.language, helper);
  const details = [
    formatCardLanguages(t, helper.languages),
    helper.availableFrom !== null && formatAvailability(t, helper.availableFrom),
  ].filter(Boolean);
  const factLines = isCompact ? [[work, ...details]] : [[work], details];
  const matchLabels = [
    match.isSameDistrict && t("topTen.sameDistrict"),
    match.isWithinBudget && t("topTen.withinBudget"),
    ...match.sharedLanguages.map((code) => t(`languages.${code}`)),
    helper.experienceYears > 0 && t("common.years", { count: helper.experienceYears }),
  ].filter(Boolean);

  function openProfile() {
    navigation.navigate("ProfileDetail", { helperId: helper.id, helperName: helper.displayName });
  }

  return (
    <Touchable testID="recommendation" onPress={openProfile}>
      <Row gap="md" style={{ paddingVertical: isCompact ? spacing.xs : spacing.lg }}>
        <View>
          <Photo
            hasRetry={false}
            uri={helper.posterUrl}
            contentPosition={FACE_POSITION}
            style={styles.poster}
          />
          <CountBadge count={rank} style={[styles.rank, { borderColor: colors.background }]} />
        </View>
        <Column isFlexible gap={isCompact ? undefined : "xs"}>
          <Row isWrapping style={styles.heading}>
            <Text variant="bodyStrong">{`${helper.displayName}, ${helper.age}`}</Text>
            <Text variant="bodyStrong">{formatBaht(helper.salaryThb)}</Text>
          </Row>
          {factLines.map((facts, index) => (
            <Text key={index} variant="footnote" color="textMuted" numberOfLines={lineCount}>
              {facts.join(" · ")}
            </Text>
          ))}
          {matchLabels.length > 0 && (
            <Row gap="xs">
              <Icon name="checkmark-circle" size={14} color="success" />
              <Text variant="footnote" color="success" numberOfLines={lineCount}>
                {matchLabels.join(" · ")}
              </Text>
            </Row>
          )}
          <RecommendationReason helperId={helper.id} variant="footnote" lineCount={lineCount} />
        </Column>
      </Row>
    </Touchable>
  );
}

export function RecommendationRowSkeleton({ opacity }: { opacity: number }) {
  return (
    <Row gap="md" style={{ opacity }}>
      <SkeletonBlock {...POSTER_SIZE} radius={radii.md} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="40%" height={18} />
        <SkeletonBlock width="85%" height={12} />
        <SkeletonBlock width="60%" height={12} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  poster: { ...POSTER_SIZE, borderRadius: radii.md },
  rank: { position: "absolute", top: -6, left: -6, minWidth: 26, minHeight: 26, borderWidth: 2 },
  heading: { justifyContent: "space-between", rowGap: 0 },
});
