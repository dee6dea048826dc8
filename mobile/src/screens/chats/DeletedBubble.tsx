import type { ComponentProps } from "react";

import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getSenderId } from "../../domain/support";
import { useMe } from "../../store/hooks";
import { MessageBubble } from "./MessageBubble";

/** A message whose sender has deleted its attachment. */
export function DeletedBubble({
  label,
  ...props
}: ComponentProps<typeof MessageBubble> & { label: string }) {
  const color = props.message.senderId === getSenderId(useMe()) ? "onPrimary" : "textMuted";
  return (
    <MessageBubble {...props}>
      <Row gap="xs">
        <Icon name="ban-outline" size={16} color={color} />
        <Text color={color}>{label}</Text>
      </Row>
    </MessageBubble>
  );
}
