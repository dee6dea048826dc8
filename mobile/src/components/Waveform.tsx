import { StyleSheet, View } from "react-native";

import { MAX_WAVEFORM_LEVEL } from "../domain/voice";
import type { ColorName } from "../theme/colors";
import { radii } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";

const BAR_WIDTH = 3;
const UNPLAYED_OPACITY = 0.45;

interface Props {
  levels: number[];
  color: ColorName;
  height: number;
  /** The bars beyond this fraction are faded. */
  playedFraction?: number;
}

export function Waveform({ levels, color, height, playedFraction = 1 }: Props) {
  const backgroundColor = useTheme().colors[color];
  return (
    <View aria-hidden style={[styles.waveform, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor,
              height: BAR_WIDTH + ((height - BAR_WIDTH) * level) / MAX_WAVEFORM_LEVEL,
              opacity: index < playedFraction * levels.length ? 1 : UNPLAYED_OPACITY,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 1,
    pointerEvents: "none",
  },
  bar: { flexShrink: 1, width: BAR_WIDTH, borderRadius: radii.pill },
});
