import { findPhoneNumbersInText } from "libphonenumber-js";

import { convertToAsciiDigits } from "./numbers";

// A number without a country code or trunk prefix is parsed in each of these regions.
const REGIONS = ["US", "CN", "IN", "SG", "HK", "ES", "IT", "RU", "BR"] as const;
// The hyphens, dashes and minus signs of every keyboard, with the Japanese long-vowel mark.
const DASHES = /[\u058a\u05be\u2010-\u2015\u2043\u2212\u301c\u30fc\ufe58\ufe63\uff70~_]/g;
const SPACES = /[\u00b7\u2022\u2027\u30fb]|[^\S\n]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Dates, ranges of clock times or years, and round amounts.
const OTHER_NUMBER_PATTERNS = [
  /(?<![\d.-])\d{4}([-/.])\d{1,2}\1\d{1,2}(?![.-]?\d)/g,
  /(?<![\d.-])\d{1,2}([-/.])\d{1,2}\1(?:19|20|25)\d{2}(?!\d)/g,
  /(?<![\d.])\d{1,2}[.:]\d{2} ?- ?\d{1,2}[.:]\d{2}(?!\.?\d)/g,
  /(?<![\d+][ -]?)(?:19|20|25)\d{2} ?- ?(?:19|20|25)\d{2}(?![ -]?\d)/g,
  /(?<![\d+] ?)(?:[1-9]\d{0,2}[ .]\d{2}0(?!\d) ?)+/g,
  /(?<![\d+][ -]?)[1-9]\d{1,3}00[ -]+[1-9]\d{1,3}00(?![ -]?\d)/g,
];
// These also match a number that is mistyped, or from a region that is not in REGIONS.
const PHONE_PATTERNS = [
  // A trunk or international prefix, then at least eight digits in any grouping.
  /(?<![\d,])[0+](?:[ ()./-]{0,3}\d){8,}/,
  /\d{9,}/,
  /(?<!\d)\d{3}\)?[ .-]\d{3}[ .-]\d{4}(?!\d)/,
];

function normalizeText(text: string): string {
  return convertToAsciiDigits(text.normalize("NFKC"))
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(DASHES, "-")
    .replace(SPACES, " ");
}

/** Returns whether `text` contains something like a phone number, in the digits of any script. */
export function containsPhoneNumber(text: string): boolean {
  const remainingText = OTHER_NUMBER_PATTERNS.reduce(
    (currentText, pattern) => currentText.replace(pattern, "\n"),
    normalizeText(text),
  );
  return (
    PHONE_PATTERNS.some((pattern) => pattern.test(remainingText)) ||
    REGIONS.some((region) => findPhoneNumbersInText(remainingText, region).length > 0)
  );
}
