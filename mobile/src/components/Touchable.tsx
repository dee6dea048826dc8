import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacities } from "../theme/spacing";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A button that shows its pressed and disabled states. Every control is built on it. */
export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        props.disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
