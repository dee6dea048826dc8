import { type ComponentProps, memo } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import { AttachmentPhoto } from "../common/AttachmentPhoto";
import { DeleteAttachmentButton } from "./DeleteAttachmentButton";
import { MessageBubble } from "./MessageBubble";

interface Props extends ComponentProps<typeof MessageBubble> {
  message: Schemas["PhotoMessage"];
  isIncomingBlurred: boolean;
}

export const PhotoBubble = memo(function PhotoBubble({ isIncomingBlurred, ...props }: Props) {
  const { t } = useTranslation();
  const { message } = props;
  const isOwn = message.senderId === useMe().id;
  if (message.attachment === null) {
    const color = isOwn ? "onPrimary" : "textMuted";
    return (
      <MessageBubble {...props}>
        <Row gap="xs">
          <Icon name="ban-outline" size={16} color={color} />
          <Text color={color}>{t("photos.deleted")}</Text>
        </Row>
      </MessageBubble>
    );
  }
  return (
    <MessageBubble
      {...props}
      photo={<AttachmentPhoto photo={message.attachment} isBlurred={!isOwn && isIncomingBlurred} />}
      action={isOwn && <DeleteAttachmentButton message={message} />}
    />
  );
});
