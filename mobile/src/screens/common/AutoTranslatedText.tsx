import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { UserText } from "../../domain/translations";
import { spacing, touchTargets } from "../../theme/spacing";
import { TranslateButton, TranslatedText } from "./TranslateControl";
import { type AutoTranslation, useAutoTranslation } from "./useAutoTranslation";

const BUTTON_HEIGHT = 24;

type Props = UserText &
  Pick<ComponentProps<typeof Text>, "variant" | "color"> &
  Pick<OriginalTextProps, "isInitiallyExpanded">;

/** Shows another user's text in the reader's language, with "Show original". */
export function AutoTranslatedText({ variant, color, isInitiallyExpanded, ...userText }: Props) {
  const translation = useAutoTranslation(userText);
  return (
    <Column gap="xs" style={styles.container}>
      <Text selectable variant={variant} color={color}>
        {translation.text}
      </Text>
      <OriginalText
        translation={translation}
        originalText={userText.text}
        isInitiallyExpanded={isInitiallyExpanded}
      />
    </Column>
  );
}

interface OriginalTextProps {
  translation: Pick<AutoTranslation, "status" | "retry"> | { status: "translated" };
  originalText: string;
  /** Shows the original without a tap, where a wrong translation would be dangerous. */
  isInitiallyExpanded?: boolean;
}

/** Goes under a text from `useAutoTranslation`: the label and the original, or the retry button. */
export function OriginalText({
  translation,
  originalText,
  isInitiallyExpanded = false,
}: OriginalTextProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (translation.status === "original") return null;
  if (translation.status === "failed") {
    return <TranslateButton translation={{ status: "failed", onPress: translation.retry }} />;
  }
  return (
    <Column gap="xs" style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={(touchTargets.min - BUTTON_HEIGHT) / 2}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.button}
      >
        <Icon name="sparkles" size={14} color="textMuted" />
        <Text variant="footnote" color="textMuted">
          {t("translation.shown")} ·
        </Text>
        <Text variant="footnote" color="primary">
          {t(isExpanded ? "translation.hideOriginal" : "translation.showOriginal")}
        </Text>
      </Touchable>
      {isExpanded && <TranslatedText translation={{ translatedText: originalText }} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch" },
  button: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignSelf: "flex-start",
    columnGap: spacing.xs,
    minHeight: BUTTON_HEIGHT,
    maxWidth: "100%",
  },
});
