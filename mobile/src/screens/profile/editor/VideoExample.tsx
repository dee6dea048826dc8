import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import portrait from "../../../../assets/portraits/mali.jpg";
import { SectionHeading } from "../../../components/List";
import { Column, Row } from "../../../components/Stack";
import { Text } from "../../../components/Text";
import { radii, spacing } from "../../../theme/spacing";
import { useIsCompact } from "../../../theme/useIsCompact";
import { useTheme } from "../../../theme/useTheme";
import { VIDEO_PROMPTS } from "./videoPrompts";

/** An illustrated helper, framed as in a good video, with one speech bubble for each prompt. */
export function VideoExample() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <Column gap="sm">
      <SectionHeading>{t("recorder.exampleTitle")}</SectionHeading>
      <Row style={styles.row}>
        <Image
          aria-hidden
          source={portrait}
          style={[styles.portrait, { width: isCompact ? 72 : 104 }]}
        />
        <Column gap="xs" isFlexible style={styles.row}>
          {VIDEO_PROMPTS.map((prompt) => (
            <Column key={prompt} style={[styles.bubble, { backgroundColor: colors.primaryMuted }]}>
              <Text variant="caption">{t(`recorder.examples.${prompt}`)}</Text>
            </Column>
          ))}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  portrait: { aspectRatio: 0.65, borderRadius: radii.lg },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderTopLeftRadius: spacing.xs,
  },
});
