import type { ReactNode } from "react";

import type { Schemas } from "../../api/types";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";

interface Props {
  helper: Schemas["HelperCard"];
  children?: ReactNode;
}

/** The name as a heading, with the age beside it. */
export function HelperName({ helper, children }: Props) {
  return (
    <Row style={{ flexShrink: 1 }}>
      <Text role="heading" variant="h1" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {helper.displayName}
      </Text>
      <Text maxFontSizeMultiplier={1.4} style={{ fontSize: 28, lineHeight: 34, flexShrink: 0 }}>
        {helper.age}
      </Text>
      {children}
    </Row>
  );
}
