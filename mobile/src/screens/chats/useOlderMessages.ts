import { useState } from "react";

import { loadOlderMessages } from "../../realtime/chatHistory";
import { useAppDispatch } from "../../store/hooks";

/** Loads the page before the oldest loaded message, one request at a time. */
export function useOlderMessages(chatId: string) {
  const dispatch = useAppDispatch();
  const [isLoading, setIsLoading] = useState(false);

  function loadPage() {
    if (isLoading) return;
    setIsLoading(true);
    // After a failure, the timeline's button is the retry.
    const finishLoading = () => setIsLoading(false);
    dispatch(loadOlderMessages(chatId)).then(finishLoading, finishLoading);
  }

  return { isLoading, loadPage };
}
