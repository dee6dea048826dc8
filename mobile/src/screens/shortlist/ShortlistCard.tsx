import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { FACE_POSITION } from "../../components/PosterVideo";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatBaht } from "../../domain/numbers";
import { spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { formatHelperSummary } from "../discover/helperSummary";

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

export function ShortlistCard({ helper, onOpen, onEditNote, onMessage, onRemove }: Props) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const name = helper.displayName;

  return (
    <Card testID="shortlist-card" style={styles.card}>
      <Touchable onPress={onOpen} style={styles.profile}>
        <View style={[styles.poster, { backgroundColor: colors.skeleton }]}>
          <Image
            source={helper.posterUrl}
            recyclingKey={helper.id}
            contentPosition={FACE_POSITION}
            style={StyleSheet.absoluteFill}
          />
          {helper.isPaused && (
            <Badge tone="warning" icon="pause" label={t("helperProfile.paused")} />
          )}
          <Badge {...STAGE_BADGES[helper.stage]} label={t(`shortlist.stages.${helper.stage}`)} />
        </View>
        <Column style={styles.summary}>
          <Row gap="xs">
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            <Icon name="shield-checkmark" size={15} color="success" />
          </Row>
          <Text variant="footnote" color="textMuted">
            {formatHelperSummary(t, i18n.language, helper)}
          </Text>
        </Column>
      </Touchable>
      <Touchable onPress={onEditNote} style={styles.note}>
        <Row gap="xs">
          <Icon
            name={helper.note ? "lock-closed" : "create-outline"}
            size={14}
            color={helper.note ? "textMuted" : "primary"}
          />
          <Text variant="footnote" color={helper.note ? "text" : "primary"} numberOfLines={2}>
            {helper.note || t("shortlist.addNote")}
          </Text>
        </Row>
      </Touchable>
      <Row gap="xs" isWrapping style={styles.footer}>
        <Column>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.6}>
            {formatBaht(helper.salaryThb)}
          </Text>
          <Text variant="footnote" color="textMuted">
            {t("common.perMonth")}
          </Text>
        </Column>
        <IconButton
          variant="tonal"
          icon="chatbubble"
          label={t("shortlist.message", { name })}
          onPress={onMessage}
        />
      </Row>
      <View style={styles.remove}>
        <IconButton
          variant="media"
          icon="close"
          size={32}
          label={t("shortlist.removeHelper", { name })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

export function ShortlistCardSkeleton() {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <View style={[styles.poster, { backgroundColor: colors.skeleton }]} />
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
    aspectRatio: 0.94,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: spacing.sm,
  },
  summary: { gap: 2, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  note: { minHeight: touchTargets.min, justifyContent: "center", paddingHorizontal: spacing.md },
  footer: { justifyContent: "space-between", padding: spacing.md, paddingTop: 0 },
  remove: { position: "absolute", top: 0, right: 0, padding: spacing.sm },
  skeleton: { flexBasis: 0 },
  skeletonLines: { padding: spacing.md },
});
