// The code point of zero in Thai, Lao, Myanmar, Shan, full-width, Khmer, Arabic, Persian,
// Devanagari, Bengali and Tamil digits.
const ZERO_CODE_POINTS = [
  0x0e50, 0x0ed0, 0x1040, 0x1090, 0xff10, 0x17e0, 0x0660, 0x06f0, 0x0966, 0x09e6, 0x0be6,
];
// Burmese keyboards offer the letter wa, which looks like the digit zero.
const BURMESE_LETTER_WA = /\u101d/g;
const INTEGER_PATTERN = /^(\d+|\d{1,3}([\s,.，．]\d{3})+)$/;

/** Replaces the digits of other scripts with ASCII digits. */
export function convertToAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Normalizes the digits of a field that holds only a number. */
export function normalizeNumberField(text: string): string {
  return convertToAsciiDigits(text).replace(BURMESE_LETTER_WA, "0");
}

/** Parses a whole number in any script, with optional thousands separators and baht sign. */
export function parseLocalizedInteger(text: string): number | null {
  const normalized = normalizeNumberField(text)
    .replace(/฿|บาท|[\u200b]/g, "")
    .trim();
  return INTEGER_PATTERN.test(normalized) ? Number(normalized.replace(/\D/g, "")) : null;
}

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

export function formatBaht(amount: number): string {
  return `฿${formatInteger(amount)}`;
}

/** Formats a duration as m:ss. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
