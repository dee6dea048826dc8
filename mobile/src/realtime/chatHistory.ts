/** Loads a chat's messages by sequence number. Each thunk rejects with an `ApiError`. */
import { chatsApi } from "../api/chats";
import type { ChatSummary, QueryOf, Schemas } from "../api/types";
import { findMissingUnreadNumber, getLastSequenceNumber } from "../domain/chatSummaries";
import { getContiguousEnd, getLoadedEnd, hasOlderMessages } from "../domain/messageHistory";
import type { AppThunk } from "../store";
import { historyRestarted, messagesReceived } from "../store/chatSlice";
import { selectChatSummary, selectListedChats } from "./chatUpdates";

const PAGE_SIZE = 50;
const UNREAD_PAGE_SIZE = 100;
/** The number of read messages that are loaded above the first unread one. */
const READ_CONTEXT_COUNT = 20;

function fetchPage(
  chatId: string,
  range: QueryOf<"list_messages"> = {},
): AppThunk<Promise<Schemas["MessagePage"]>> {
  const query = { chatId, limit: PAGE_SIZE, ...range };
  return (dispatch) =>
    dispatch(chatsApi.endpoints.fetchMessages.initiate(query, { track: false })).unwrap();
}

/** Brings the history up to the chat's newest message, in at most two requests. */
export function catchUpHistory(chatId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const chat = selectChatSummary(getState(), chatId);
    return dispatch(chat?.unreadCount ? loadUnreadMessages(chat) : loadLatestMessages(chatId));
  };
}

/**
 * Fetches what follows the highest contiguous sequence number. A history that is more than a page
 * behind, or shorter than one, restarts from the latest page.
 */
function loadLatestMessages(chatId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const messages = getState().chat.histories[chatId] ?? [];
    const isPartialPage = messages.length < PAGE_SIZE && hasOlderMessages(messages);
    if (messages.length > 0 && !isPartialPage) {
      const page = await dispatch(fetchPage(chatId, { after: getContiguousEnd(messages) }));
      if (!page.hasMore) return void dispatch(messagesReceived({ chatId, messages: page.items }));
    }
    const latestPage = await dispatch(fetchPage(chatId));
    dispatch(historyRestarted({ chatId, messages: latestPage.items }));
  };
}

/** Fetches from just before the read position. More than a page leaves a gap for the next call. */
function loadUnreadMessages(chat: ChatSummary): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const chatId = chat.id;
    const history = getState().chat.histories[chatId] ?? [];
    const start = Math.max(0, chat.readSequenceNumber - READ_CONTEXT_COUNT);
    // A gap among the read messages is dropped with what precedes it.
    const hasEarlierGap = getContiguousEnd(history) < start;
    const after = hasEarlierGap ? start : getLoadedEnd(history, start);
    const page = await dispatch(fetchPage(chatId, { after, limit: UNREAD_PAGE_SIZE }));
    const hasLatestMessage = history.at(-1)?.sequenceNumber === getLastSequenceNumber(chat);
    const latestPage = page.hasMore && !hasLatestMessage ? await dispatch(fetchPage(chatId)) : null;
    const payload = { chatId, messages: [...page.items, ...(latestPage?.items ?? [])] };
    dispatch(hasEarlierGap ? historyRestarted(payload) : messagesReceived(payload));
  };
}

/** Fetches the unread messages that each listed chat lacks, so that they open offline. */
export function catchUpUnreadChats(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const chat of selectListedChats(getState())) await dispatch(catchUpUnreadChat(chat));
  };
}

export function catchUpUnreadChat(chat: ChatSummary): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const history = getState().chat.histories[chat.id] ?? [];
    if (findMissingUnreadNumber(chat, history) === null) return;
    // The next refetch of the summary, or opening the chat, repeats a request that fails.
    await dispatch(catchUpHistory(chat.id)).catch(() => undefined);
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
