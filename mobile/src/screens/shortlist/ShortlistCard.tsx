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
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { formatHelperSummary } from "../discover/helperSummary";

interface Props {
  helper: Schemas["HelperCard"];
  onOpen: () => void;
  onMessage: () => void;
  onRemove: () => void;
}

export function ShortlistCard({ helper, onOpen, onMessage, onRemove }: Props) {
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
    aspectRatio: 0.94,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: spacing.sm,
  },
  summary: { gap: 2, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  footer: { justifyContent: "space-between", padding: spacing.md, paddingTop: spacing.xs },
  remove: { position: "absolute", top: 0, right: 0, padding: spacing.sm },
  skeleton: { flexBasis: 0 },
  skeletonLines: { padding: spacing.md },
});
