import { createInstance, type TFunction } from "i18next";

import type { UiLanguage } from "../../mobile/src/api/types";
import { catalogues } from "../../mobile/src/i18n/catalogues";

/** Returns the app's `t` for `language`, so that a scenario finds its controls in any language. */
export function createTranslator(language: UiLanguage): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: catalogues[language] } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance.t;
}

export const translateToEnglish = createTranslator("en");
