import { View } from "react-native";

import { type Tone, useTheme } from "../../theme/useTheme";

const BAR_RADIUS = 4;

interface Props {
  fraction: number;
  tone: Tone;
  height: number;
}

/** A horizontal bar on a track. The caller states its value as text. */
export function Bar({ fraction, tone, height }: Props) {
  const { colors, tints } = useTheme();
  return (
    <View
      aria-hidden
      style={{ flexGrow: 1, borderRadius: BAR_RADIUS, backgroundColor: colors.surfaceAlt }}
    >
      <View
        style={{
          width: `${fraction * 100}%`,
          minWidth: fraction > 0 ? BAR_RADIUS : 0,
          height,
          borderRadius: BAR_RADIUS,
          backgroundColor: tints[tone].solid,
        }}
      />
    </View>
  );
}
