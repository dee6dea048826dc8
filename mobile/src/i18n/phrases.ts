/** Quick replies and interview questions, which travel as keys of the catalogues. */
import type { Me, UiLanguage } from "../api/types";
import { UI_LANGUAGES } from "../domain/languages";
import { type Catalogue, catalogues } from "./catalogues";

export type PhraseKey = keyof Catalogue["quickReplies"];
type UserLanguages = Pick<Me, "chatLang" | "uiLang">;

/** Returns the chat language, or the interface language if the former has no catalogue. */
function getPhraseLanguage({ chatLang, uiLang }: UserLanguages): UiLanguage {
  return UI_LANGUAGES.find((language) => language === chatLang) ?? uiLang;
}

export function getPhraseText(key: PhraseKey, user: UserLanguages): string {
  return catalogues[getPhraseLanguage(user)].quickReplies[key];
}
