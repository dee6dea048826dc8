import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { JobPost } from "../../api/types";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ROLE_TYPE_ICONS } from "../../components/roleTypes";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getBangkokToday } from "../../domain/dates";
import { formatSalaryRange } from "../../domain/jobPosts";
import { formatShortDate } from "../../i18n/dates";
import { formatJobHeadline } from "../../i18n/jobPosts";
import { useMe } from "../../store/hooks";
import { categoryIcons, categoryTones } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";
import type { TextVariant } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import { useAutoTranslation } from "../common/useAutoTranslation";
import { formatWeekdays, formatWorkHours } from "../offers/offerLabels";

const TILE_SIZE = 40;

/** "Mon to Fri 8:30–17:30", or undefined for a post from release 1.0.0. */
export function formatWorkingTimes(t: TFunction, post: JobPost): string | undefined {
  const hours = formatWorkHours(post);
  return hours && `${formatWeekdays(t, post.weekdays)} ${hours}`;
}

export function formatStartDate(t: TFunction, { startDate }: JobPost): string {
  return startDate <= getBangkokToday()
    ? t("jobs.startsNow")
    : t("jobs.startsOn", { date: formatShortDate(t, startDate) });
}

export function JobPostTile({ post: { roleType, tasks } }: { post: JobPost }) {
  if (roleType) return <IconTile {...ROLE_TYPE_ICONS[roleType]} size={TILE_SIZE} />;
  const [category = "other"] = tasks;
  return (
    <IconTile icon={categoryIcons[category]} tone={categoryTones[category]} size={TILE_SIZE} />
  );
}

export function SalaryRange({ post, variant = "h3" }: { post: JobPost; variant?: TextVariant }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.wrappingRow, styles.salary]}>
      <Text variant={variant}>{formatSalaryRange(post)}</Text>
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
  const owner = { id: post.id, isOwnText: useMe().id === post.familyId };
  const title = useAutoTranslation({ ...owner, source: "job_post_title", text: post.title });
  const schedule = useAutoTranslation({
    ...owner,
    source: "job_post_schedule",
    text: post.schedule,
  });
  const facts = [
    formatWorkingTimes(t, post),
    formatStartDate(t, post),
    post.childAges.length > 1 && t("jobs.ages", { ages: post.childAges.join(", ") }),
    ...post.pets.map((pet) => t(`jobs.pets.${pet}`)),
  ];
  return (
    <Column gap="xs">
      <Row gap="md">
        <JobPostTile post={post} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatJobHeadline(t, { ...post, title: title.text })}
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
      {post.schedule !== "" && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {schedule.text}
        </Text>
      )}
      <Row gap="xs" isWrapping>
        {facts.map((fact) => fact && <Fact key={fact} text={fact} />)}
      </Row>
    </Column>
  );
}

function Fact({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.fact, { backgroundColor: colors.surfaceAlt }]}>
      <Text variant="footnote">{text}</Text>
    </View>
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
          <SkeletonBlock width="80%" height={20} radius={radii.pill} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  salary: { alignItems: "baseline" },
  subtitle: { alignItems: "center", justifyContent: "space-between" },
  fact: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.md,
  },
});
