import { View } from "react-native";

import { radii } from "../theme/spacing";
import { type Tone, useTheme } from "../theme/useTheme";

export function ProgressBar({
  fraction,
  label,
  tone = "primary",
}: {
  fraction: number;
  label: string;
  tone?: Tone;
}) {
  const { colors, tints } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ borderRadius: radii.pill, backgroundColor: colors.border }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: 8,
          borderRadius: radii.pill,
          backgroundColor: tints[tone].solid,
        }}
      />
    </View>
  );
}
