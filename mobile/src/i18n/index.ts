import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import "@formatjs/intl-pluralrules/locale-data/ja.js";
import "@formatjs/intl-pluralrules/locale-data/lo.js";
import "@formatjs/intl-pluralrules/locale-data/my.js";
import "@formatjs/intl-pluralrules/locale-data/th.js";
import "@formatjs/intl-pluralrules/locale-data/zh.js";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { BUDDHIST_ERA_OFFSET_YEARS } from "../domain/dates";
import { type Catalogue, catalogues } from "./catalogues";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: Object.fromEntries(
    Object.entries(catalogues).map(([language, translation]) => [language, { translation }]),
  ),
  // Text components never interpret markup.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add("buddhistEra", (year: number) =>
  String(year + BUDDHIST_ERA_OFFSET_YEARS),
);
