import { fontAssets } from "../fonts";
import { getTextStyle } from "../typography";

// One variant of each weight, from 400 to 700.
const VARIANTS = ["body", "footnote", "bodyStrong", "h1"] as const;

test.each(["latin", "thai", "lao", "burmese"] as const)(
  "every weight of the %s script names a bundled font",
  (script) => {
    const fontFamilies = VARIANTS.map((variant) => getTextStyle(variant, script).fontFamily);

    expect(fontFamilies.filter((name) => !(name! in fontAssets))).toEqual([]);
  },
);
