import { SCAM_PATTERNS } from "./scamPatterns";

// A full stop between digits is a thousands separator.
const SENTENCE_END = /[!?\n。！？။]|\.(?!\d)/;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
// A sender's language setting does not prove a message's language, so every pattern applies.
const ALL_PATTERNS = Object.values(SCAM_PATTERNS).flat();

/** Whether `text` seems to ask for money, an identity document or a secret code. */
export function containsScamRequest(text: string): boolean {
  const sentences = text.replace(INVISIBLE_CHARACTERS, "").toLowerCase().split(SENTENCE_END);
  return sentences.some((sentence) =>
    ALL_PATTERNS.some(
      ({ object, verb }) => object.test(sentence) && (verb?.test(sentence) ?? true),
    ),
  );
}
