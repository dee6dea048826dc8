import { SCAM_EXCLUSIONS } from "./scamExclusions";
import { SCAM_PATTERNS } from "./scamPatterns";

const SENTENCE_END = /[.!?\n。！？။]/;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const DIGITS = /\p{Nd}/gu;
const THOUSANDS_SEPARATORS = /(?<=\d)[.,\s](?=\d{3})/g;
// A sender's language setting does not prove a message's language, so every pattern applies.
const ALL_PATTERNS = Object.values(SCAM_PATTERNS).flat();
const ALL_EXCLUSIONS = Object.values(SCAM_EXCLUSIONS).flat();

/** Lower-cases `text` and writes each digit of any script as 0, without thousands separators. */
function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(DIGITS, "0")
    .replace(THOUSANDS_SEPARATORS, "")
    .toLowerCase();
}

function removeExclusions(sentence: string): string {
  return ALL_EXCLUSIONS.reduce((rest, exclusion) => rest.replace(exclusion, " "), sentence);
}

function matchesRequestPattern(sentence: string): boolean {
  return ALL_PATTERNS.some(
    ({ object, verb }) => object.test(sentence) && (verb?.test(sentence) ?? true),
  );
}

/** Whether `text` seems to ask for money, an identity document or a secret code. */
export function containsScamRequest(text: string): boolean {
  return normalizeText(text).split(SENTENCE_END).map(removeExclusions).some(matchesRequestPattern);
}
