import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Me } from "../../api/types";
import { ListGroup, ListRow, SwitchRow } from "../../components/List";
import { OptionSheet } from "../../components/OptionSheet";
import { LANGUAGE_AUTONYMS, LANGUAGES } from "../../domain/languages";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { selectPendingChatLanguage, writeQueued } from "../../store/outboxSlice";
import { preferencesChanged } from "../../store/preferencesSlice";
import { buildLanguageOption, UiLanguageSheet } from "../common/UiLanguageSheet";

const THEME_MODE_CHOICES = [
  { value: "system", icon: "phone-portrait-outline" },
  { value: "light", icon: "sunny-outline" },
  { value: "dark", icon: "moon-outline" },
] as const;

export function DisplaySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { uiLang, themeMode, isDataSaverOn } = useAppSelector((state) => state.preferences);
  const me = useMe();
  const chatLang = useAppSelector(selectPendingChatLanguage) ?? me.chatLang;
  const [openSheet, setOpenSheet] = useState<"uiLang" | "chatLang" | "theme" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function saveLanguages(languages: Partial<Pick<Me, "uiLang" | "chatLang">>) {
    dispatch(writeQueued({ kind: "languages", languages }));
  }

  return (
    <>
      <ListGroup title={t("settings.display")}>
        <ListRow
          icon="globe-outline"
          label={t("settings.uiLanguage")}
          value={LANGUAGE_AUTONYMS[uiLang]}
          onPress={() => setOpenSheet("uiLang")}
        />
        <ListRow
          icon="language-outline"
          label={t("settings.chatLanguage")}
          value={LANGUAGE_AUTONYMS[chatLang]}
          onPress={() => setOpenSheet("chatLang")}
        />
        <ListRow
          icon="moon-outline"
          label={t("settings.theme")}
          value={t(`settings.themes.${themeMode}`)}
          onPress={() => setOpenSheet("theme")}
        />
        <SwitchRow
          icon="cellular-outline"
          label={t("settings.dataSaver")}
          description={t("settings.dataSaverDescription")}
          value={isDataSaverOn}
          onChange={(value) => dispatch(preferencesChanged({ isDataSaverOn: value }))}
        />
      </ListGroup>
      <UiLanguageSheet
        isVisible={openSheet === "uiLang"}
        onChange={(value) => saveLanguages({ uiLang: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === "chatLang"}
        title={t("settings.chatLanguage")}
        options={LANGUAGES.map((language) => buildLanguageOption(t, language))}
        value={chatLang}
        onChange={(value) => saveLanguages({ chatLang: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === "theme"}
        title={t("settings.theme")}
        options={THEME_MODE_CHOICES.map((option) => ({
          ...option,
          label: t(`settings.themes.${option.value}`),
        }))}
        value={themeMode}
        onChange={(value) => dispatch(preferencesChanged({ themeMode: value }))}
        onClose={closeSheet}
      />
    </>
  );
}
