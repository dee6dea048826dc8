import { type ComponentProps, memo } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { getSenderId } from "../../domain/support";
import { useMe } from "../../store/hooks";
import { AttachmentPhoto } from "../common/AttachmentPhoto";
import { DeleteAttachmentButton } from "./DeleteAttachmentButton";
import { DeletedBubble } from "./DeletedBubble";
import { MessageBubble } from "./MessageBubble";

interface Props extends ComponentProps<typeof MessageBubble> {
  message: Schemas["PhotoMessage"];
  isIncomingBlurred: boolean;
}

export const PhotoBubble = memo(function PhotoBubble({ isIncomingBlurred, ...props }: Props) {
  const { t } = useTranslation();
  const { message } = props;
  const isOwn = message.senderId === getSenderId(useMe());
  if (message.attachment === null) return <DeletedBubble {...props} label={t("photos.deleted")} />;
  return (
    <MessageBubble
      {...props}
      photo={<AttachmentPhoto photo={message.attachment} isBlurred={!isOwn && isIncomingBlurred} />}
      action={isOwn && <DeleteAttachmentButton message={message} />}
    />
  );
});
