/** The rules for text that one user writes for another. */
import type { Language, Me, Schemas } from "../api/types";
import { detectScript, type Script } from "./scripts";
import type { TaskSummary } from "./taskOccurrences";

/** One text column of one record. */
export interface UserText {
  source: Schemas["TranslationInput"]["source"];
  id: string;
  text: string;
  /** The reader's own text is not translated. */
  isOwnText?: boolean;
  /** Translations that came with the record, by language. They need no request. */
  translations?: Record<string, string>;
}

/** Translated texts, by the key from `getTranslationKey`. */
export type TranslatedTexts = Record<string, string>;

const LANGUAGE_SCRIPTS: Partial<Record<Language, Script>> = {
  th: "thai",
  lo: "lao",
  my: "burmese",
  ja: "cjk",
  zh: "cjk",
  ko: "cjk",
};
// Each of these scripts identifies its language, unlike Latin or Han.
const IDENTIFYING_LETTERS: Partial<Record<Language, RegExp>> = {
  th: /[\u0e01-\u0e5b]/g,
  lo: /[\u0e80-\u0eff]/g,
  my: /[\u1000-\u109f]/g,
};

/** A paywalled family gets translations only of its support conversation. */
export function isTranslationPaywalled(me: Me | null, source: UserText["source"]): boolean {
  return me?.family?.entitlement === "paywalled" && source !== "support_message";
}

/** Records with equal texts share one translation, and an edited text has a new key. */
export function getTranslationKey(text: string, language: Language): string {
  return `${language}:${text}`;
}

/** False for the reader's own text, and for one without a letter of another language. */
export function needsTranslation({ text, isOwnText }: UserText, language: Language): boolean {
  const ownLetters = IDENTIFYING_LETTERS[language];
  return !isOwnText && /\p{Letter}/u.test(ownLetters ? text.replace(ownLetters, "") : text);
}

export function findTranslation(
  translatedTexts: TranslatedTexts,
  userText: UserText,
  language: Language,
): string | undefined {
  if (!needsTranslation(userText, language)) return undefined;
  const key = getTranslationKey(userText.text, language);
  return userText.translations?.[language] ?? translatedTexts[key];
}

/** Returns a task's typed texts. `title` has no text while a template supplies it. */
export function getTaskTexts(
  task: TaskSummary,
  reader: { id: string; chatLang: Language },
): Record<"title" | "notes", UserText> {
  const readerScript = LANGUAGE_SCRIPTS[reader.chatLang] ?? "latin";

  function buildText(source: UserText["source"], text: string): UserText {
    // Either user may edit a task, so after an edit only the script suggests the author.
    const isOwnText =
      task.createdBy === reader.id && (task.version === 1 || detectScript(text) === readerScript);
    return { source, id: task.id, text, isOwnText };
  }

  return {
    title: buildText("task_title", task.templateKey === null ? task.title : ""),
    notes: buildText("task_notes", task.notes),
  };
}
