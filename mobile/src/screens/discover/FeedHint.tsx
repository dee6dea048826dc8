import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { mediaColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

const GESTURES = [
  { icon: "arrow-forward", tone: "primary", key: "feed.hintLike" },
  { icon: "arrow-back", tone: "neutral", key: "feed.hintPass" },
  { icon: "arrow-up", tone: "neutral", key: "feed.hintBrowse" },
  { icon: "hand-left", tone: "neutral", key: "feed.hintOpen" },
] as const;

/** Explains the gestures on first use, and leaves the card above it free to try them on. */
export function FeedHint({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.container}>
      <Column gap="md" style={[styles.panel, { borderColor: colors.border }]}>
        <Text role="heading" variant="h2">
          {t("feed.hintTitle")}
        </Text>
        {GESTURES.map(({ icon, tone, key }) => (
          <Row key={key} gap="md">
            <IconTile icon={icon} tone={tone} size={36} isRound />
            <Text>{t(key)}</Text>
          </Row>
        ))}
        <Button label={t("feed.hintDismiss")} onPress={onDismiss} style={styles.button} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { position: "absolute", bottom: 0, width: "100%", maxHeight: "75%" },
  container: { alignItems: "center", padding: spacing.md },
  panel: {
    width: "100%",
    maxWidth: 420,
    padding: spacing.xl,
    borderRadius: radii.xl,
    borderWidth: 1,
    backgroundColor: mediaColors.background,
  },
  button: { marginTop: spacing.xs },
});
