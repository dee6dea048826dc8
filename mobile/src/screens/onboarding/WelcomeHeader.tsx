import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useHeaderStyle } from "../../components/Header";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { LANGUAGE_AUTONYMS } from "../../domain/languages";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { signInChanged } from "../../store/signInSlice";
import { radii, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { AppLogo } from "../common/AppLogo";
import { UiLanguageSheet } from "../common/UiLanguageSheet";

/** The app's name and the interface language picker. */
export function WelcomeHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const headerStyle = useHeaderStyle();
  const dispatch = useAppDispatch();
  const autonym = useAppSelector((state) => LANGUAGE_AUTONYMS[state.preferences.uiLang]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row style={headerStyle}>
      <AppLogo size={36} />
      <Text variant="h2" maxFontSizeMultiplier={1.3} style={styles.name}>
        {t("common.appName")}
      </Text>
      <Touchable
        aria-label={`${t("settings.uiLanguage")}, ${autonym}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}>
          <Icon name="globe-outline" size={18} />
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {autonym}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Row>
      </Touchable>
      <UiLanguageSheet
        isVisible={isSheetOpen}
        onChange={(chosenUiLang) => dispatch(signInChanged({ chosenUiLang }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  pill: {
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
