import { convertToAsciiDigits } from "./numbers";

// Dates, ranges of clock times and amounts with thousands separators.
const OTHER_NUMBER_PATTERNS = [
  /(?<![\d.-])\d{4}([-/.])\d{1,2}\1\d{1,2}(?![.-]?\d)/g,
  /(?<![\d.-])\d{1,2}([-/.])\d{1,2}\1(?:19|20|25)\d{2}(?!\d)/g,
  /(?<![\d.])\d{1,2}[.:]\d{2} ?[-–] ?\d{1,2}[.:]\d{2}(?!\.?\d)/g,
  /(?<![\d+] ?)[1-9]\d{0,2}[ .\u00a0\u202f]\d{2}0(?!\d)/g,
];
const PHONE_PATTERNS = [
  // A trunk or international prefix, then at least eight digits in any grouping.
  /(?<![\d,])[0+＋](?:[ \u00a0\u200b().–－-]{0,3}\d){8,}/,
  /\d{9,}/,
  /(?<!\d)\d{3}\)?[ .-]\d{3}[ .-]\d{4}(?!\d)/,
];

/** Returns whether `text` contains something like a phone number, in the digits of any script. */
export function containsPhoneNumber(text: string): boolean {
  const remainingText = OTHER_NUMBER_PATTERNS.reduce(
    (currentText, pattern) => currentText.replace(pattern, "#"),
    convertToAsciiDigits(text),
  );
  return PHONE_PATTERNS.some((pattern) => pattern.test(remainingText));
}
