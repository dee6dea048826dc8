import { useState } from "react";

import type { ApiError } from "../../api/types";

type SendText = (expectedText: string) => Promise<{ error?: Partial<ApiError> }>;

/**
 * Shows the writer what will be published. The server stores nothing until `expectedText` equals
 * the masked text, which its error carries.
 */
export function useMaskPreview(onPublished: () => void) {
  const [maskedText, setMaskedText] = useState<string>();
  const [error, setError] = useState<unknown>();

  async function publishText(text: string, sendText: SendText) {
    const result = await sendText(maskedText ?? text);
    const publishedText = result.error?.details?.publishedText;
    const isMasked = typeof publishedText === "string";
    setError(isMasked ? undefined : result.error);
    if (isMasked) setMaskedText(publishedText);
    else if (!result.error) onPublished();
  }

  return { maskedText, error, publishText, closePreview: () => setMaskedText(undefined) };
}
