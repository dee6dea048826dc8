export type Script = "latin" | "thai" | "lao" | "burmese" | "cjk";

/** Returns the script of `text` that needs the greatest line height. The baht sign is not Thai. */
export function detectScript(text: string): Script {
  if (/[\u1000-\u109f]/.test(text)) return "burmese";
  if (/[\u0e80-\u0eff]/.test(text)) return "lao";
  if (/[\u0e01-\u0e3a\u0e40-\u0e5b]/.test(text)) return "thai";
  if (/[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/.test(text)) return "cjk";
  return "latin";
}

// Thai and Lao write these vowels before the consonant that is spoken first.
const LEADING_VOWELS = /^[\u0e40-\u0e44\u0ec0-\u0ec4]+/;

export function getInitial(name: string): string {
  const [firstCharacter = ""] = name.trim().replace(LEADING_VOWELS, "");
  return firstCharacter.toUpperCase();
}

// Matches the server's VISIBLE_CHARACTER in schemas/fields.py.
const VISIBLE_CHARACTER =
  /[^\p{White_Space}\p{Control}\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]/u;

/** Trims as the server does: a text without a visible character becomes empty. */
export function trimText(text: string): string {
  if (!VISIBLE_CHARACTER.test(text)) return "";
  return text.replace(/^[\s\u200b\u2060]+|[\s\u200b\u2060]+$/g, "");
}

export function countCodePoints(text: string): number {
  return [...text].length;
}
