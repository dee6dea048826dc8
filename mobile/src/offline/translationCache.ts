/** Keeps the translations of users' texts on the phone. The least recently used is evicted. */
import { addListener } from "@reduxjs/toolkit";

import { type TranslationQuery, translationsApi } from "../api/translations";
import type { Language } from "../api/types";
import type { SessionController } from "../auth/sessionContext";
import { getTranslationKey } from "../domain/translations";
import { translationRequested, translationsRestored } from "../store/translationSlice";
import { openBoundedCache } from "./boundedCache";

// These translations are stored in their records, so that they are erased with them.
const SELF_STORING_SOURCE = /^(message|guide_|log_)/;

interface StoredTranslation {
  text: string;
  usedAt: number;
}

export const startTranslationCache: SessionController = async ({ store, storage }) => {
  const cache = await openBoundedCache<StoredTranslation>(
    storage,
    "translations",
    ({ usedAt }) => usedAt,
  );
  const writtenKeys = new Set<string>();

  /** Writes a translation at most once in a session. */
  function storeTranslation({ source, text }: TranslationQuery, language: Language) {
    const key = getTranslationKey(text, language);
    const translatedText = store.getState().translation.texts[key];
    if (translatedText === undefined || SELF_STORING_SOURCE.test(source)) return;
    if (writtenKeys.has(key)) return;
    writtenKeys.add(key);
    cache.setValue(key, { text: translatedText, usedAt: Date.now() });
  }

  const entries = cache.listEntries().map(({ key, value }) => [key, value.text]);
  store.dispatch(translationsRestored(Object.fromEntries(entries)));
  return [
    store.dispatch(
      addListener({
        matcher: translationsApi.endpoints.getTranslation.matchFulfilled,
        effect: ({ meta, payload }) => storeTranslation(meta.arg.originalArgs, payload.language),
      }),
    ),
    store.dispatch(
      addListener({
        actionCreator: translationRequested,
        effect: ({ payload }) => storeTranslation(payload, payload.language),
      }),
    ),
  ];
};
