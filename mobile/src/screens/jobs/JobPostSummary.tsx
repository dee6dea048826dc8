import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { JobPost } from "../../api/types";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getBangkokToday } from "../../domain/dates";
import { formatSalaryRange } from "../../domain/jobPosts";
import { formatShortDate } from "../../i18n/dates";
import { categoryIcons, categoryTones } from "../../theme/colors";
import { radii, spacing, touchTargets } from "../../theme/spacing";

const TILE_SIZE = 48;

export function formatStartDate(t: TFunction, { startDate }: JobPost): string {
  return startDate <= getBangkokToday()
    ? t("jobs.startsNow")
    : t("jobs.startsOn", { date: formatShortDate(t, startDate) });
}

export function JobPostTile({ post: { tasks } }: { post: JobPost }) {
  const [category = "other"] = tasks;
  return (
    <IconTile icon={categoryIcons[category]} tone={categoryTones[category]} size={TILE_SIZE} />
  );
}

export function SalaryRange({ post }: { post: JobPost }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.wrappingRow, styles.salary]}>
      <Text variant="h2">{formatSalaryRange(post)}</Text>
      <Text variant="caption" color="textMuted">
        {t("common.perMonth")}
      </Text>
    </View>
  );
}

/** The content of a post's card, for the family that owns it and for helpers. */
export function JobPostSummary({
  post,
  subtitle,
  badge,
}: {
  post: JobPost;
  subtitle: string;
  badge: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="md">
        <JobPostTile post={post} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={3}>
            {post.title}
          </Text>
          <View style={[styles.wrappingRow, styles.subtitle]}>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
            {badge}
          </View>
        </Column>
      </Row>
      <SalaryRange post={post} />
      <Column gap="xs">
        <Fact
          icon="checkmark-circle-outline"
          text={post.tasks.map((task) => t(`categories.${task}`)).join(" · ")}
        />
        <Fact icon="time-outline" text={post.schedule} />
        <View style={[styles.wrappingRow, styles.shortFacts]}>
          <Fact icon="home-outline" text={t(`liveIn.${post.liveIn}`)} />
          <Fact icon="calendar-outline" text={formatStartDate(t, post)} />
        </View>
      </Column>
    </Column>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row style={styles.fact}>
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

export function JobPostListSkeleton() {
  return (
    <Skeleton>
      {[1, 0.75, 0.5].map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap="md">
            <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} radius={radii.md} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="45%" height={12} />
            </Column>
          </Row>
          <SkeletonBlock width="55%" height={24} />
          <SkeletonBlock width="80%" height={12} />
          <SkeletonBlock width="65%" height={12} />
          <SkeletonBlock height={touchTargets.regular} radius={radii.md} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  salary: { alignItems: "baseline" },
  subtitle: { alignItems: "center", justifyContent: "space-between" },
  shortFacts: { columnGap: spacing.lg, rowGap: spacing.xs },
  fact: { maxWidth: "100%" },
});
