import type { Language } from "../api/types";
import { detectScript } from "./scripts";

const LANGUAGES_BY_SCRIPT: Record<string, Language> = { thai: "th", lao: "lo", burmese: "my" };

/** Chooses the voice for `text`. Its script is better evidence than its sender's setting. */
export function chooseSpeechLanguage(text: string, senderLanguage: Language): Language {
  const scriptLanguage = LANGUAGES_BY_SCRIPT[detectScript(text)];
  if (scriptLanguage) return scriptLanguage;
  const isEnglishLike =
    Object.values(LANGUAGES_BY_SCRIPT).includes(senderLanguage) && /[a-z]/i.test(text);
  return isEnglishLike ? "en" : senderLanguage;
}
