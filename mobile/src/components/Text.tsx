import { Children } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { detectScript } from "../domain/scripts";
import type { ColorName } from "../theme/colors";
import { getTextStyle, type TextVariant } from "../theme/typography";
import { useTheme } from "../theme/useTheme";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

/** Chooses the font and line height by the script of its text, whatever the interface language. */
export function Text({ variant = "body", color = "text", align, style, ...props }: Props) {
  const { colors } = useTheme();
  const text = Children.toArray(props.children)
    .filter((child) => typeof child === "string")
    .join("");
  return (
    <NativeText
      {...props}
      style={[
        getTextStyle(variant, detectScript(text)),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
