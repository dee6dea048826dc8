import { View, type ViewProps } from "react-native";

import { spacing } from "../theme/spacing";

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: Props) {
  return (
    <View {...props} style={[{ gap: gap && spacing[gap] }, isFlexible && { flex: 1 }, style]} />
  );
}

export function Row({ gap = "sm", isWrapping, style, ...props }: Props & { isWrapping?: boolean }) {
  const flexWrap = isWrapping ? "wrap" : "nowrap";
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ flexDirection: "row", alignItems: "center", flexWrap }, style]}
    />
  );
}
