import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useMe } from "../../store/hooks";
import { spacing, touchTargets } from "../../theme/spacing";
import { TranslateButton } from "./TranslateControl";
import { type TranslatableText, useTranslatedText } from "./useTranslatedText";

const TOGGLE_HEIGHT = 24;

/** Another user's text in the reader's language. The original shows until its translation arrives. */
export function AutoTranslatedText(source: Omit<TranslatableText, "isAutomatic">) {
  const { t } = useTranslation();
  const { chatLang, family } = useMe();
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  // A paywalled family's request would be refused, so it reads only a cached translation.
  const isAutomatic =
    family?.entitlement !== "paywalled" || source.translations?.[chatLang] !== undefined;
  const translation = useTranslatedText({ ...source, isAutomatic });
  const translatedText = translation.translatedText ?? source.text;

  return (
    <Column gap="xs">
      <Text selectable>{isOriginalShown ? source.text : translatedText}</Text>
      {translation.status !== "shown" && <TranslateButton translation={translation} />}
      {translatedText !== source.text && (
        <Touchable
          hitSlop={(touchTargets.min - TOGGLE_HEIGHT) / 2}
          onPress={() => setIsOriginalShown(!isOriginalShown)}
          style={styles.toggle}
        >
          <Icon name="language" size={14} color="textMuted" />
          {!isOriginalShown && (
            <Text variant="footnote" color="textMuted">
              {t("translation.shown")} ·
            </Text>
          )}
          <Text variant="captionStrong" color="primary">
            {t(isOriginalShown ? "translation.showTranslation" : "translation.showOriginal")}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignSelf: "flex-start",
    columnGap: spacing.xs,
    minHeight: TOGGLE_HEIGHT,
    maxWidth: "100%",
  },
});
