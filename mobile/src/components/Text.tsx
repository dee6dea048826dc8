import { Children, Fragment, type ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { detectScript } from "../domain/scripts";
import type { ColorName } from "../theme/colors";
import { getBahtSignStyle, getTextStyle, type TextVariant } from "../theme/typography";
import { useTheme } from "../theme/useTheme";

const BAHT_SIGN = "฿";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

/** Chooses the font and line height by the script of its text, whatever the interface language. */
export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  children,
  ...props
}: Props) {
  const { colors } = useTheme();
  const text = Children.toArray(children)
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
    >
      {text.includes(BAHT_SIGN)
        ? Children.map(children, (child) => styleBahtSigns(child, variant))
        : children}
    </NativeText>
  );
}

function styleBahtSigns(child: ReactNode, variant: TextVariant): ReactNode {
  if (typeof child !== "string") return child;
  return child.split(BAHT_SIGN).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && <NativeText style={getBahtSignStyle(variant)}>{BAHT_SIGN}</NativeText>}
      {segment}
    </Fragment>
  ));
}
