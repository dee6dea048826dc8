import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { countFilters } from "../../domain/feedFilters";
import { feedSettingsChanged } from "../../store/feedSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { lightPalette, mediaColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

const DISCOVER_HEADER_HEIGHT = 64;
const VIEWS = ["forYou", "topTen"] as const;

export type DiscoverView = (typeof VIEWS)[number];

interface Props {
  view: DiscoverView;
  isOverVideo: boolean;
  onViewChange: (view: DiscoverView) => void;
  onOpenFilters: () => void;
}

export function DiscoverHeader({ view, isOverVideo, onViewChange, onOpenFilters }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { filters, isMuted } = useAppSelector((state) => state.feed.settings);
  const trackColor = isOverVideo ? mediaColors.control : colors.surfaceAlt;
  const labelColor = isOverVideo ? mediaColors.text : colors.textMuted;

  return (
    <Row style={styles.header}>
      <Row role="radiogroup" style={[styles.track, { backgroundColor: trackColor }]}>
        {VIEWS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === view}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onViewChange(option)}
            style={[styles.segment, option === view && styles.selectedSegment]}
          >
            <Text
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={{ color: option === view ? lightPalette.text : labelColor }}
            >
              {t(`feed.${option}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row>
        {isOverVideo ? (
          <IconButton
            variant="media"
            icon={isMuted ? "volume-mute-outline" : "volume-high-outline"}
            label={t(isMuted ? "video.unmute" : "video.mute")}
            onPress={() => dispatch(feedSettingsChanged({ isMuted: !isMuted }))}
          />
        ) : (
          <IconButton
            icon="briefcase-outline"
            label={t("jobs.myPosts")}
            onPress={() => navigation.navigate("JobPosts")}
          />
        )}
        <IconButton
          variant={isOverVideo ? "media" : "neutral"}
          icon="options-outline"
          label={t("common.filters")}
          badgeCount={countFilters(filters)}
          onPress={onOpenFilters}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    height: DISCOVER_HEADER_HEIGHT,
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  track: { flexShrink: 1, gap: 0, padding: spacing.xs, borderRadius: radii.pill },
  segment: {
    flexShrink: 1,
    minHeight: 36,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: lightPalette.surface },
});
