import type { TextStyle } from "react-native";

import type { Script } from "../domain/scripts";

export const typeScale = {
  amountLarge: { fontSize: 44, lineHeight: 52, fontWeight: "700" },
  display: { fontSize: 32, lineHeight: 38, fontWeight: "700" },
  h1: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  amount: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  h2: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  h3: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: "400" },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
} as const;

export type TextVariant = keyof typeof typeScale;

const FONT_FAMILIES = {
  latin: "Figtree",
  thai: "NotoSansThai",
  lao: "NotoSansLao",
  burmese: "NotoSansMyanmar",
};

// Stacked marks are clipped below these ratios of line height to font size.
const MIN_LINE_HEIGHT_RATIOS = { latin: 1, cjk: 1.4, thai: 1.6, lao: 1.6, burmese: 2 };

/** Android needs one font family per weight. Japanese and Chinese use the system font. */
export function getTextStyle(variant: TextVariant, script: Script): TextStyle {
  const { fontSize, fontWeight, lineHeight } = typeScale[variant];
  return {
    fontSize,
    lineHeight: Math.max(lineHeight, Math.ceil(fontSize * MIN_LINE_HEIGHT_RATIOS[script])),
    ...(script === "cjk"
      ? { fontWeight }
      : { fontFamily: `${FONT_FAMILIES[script]}_${fontWeight}` }),
  };
}

/** Only the Thai font has the baht sign. The system's fallback ignores the weight of the digits. */
export function getBahtSignStyle(variant: TextVariant): TextStyle {
  return {
    fontFamily: `${FONT_FAMILIES.thai}_${typeScale[variant].fontWeight}`,
    // `fontFamily` selects the weight, and an inherited `fontWeight` would embolden it again.
    fontWeight: "normal",
  };
}
