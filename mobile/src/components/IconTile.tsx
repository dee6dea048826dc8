import { View } from "react-native";

import { type Tone, useTheme } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = "primary", size = 40, isRound }: Props) {
  const { solid, muted } = useTheme().tints[tone];
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: muted,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} size={size / 2} tint={solid} />
    </View>
  );
}
