import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { Language, UiLanguage } from "../../api/types";
import { OptionSheet } from "../../components/OptionSheet";
import { LANGUAGE_AUTONYMS, UI_LANGUAGES } from "../../domain/languages";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferencesSlice";

/** Names a language in its own script and, where that differs, in the interface language. */
export function buildLanguageOption<Value extends Language>(t: TFunction, value: Value) {
  const language: Language = value;
  const label = LANGUAGE_AUTONYMS[language];
  const translatedName = t(`languages.${language}`);
  return { value, label, description: translatedName === label ? undefined : translatedName };
}

interface Props {
  isVisible: boolean;
  onChange?: (uiLang: UiLanguage) => void;
  onClose: () => void;
}

/** Changes this phone's interface language. */
export function UiLanguageSheet({ onChange, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useAppSelector((state) => state.preferences.uiLang);

  function changeLanguage(uiLang: UiLanguage) {
    dispatch(preferencesChanged({ uiLang }));
    onChange?.(uiLang);
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t("settings.uiLanguage")}
      options={UI_LANGUAGES.map((language) => buildLanguageOption(t, language))}
      value={currentLanguage}
      onChange={changeLanguage}
    />
  );
}
