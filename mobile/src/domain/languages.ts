import type { Language, UiLanguage } from "../api/types";

export const UI_LANGUAGES: UiLanguage[] = ["en", "th", "ja", "zh", "fr", "my", "lo"];

/** Each language's name in its own script. */
export const LANGUAGE_AUTONYMS: Record<Language, string> = {
  en: "English",
  th: "ไทย",
  ja: "日本語",
  zh: "中文",
  fr: "Français",
  my: "မြန်မာ",
  lo: "ລາວ",
  km: "ខ្មែរ",
  vi: "Tiếng Việt",
  fil: "Filipino",
  id: "Bahasa Indonesia",
  ms: "Bahasa Melayu",
  ko: "한국어",
  hi: "हिन्दी",
  ne: "नेपाली",
  bn: "বাংলা",
  ta: "தமிழ்",
  ar: "العربية",
  he: "עברית",
  ru: "Русский",
  de: "Deutsch",
  es: "Español",
  it: "Italiano",
  pt: "Português",
  nl: "Nederlands",
  sv: "Svenska",
  tr: "Türkçe",
};

export const LANGUAGES = Object.keys(LANGUAGE_AUTONYMS) as Language[];

/** Returns the first of the phone's `languageCodes` that the interface offers, or English. */
export function chooseUiLanguage(languageCodes: (string | null)[]): UiLanguage {
  return (
    languageCodes.flatMap((code) => UI_LANGUAGES.filter((language) => language === code))[0] ?? "en"
  );
}
