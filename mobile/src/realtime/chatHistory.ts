/** Loads a chat's messages by sequence number. Each thunk rejects with an `ApiError`. */
import { chatsApi } from "../api/chats";
import type { QueryOf, Schemas } from "../api/types";
import { getContiguousEnd, hasOlderMessages } from "../domain/messageHistory";
import type { AppThunk } from "../store";
import { latestPageReceived, messagesReceived } from "../store/chatSlice";

const PAGE_SIZE = 50;

function fetchPage(
  chatId: string,
  range: QueryOf<"list_messages"> = {},
): AppThunk<Promise<Schemas["MessagePage"]>> {
  const query = { chatId, limit: PAGE_SIZE, ...range };
  return (dispatch) =>
    dispatch(chatsApi.endpoints.fetchMessages.initiate(query, { track: false })).unwrap();
}

/**
 * Fetches what follows the highest contiguous sequence number. A history that is more than a page
 * behind, or shorter than one, restarts from the latest page, so this takes at most two requests.
 */
export function catchUpHistory(chatId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const messages = getState().chat.histories[chatId] ?? [];
    const isPartialPage = messages.length < PAGE_SIZE && hasOlderMessages(messages);
    if (messages.length > 0 && !isPartialPage) {
      const page = await dispatch(fetchPage(chatId, { after: getContiguousEnd(messages) }));
      if (!page.hasMore) return void dispatch(messagesReceived({ chatId, messages: page.items }));
    }
    const latestPage = await dispatch(fetchPage(chatId));
    dispatch(latestPageReceived({ chatId, messages: latestPage.items }));
  };
}

export function loadOlderMessages(chatId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getFirstNumber = () => getState().chat.histories[chatId]?.[0]?.sequenceNumber;
    const before = getFirstNumber();
    const page = await dispatch(fetchPage(chatId, { before }));
    // The history may have restarted from the latest page in the meantime.
    if (getFirstNumber() === before) dispatch(messagesReceived({ chatId, messages: page.items }));
  };
}
