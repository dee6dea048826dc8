import type { ComponentProps } from "react";

import { Text } from "./Text";

const MINIMUM_FONT_SCALE = 0.5;

interface Props extends Pick<ComponentProps<typeof Text>, "variant" | "color"> {
  email: string;
}

/** An address on one line. A long one shrinks to fit, and then loses its middle. */
export function EmailAddress({ email, variant = "caption", color = "textMuted" }: Props) {
  return (
    <Text
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={MINIMUM_FONT_SCALE}
      ellipsizeMode="middle"
    >
      {email}
    </Text>
  );
}
