/** Applies new messages and read positions to the store, from the socket or from this phone. */
import { isRetryable } from "../adapters/apiErrors";
import { chatsApi } from "../api/chats";
import { invalidateTags } from "../api/client";
import { supportApi } from "../api/support";
import { getChatTags } from "../api/tags";
import type { ApiError, ChatSummary, Message, Schemas } from "../api/types";
import {
  countUnreadAfter,
  getLastSequenceNumber,
  getMessageChanges,
  getReadChanges,
} from "../domain/chatSummaries";
import { isSupportChat } from "../domain/support";
import type { AppThunk, RootState } from "../store";
import { messagesReceived, readQueued, readSettled } from "../store/chatSlice";

const selectChatList = chatsApi.endpoints.listChats.select(undefined);

export function selectListedChats(state: RootState): ChatSummary[] {
  return selectChatList(state).data?.pages.flatMap(({ items }) => items) ?? [];
}

export function selectListedChat(state: RootState, chatId: string): ChatSummary | undefined {
  return selectListedChats(state).find(({ id }) => id === chatId);
}

/** Prefers the list's copy, which stays current while the chat is closed. */
export function selectChatSummary(state: RootState, chatId: string): ChatSummary | undefined {
  return (
    selectListedChat(state, chatId) ??
    chatsApi.endpoints.getChat.select(chatId)(state).data ??
    supportApi.endpoints.getSupportConversation.select(chatId)(state).data
  );
}

/** Fetches the list's next page if the loaded chats hold only part of the unread total. */
export function listRemainingUnreadChats(): AppThunk {
  return (dispatch, getState) => {
    const { data, hasNextPage } = selectChatList(getState());
    const listedCount = selectListedChats(getState()).reduce(
      (sum, chat) => sum + chat.unreadCount,
      0,
    );
    if (!hasNextPage || listedCount >= (data?.pages[0]?.totalUnreadCount ?? 0)) return;
    const options = { direction: "forward", subscribe: false } as const;
    void dispatch(chatsApi.endpoints.listChats.initiate(undefined, options));
  };
}

/** Changes the chat in each cached query, and keeps the list's order and total. */
function updateChat(
  chatId: string,
  getChanges: (chat: ChatSummary) => Partial<ChatSummary>,
): AppThunk {
  const { updateQueryData } = chatsApi.util;
  const applyChanges = (chat: ChatSummary) => void Object.assign(chat, getChanges(chat));
  return (dispatch) => {
    dispatch(updateQueryData("getChat", chatId, applyChanges));
    dispatch(supportApi.util.updateQueryData("getSupportConversation", chatId, applyChanges));
    dispatch(
      updateQueryData("listChats", undefined, ({ pages }) => {
        const [firstPage] = pages;
        const page = pages.find(({ items }) => items.some(({ id }) => id === chatId));
        const chat = page?.items.find(({ id }) => id === chatId);
        if (!firstPage || !page || !chat) return;

        const changes = getChanges(chat);
        firstPage.totalUnreadCount += (changes.unreadCount ?? chat.unreadCount) - chat.unreadCount;
        Object.assign(chat, changes);
        if (changes.lastMessage) {
          page.items.splice(page.items.indexOf(chat), 1);
          firstPage.items.unshift(chat);
        }
      }),
    );
  };
}

/** The queries are stale if the local update is incomplete or a pending response may overwrite it. */
function invalidateStaleChatQueries(chatId: string, isLocalUpdateComplete: boolean): AppThunk {
  return (dispatch, getState) => {
    const queries = [
      selectChatList(getState()),
      chatsApi.endpoints.getChat.select(chatId)(getState()),
    ];
    if (isLocalUpdateComplete && queries.every(({ status }) => status !== "pending")) return;
    dispatch(invalidateTags(getChatTags(chatId)));
  };
}

export function receiveMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    const { chatId, kind, sequenceNumber } = message;
    const chat = selectListedChat(getState(), chatId);
    const isNextText =
      chat !== undefined && kind === "text" && sequenceNumber <= getLastSequenceNumber(chat) + 1;
    dispatch(messagesReceived({ chatId, messages: [message] }));
    dispatch(updateChat(chatId, (summary) => getMessageChanges(summary, message)));
    dispatch(invalidateStaleChatQueries(chatId, isNextText));
  };
}

export function receiveRead(readEvent: Schemas["ReadEvent"]): AppThunk {
  return (dispatch, getState) => {
    const { chatId } = readEvent;
    dispatch(updateChat(chatId, (chat) => getReadChanges(chat, readEvent)));
    const isListed = selectListedChat(getState(), chatId) !== undefined;
    dispatch(invalidateStaleChatQueries(chatId, isListed));
  };
}

/** Lowers the chat's unread count at once, and tells the server when it can be reached. */
export function markChatRead(chatId: string, readerId: string, sequenceNumber: number): AppThunk {
  return (dispatch, getState) => {
    const summary = selectChatSummary(getState(), chatId);
    if (!summary || sequenceNumber <= summary.readSequenceNumber) return;
    const history = getState().chat.histories[chatId] ?? [];
    const unreadCount = countUnreadAfter(summary, history, sequenceNumber);
    const readEvent = { chatId, readerId, sequenceNumber, unreadCount };
    dispatch(updateChat(chatId, (chat) => getReadChanges(chat, readEvent)));
    dispatch(readQueued({ chatId, sequenceNumber }));
    dispatch(flushPendingReads());
  };
}

export function flushPendingReads(): AppThunk {
  return (dispatch, getState, { socket }) => {
    for (const [chatId, sequenceNumber] of Object.entries(getState().chat.stored.pendingReads)) {
      const settleRead = () => dispatch(readSettled({ chatId, sequenceNumber }));
      const position = { chatId, sequenceNumber };
      const request: Promise<unknown> = isSupportChat(getState().session.me, chatId)
        ? dispatch(
            supportApi.endpoints.markSupportRead.initiate(position, { track: false }),
          ).unwrap()
        : socket.emit("read", position);
      request.then(settleRead, (error: ApiError) => {
        if (!isRetryable(error)) settleRead();
      });
    }
  };
}
