import { themes } from "../useTheme";

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(colorPair: string[]): number {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(["light", "dark"] as const)(
  "every text colour of the %s theme has a contrast of at least 4.5",
  (name) => {
    const { colors, tints } = themes[name];
    const textColors = [
      "text",
      "textMuted",
      "textFaint",
      "primary",
      "success",
      "warning",
      "danger",
    ] as const;
    const colorPairs = [
      ...textColors.flatMap((text) =>
        (["background", "surface", "surfaceAlt"] as const).map((background) => [
          colors[text],
          colors[background],
        ]),
      ),
      ...Object.values(tints).map(({ solid, muted }) => [solid, muted]),
      [colors.onPrimary, colors.primary],
      [colors.onDanger, colors.danger],
    ];

    expect(colorPairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
  },
);
