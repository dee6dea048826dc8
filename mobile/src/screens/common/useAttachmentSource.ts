import { useEffect, useMemo, useState } from "react";

import { useAdapters } from "../../adapters";
import { getAttachmentFileName, type LocalAttachment } from "../../domain/attachments";
import { useAppSelector, useMe } from "../../store/hooks";

/** Returns the source of a stored attachment. Its URL works only with the viewer's token. */
export function useAttachmentSource(attachmentId: string, variant: "full" | "thumbnail") {
  const { apiUrl } = useAdapters();
  const token = useAppSelector((state) => state.session.token);
  // A new source object would fetch the file again.
  return useMemo(
    () => ({
      uri: `${apiUrl}/me/attachments/${attachmentId}/${variant}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, attachmentId, token, variant],
  );
}

/** Returns the URI of an attachment in the outbox, or null until its file is found. */
export function useOutboxFileUri(attachment: LocalAttachment): string | null {
  const { outboxFiles } = useAdapters();
  const userId = useMe().id;
  const fileName = getAttachmentFileName(attachment);
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    outboxFiles.findFile(userId, fileName).then(
      (file) => setUri(file?.uri ?? null),
      () => setUri(null),
    );
  }, [fileName, outboxFiles, userId]);
  return uri;
}
