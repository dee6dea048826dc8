import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";

import type { OutboxItem, OutboxMessage, OutboxWrite } from "../domain/outbox";

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: [] as OutboxItem[],
  reducers: {
    outboxRestored: (_items, { payload }: PayloadAction<OutboxItem[]>) => payload,
    writeQueued: {
      prepare: (write: OutboxWrite) => ({
        payload: {
          ...write,
          id: randomUUID(),
          createdAt: new Date().toISOString(),
          errorCode: null,
        },
      }),
      reducer: (items, { payload }: PayloadAction<OutboxItem>) => [...items, payload],
    },
    writeFailed: (items, { payload }: PayloadAction<{ id: string; errorCode: string }>) =>
      items.map((item) => (item.id === payload.id ? { ...item, ...payload } : item)),
    writeRetried: (items, { payload: id }: PayloadAction<string>) =>
      items.map((item) => (item.id === id ? { ...item, errorCode: null } : item)),
    writeRemoved: (items, { payload: id }: PayloadAction<string>) =>
      items.filter((item) => item.id !== id),
  },
  selectors: {
    /** The number of messages, ticks and swipes that a sign-out would discard. */
    selectUnsentCount: (items) => items.filter(({ kind }) => kind !== "languages").length,
    /** The chat language that the user chose last, until the server acknowledges it. */
    selectPendingChatLanguage: (items) =>
      items
        .filter((item) => item.kind === "languages")
        .findLast(({ languages }) => languages.chatLang)?.languages.chatLang,
  },
});

export const { outboxRestored, writeQueued, writeFailed, writeRetried, writeRemoved } =
  outboxSlice.actions;
export const { selectUnsentCount, selectPendingChatLanguage } = outboxSlice.selectors;

export function filterChatMessages(items: OutboxItem[], chatId: string): OutboxMessage[] {
  return items.filter(
    (item): item is OutboxMessage => item.kind === "message" && item.chatId === chatId,
  );
}
