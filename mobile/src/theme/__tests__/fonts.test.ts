import { fontAssets } from "../fonts";
import { getTextStyle, typeScale, type TextVariant } from "../typography";

test.each(["latin", "thai", "lao", "burmese"] as const)(
  "every text variant of the %s script names a bundled font",
  (script) => {
    const variants = Object.keys(typeScale) as TextVariant[];

    const fontFamilies = variants.map((variant) => getTextStyle(variant, script).fontFamily);

    expect(fontFamilies.filter((name) => !(name in fontAssets))).toEqual([]);
  },
);
