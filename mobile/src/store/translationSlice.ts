import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type TranslationQuery, translationsApi } from "../api/translations";
import { getTranslationKey, type TranslatedTexts } from "../domain/translations";

interface TranslationState {
  texts: TranslatedTexts;
  /** The keys whose latest request failed. */
  failedKeys: Record<string, true>;
}

const initialState: TranslationState = { texts: {}, failedKeys: {} };
const { getTranslation } = translationsApi.endpoints;

/** Adds a text to the queue in offline/translationQueue.ts, unless it is translated or queued. */
export const translationRequested = createAction<TranslationQuery>("translation/requested");

/** Holds the translations of every text except messages, which store their own. */
export const translationSlice = createSlice({
  name: "translation",
  initialState,
  reducers: {
    translationsRestored(state, { payload }: PayloadAction<TranslatedTexts>) {
      state.texts = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(translationRequested, (state, { payload: { text, language } }) => {
        delete state.failedKeys[getTranslationKey(text, language)];
      })
      .addMatcher(getTranslation.matchFulfilled, (state, { meta, payload }) => {
        const { source, text } = meta.arg.originalArgs;
        if (source === "message") return;
        state.texts[getTranslationKey(text, payload.language)] = payload.text;
      })
      .addMatcher(getTranslation.matchRejected, (state, { meta }) => {
        const { source, text, language } = meta.arg.originalArgs;
        // `meta.condition` marks a duplicate of a running request.
        if (source === "message" || meta.condition) return;
        state.failedKeys[getTranslationKey(text, language)] = true;
      }),
});

export const { translationsRestored } = translationSlice.actions;
