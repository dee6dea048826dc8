import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";

import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/useTheme";

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value outside the theme's palette. It overrides `color`. */
  tint?: string;
}

/** An icon is decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = "text", tint }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
