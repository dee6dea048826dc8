import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Chip } from "../../components/Chip";
import { Icon } from "../../components/Icon";
import { SectionHeading } from "../../components/List";
import { SKILL_ICONS } from "../../components/skills";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { VideoPlayer } from "../../components/VideoPlayer";
import { getBangkokToday } from "../../domain/dates";
import { formatShortDate } from "../../i18n/dates";
import { contentColumn, radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { RecentReferences } from "../references/RecentReferences";
import { HelperChecksCard } from "./HelperChecksCard";
import { HelperName } from "./HelperName";
import { formatWorkSummary } from "./helperSummary";
import { KeyFacts } from "./KeyFacts";
import { formatDistricts, formatLanguageLevel, listHouseholdLabels } from "./profileLabels";
import { ProfileText } from "./ProfileText";
import { useVideoPolicy } from "./useVideoPolicy";
import { WorkHistory } from "./WorkHistory";

// These values are fractions of the window's height.
export const POSTER_HEIGHT_FRACTION = 0.44;
const VIDEO_HEIGHT_FRACTION = 0.72;

interface Props {
  helper: Schemas["HelperDetail"];
  /** The children render below the key facts. */
  children?: ReactNode;
  isVideoSuspended?: boolean;
  /** Reports how much of the video is still in view, in dp. */
  onVideoScroll?: (visibleHeight: number) => void;
}

/** A helper's profile as families see it. It scrolls, and its video reaches the screen's edges. */
export function HelperProfileBody({ helper, children, isVideoSuspended, onVideoScroll }: Props) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { getVideoUrl } = useVideoPolicy();
  const { extras } = helper;
  const [hasPlayed, setHasPlayed] = useState(false);
  const videoHeight =
    useWindowDimensions().height * (hasPlayed ? VIDEO_HEIGHT_FRACTION : POSTER_HEIGHT_FRACTION);

  return (
    <ScrollView
      contentContainerStyle={contentColumn}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => onVideoScroll?.(videoHeight - nativeEvent.contentOffset.y)}
    >
      <VideoPlayer
        videoUrl={getVideoUrl(helper)}
        posterUrl={helper.posterUrl}
        durationSeconds={helper.videoSeconds}
        contentFit="cover"
        isSuspended={isVideoSuspended}
        bottomInset={radii.xl}
        onPlay={() => setHasPlayed(true)}
        style={{ height: videoHeight }}
      />
      <Column gap="lg" style={[styles.content, { backgroundColor: colors.background }]}>
        <Column gap="xs">
          <Row isWrapping style={styles.spaceBetween}>
            <HelperName helper={helper} />
            {helper.checks && (
              <Badge tone="success" icon="shield-checkmark" label={t("common.verified")} />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {formatWorkSummary(t, i18n.language, helper)}
          </Text>
        </Column>
        <KeyFacts helper={helper} />
        <Row isWrapping style={styles.spaceBetween}>
          <Text variant="caption" color="textMuted">
            {helper.lastActiveOn === getBangkokToday()
              ? t("helperProfile.activeToday")
              : t("helperProfile.lastActive", { date: formatShortDate(t, helper.lastActiveOn) })}
          </Text>
          {helper.isPaused && (
            <Badge tone="warning" icon="pause" label={t("helperProfile.paused")} />
          )}
          {children}
        </Row>
        {extras.bio !== "" && (
          <ProfileText
            helperId={helper.id}
            source="helper_bio"
            id={helper.id}
            text={extras.bio}
            translations={extras.bioTranslations}
          />
        )}
        <ChipSection title={t("helperProfile.skills")}>
          {helper.skills.map((skill) => (
            <Chip key={skill} label={t(`skills.${skill}`)} {...SKILL_ICONS[skill]} />
          ))}
          {listHouseholdLabels(t, extras).map((label) => (
            <Chip key={label} label={label} />
          ))}
        </ChipSection>
        <ChipSection title={t("helperProfile.languages")}>
          {helper.languages.map((language) => (
            <Chip key={language} label={formatLanguageLevel(t, language, extras)} />
          ))}
        </ChipSection>
        {extras.travelDistricts.length > 0 && (
          <Row>
            <Icon name="bus-outline" size={18} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {t("helperProfile.travelsTo", {
                districts: formatDistricts(extras.travelDistricts, i18n.language),
              })}
            </Text>
          </Row>
        )}
        <WorkHistory helper={helper} />
        {helper.checks && <HelperChecksCard checks={helper.checks} />}
        <RecentReferences userId={helper.id} role="helper" name={helper.displayName} />
      </Column>
    </ScrollView>
  );
}

function ChipSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionHeading>{title}</SectionHeading>
      <Row isWrapping>{children}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    marginTop: -radii.xl,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  spaceBetween: { justifyContent: "space-between" },
});
