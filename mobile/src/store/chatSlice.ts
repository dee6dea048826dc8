import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { attachmentsApi } from "../api/attachments";
import { translationsApi } from "../api/translations";
import type { Message } from "../api/types";
import { applyAttachmentDeletions } from "../domain/messageAttachments";
import { mergeMessages } from "../domain/messageHistory";

/** A closed chat keeps this many messages, so that reopening it costs the same at any length. */
export const RETAINED_MESSAGE_COUNT = 100;

/** Each record is keyed by chat id. */
interface StoredChatState {
  drafts: Record<string, string>;
  isAutoTranslated: Record<string, boolean>;
  /** Read positions that the server has not acknowledged. */
  pendingReads: Record<string, number>;
  /** The caller of `usePhotoPicker` whose camera or gallery is open. */
  openPhotoPickerId?: string;
}

interface ChatState {
  stored: StoredChatState;
  histories: Record<string, Message[]>;
  /** The user's choice to show or hide a translation, by "<source>:<id>". */
  isTranslationShown: Record<string, boolean>;
  /** The chats in which the user has pressed Translate in this session. */
  translatedChatIds: Record<string, true>;
  /** The attachments that the user tapped to load, in spite of a blur or the data saver. */
  requestedAttachmentIds: Record<string, true>;
  /** The progress of each running upload, from 0 to 1, by attachment id. */
  uploadFractions: Record<string, number>;
}

type ChatAction<Payload = object> = PayloadAction<{ chatId: string } & Payload>;

const initialState: ChatState = {
  stored: { drafts: {}, isAutoTranslated: {}, pendingReads: {} },
  histories: {},
  isTranslationShown: {},
  translatedChatIds: {},
  requestedAttachmentIds: {},
  uploadFractions: {},
};

/** Reads the history without Immer's proxies, which are slow over long lists. */
function readHistory(state: ChatState, chatId: string): Message[] {
  return original(state)?.histories[chatId] ?? [];
}

export const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    chatStateRestored(state, { payload }: PayloadAction<StoredChatState>) {
      state.stored = payload;
    },
    messagesReceived(state, { payload }: ChatAction<{ messages: Message[] }>) {
      const history = readHistory(state, payload.chatId);
      state.histories[payload.chatId] = mergeMessages(history, payload.messages);
    },
    /** Drops what precedes the page, since a gap may lie between them. */
    historyRestarted(state, { payload }: ChatAction<{ messages: Message[] }>) {
      const firstNumber = payload.messages[0]?.sequenceNumber ?? 0;
      const history = readHistory(state, payload.chatId).filter(
        ({ sequenceNumber }) => sequenceNumber >= firstNumber,
      );
      state.histories[payload.chatId] = mergeMessages(history, payload.messages);
    },
    chatClosed(state, { payload: { chatId } }: ChatAction) {
      const history = readHistory(state, chatId);
      if (history.length <= RETAINED_MESSAGE_COUNT) return;
      state.histories[chatId] = history.slice(-RETAINED_MESSAGE_COUNT);
    },
    draftChanged({ stored }, { payload: { chatId, text } }: ChatAction<{ text: string }>) {
      if (text === "") delete stored.drafts[chatId];
      else stored.drafts[chatId] = text;
    },
    autoTranslationChanged({ stored }, { payload }: ChatAction<{ isOn: boolean }>) {
      stored.isAutoTranslated[payload.chatId] = payload.isOn;
    },
    translatePressed(state, { payload: { chatId } }: ChatAction) {
      state.translatedChatIds[chatId] = true;
    },
    readQueued({ stored }, { payload }: ChatAction<{ sequenceNumber: number }>) {
      stored.pendingReads[payload.chatId] = payload.sequenceNumber;
    },
    readSettled({ stored }, { payload }: ChatAction<{ sequenceNumber: number }>) {
      const isLatest = stored.pendingReads[payload.chatId] === payload.sequenceNumber;
      if (isLatest) delete stored.pendingReads[payload.chatId];
    },
    photoPickerChanged({ stored }, { payload: pickerId }: PayloadAction<string | undefined>) {
      stored.openPhotoPickerId = pickerId;
    },
    attachmentRequested(state, { payload: attachmentId }: PayloadAction<string>) {
      state.requestedAttachmentIds[attachmentId] = true;
    },
    uploadProgressChanged(
      { uploadFractions },
      { payload }: PayloadAction<{ attachmentId: string; fraction: number | null }>,
    ) {
      if (payload.fraction === null) delete uploadFractions[payload.attachmentId];
      else uploadFractions[payload.attachmentId] = payload.fraction;
    },
    translationVisibilityChanged(
      state,
      { payload }: PayloadAction<{ key: string; isShown: boolean }>,
    ) {
      state.isTranslationShown[payload.key] = payload.isShown;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(
        attachmentsApi.endpoints.listDeletedAttachments.matchFulfilled,
        (state, { meta, payload: { messageIds } }) => {
          const chatId = meta.arg.originalArgs;
          state.histories[chatId] = applyAttachmentDeletions(
            readHistory(state, chatId),
            messageIds,
          );
        },
      )
      // A translation is stored with its message, so that it also opens offline.
      .addMatcher(
        translationsApi.endpoints.getTranslation.matchFulfilled,
        (state, { meta, payload: { language, text } }) => {
          if (meta.arg.originalArgs.source !== "message") return;
          for (const chatId of Object.keys(state.histories)) {
            const index = readHistory(state, chatId).findIndex(
              ({ id }) => id === meta.arg.originalArgs.id,
            );
            const message = state.histories[chatId]?.[index];
            if (message) message.translations[language] = text;
          }
        },
      ),
});

export const {
  chatStateRestored,
  messagesReceived,
  historyRestarted,
  chatClosed,
  draftChanged,
  autoTranslationChanged,
  translatePressed,
  readQueued,
  readSettled,
  photoPickerChanged,
  attachmentRequested,
  uploadProgressChanged,
  translationVisibilityChanged,
} = chatSlice.actions;
