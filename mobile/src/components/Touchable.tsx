import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacities } from "../theme/spacing";

interface Props extends Omit<PressableProps, "onPress" | "style"> {
  /** Receives no event, so a function with optional parameters can be passed as it is. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** A button that shows its pressed and disabled states. Every control is built on it. */
export function Touchable({ onPress, style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        props.disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
