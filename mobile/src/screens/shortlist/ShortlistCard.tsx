import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Photo } from "../../components/Photo";
import { FACE_POSITION } from "../../components/PosterVideo";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatBaht } from "../../domain/numbers";
import { spacing, touchTargets } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { useTheme } from "../../theme/useTheme";
import { formatHelperSummary } from "../discover/helperSummary";

const CORNER_BUTTON_SIZE = 32;
const STAGE_BADGES = {
  liked: { tone: "neutral", icon: "heart" },
  talking: { tone: "blue", icon: "chatbubble" },
  interview: { tone: "purple", icon: "calendar" },
  offer: { tone: "primary", icon: "document-text" },
  hired: { tone: "success", icon: "checkmark-circle" },
} as const;

interface Props {
  helper: Schemas["ShortlistItem"];
  onEditNote: () => void;
  onOpen: () => void;
  onMessage: () => void;
  onRemove: () => void;
}

/** A compact screen has a lower poster, so that two rows of cards fit. */
function usePosterStyle() {
  const { colors } = useTheme();
  const aspectRatio = useIsCompact() ? 1.25 : 0.94;
  return [styles.poster, { aspectRatio, backgroundColor: colors.skeleton }];
}

export function ShortlistCard({ helper, onOpen, onEditNote, onMessage, onRemove }: Props) {
  const { t, i18n } = useTranslation();
  const { colors, tints } = useTheme();
  const isCompact = useIsCompact();
  const posterStyle = usePosterStyle();
  const name = helper.displayName;
  const stageBadge = STAGE_BADGES[helper.stage];
  const stageLabel = t(`shortlist.stages.${helper.stage}`);

  return (
    <Card testID="shortlist-card" style={styles.card}>
      <Touchable onPress={onOpen} style={styles.profile}>
        <View style={posterStyle}>
          <Photo
            hasRetry={false}
            uri={helper.posterUrl}
            contentPosition={FACE_POSITION}
            style={StyleSheet.absoluteFill}
          />
          {helper.isPaused && (
            <Badge tone="warning" icon="pause" label={t("helperProfile.paused")} />
          )}
          {!isCompact && <Badge {...stageBadge} label={stageLabel} />}
        </View>
        <Column style={styles.summary}>
          <Row gap="xs">
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            <Icon name="shield-checkmark" size={15} color="success" />
          </Row>
          <Text variant="footnote" color="textMuted" numberOfLines={isCompact ? 1 : undefined}>
            {formatHelperSummary(t, i18n.language, helper)}
          </Text>
        </Column>
      </Touchable>
      {helper.note !== "" && (
        <Touchable onPress={onEditNote} style={styles.note}>
          <Row gap="xs">
            <Icon name="lock-closed" size={14} color="textMuted" />
            <Text variant="footnote" numberOfLines={2}>
              {helper.note}
            </Text>
          </Row>
        </Touchable>
      )}
      <Row gap="xs" isWrapping style={styles.footer}>
        <Column>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.6}>
            {formatBaht(helper.salaryThb)}
          </Text>
          {/* A badge would cover the face on the lower poster. */}
          <Text
            variant="footnote"
            style={{ color: isCompact ? tints[stageBadge.tone].solid : colors.textMuted }}
          >
            {isCompact ? stageLabel : t("common.perMonth")}
          </Text>
        </Column>
        <IconButton
          variant="tonal"
          icon="chatbubble"
          label={t("shortlist.message", { name })}
          onPress={onMessage}
        />
      </Row>
      {helper.note === "" && (
        <View style={[styles.corner, { left: 0 }]}>
          <IconButton
            variant="media"
            icon="create-outline"
            size={CORNER_BUTTON_SIZE}
            label={t("shortlist.addNote")}
            onPress={onEditNote}
          />
        </View>
      )}
      <View style={[styles.corner, { right: 0 }]}>
        <IconButton
          variant="media"
          icon="close"
          size={CORNER_BUTTON_SIZE}
          label={t("shortlist.removeHelper", { name })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

export function ShortlistCardSkeleton() {
  const posterStyle = usePosterStyle();
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <View style={posterStyle} />
      <Column gap="md" style={styles.skeletonLines}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="85%" height={10} />
        <SkeletonBlock width="45%" height={24} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: "hidden" },
  profile: { flexGrow: 1 },
  poster: {
    gap: spacing.xs,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: spacing.xs,
  },
  summary: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  note: { minHeight: touchTargets.min, justifyContent: "center", paddingHorizontal: spacing.md },
  footer: {
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  // The padding holds the button's hit slop, which Android clips at the parent's edge.
  corner: { position: "absolute", top: 0, padding: (touchTargets.min - CORNER_BUTTON_SIZE) / 2 },
  skeleton: { flexBasis: 0 },
  skeletonLines: { padding: spacing.md },
});
