import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Chip } from "../../components/Chip";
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
import { KeyFacts } from "./KeyFacts";
import { useVideoPolicy } from "./useVideoPolicy";

// These values are fractions of the window's height.
export const POSTER_HEIGHT_FRACTION = 0.44;
const VIDEO_HEIGHT_FRACTION = 0.72;

interface Props {
  helper: Schemas["HelperDetail"];
  /** The children render below the name. */
  children?: ReactNode;
  isVideoSuspended?: boolean;
  /** Reports how much of the video is still in view, in dp. */
  onVideoScroll?: (visibleHeight: number) => void;
}

/** A helper's profile as families see it. It scrolls, and its video reaches the screen's edges. */
export function HelperProfileBody({ helper, children, isVideoSuspended, onVideoScroll }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getVideoUrl } = useVideoPolicy();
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
        </Column>
        <KeyFacts helper={helper} />
        {helper.checks && <HelperChecksCard checks={helper.checks} />}
        <ChipSection title={t("helperProfile.skills")}>
          {helper.skills.map((skill) => (
            <Chip key={skill} label={t(`skills.${skill}`)} {...SKILL_ICONS[skill]} />
          ))}
        </ChipSection>
        <ChipSection title={t("helperProfile.languages")}>
          {helper.languages.map((language) => (
            <Chip key={language} label={t(`languages.${language}`)} />
          ))}
        </ChipSection>
        <RecentReferences userId={helper.id} role="helper" name={helper.displayName} />
      </Column>
    </ScrollView>
  );
}

function ChipSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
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
