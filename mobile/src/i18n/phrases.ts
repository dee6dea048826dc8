/** Quick replies and interview questions, which travel as keys of the catalogues. */
import type { Me, Message, UiLanguage } from "../api/types";
import { UI_LANGUAGES } from "../domain/languages";
import { type Catalogue, catalogues } from "./catalogues";

export type PhraseKey = keyof Catalogue["quickReplies"];
type UserLanguages = Pick<Me, "chatLang" | "uiLang">;

const KEYS_BY_TEXT = new Map(
  Object.values(catalogues).flatMap(({ quickReplies }) =>
    Object.entries(quickReplies).map(([key, text]) => [text, key as PhraseKey]),
  ),
);

/** Returns the key of the phrase that reads exactly `text` in any language. */
export function findPhraseKey(text: string): PhraseKey | undefined {
  return KEYS_BY_TEXT.get(text);
}

/** Returns the chat language, or the interface language if the former has no catalogue. */
function getPhraseLanguage({ chatLang, uiLang }: UserLanguages): UiLanguage {
  return UI_LANGUAGES.find((language) => language === chatLang) ?? uiLang;
}

export function getPhraseText(key: PhraseKey, user: UserLanguages): string {
  return catalogues[getPhraseLanguage(user)].quickReplies[key];
}

/** Returns null for typed text, and for a key that a later release has added. */
export function findMessagePhrase(message: Message, reader: UserLanguages) {
  if (message.kind !== "text" || !message.phraseKey) return null;
  const text: string | undefined = getPhraseText(message.phraseKey, reader);
  return text ? { text, language: getPhraseLanguage(reader) } : null;
}
