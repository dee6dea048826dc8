import { api, storeResponse } from "./client";
import { guidesApi } from "./guides";
import { sendRequest } from "./request";
import type { ApiThunk } from "./thunk";
import type { Language, Schemas } from "./types";

// This timeout exceeds the server's timeout for the translator.
export const TRANSLATION_TIMEOUT_MS = 35_000;

export type TranslationSource = Schemas["TranslationInput"]["source"];

/** `language` is not sent. It is in the cache key, so that a change refetches. */
export interface TranslationQuery {
  source: TranslationSource;
  id: string;
  text: string;
  language: Language;
}

interface TranslationResult {
  data?: Schemas["TranslationResponse"];
  error?: unknown;
}

export const translationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTranslation: build.query({
      queryFn: ({ source, id, text }: TranslationQuery, context) =>
        sendRequest(context, "POST /translations", {
          // A message cannot be edited, and a phrase is shown in other words than it is stored.
          body: source === "message" ? { source, id } : { source, id, text },
          timeout: TRANSLATION_TIMEOUT_MS,
        }),
      onQueryStarted: (query, lifecycle) =>
        storeResponse(lifecycle, (translation) => storeGuideTranslation(query, translation)),
    }),
  }),
});

/** Sends one request outside a component. store/translationSlice.ts stores its result. */
export function fetchTranslation(query: TranslationQuery): ApiThunk<Promise<TranslationResult>> {
  return async (dispatch) => {
    // A reconnect would abort a request that has no subscriber.
    const request = dispatch(
      translationsApi.endpoints.getTranslation.initiate(query, {
        forceRefetch: true,
        subscriptionOptions: { refetchOnReconnect: false },
      }),
    );
    const { data, error } = await request;
    request.unsubscribe();
    return { data, error };
  };
}

/** Adds the translation of a guide's text to that guide, so that it also opens offline. */
function storeGuideTranslation(
  { source, id, text }: TranslationQuery,
  translation: Schemas["TranslationResponse"],
): ApiThunk {
  return (dispatch, getState) => {
    if (source !== "guide_text" && source !== "guide_allergies") return;
    const field = source === "guide_text" ? "text" : "allergies";
    for (const hireId of guidesApi.util.selectCachedArgsForQuery(getState(), "getGuide")) {
      dispatch(
        guidesApi.util.updateQueryData("getGuide", hireId, (guide) => {
          const entry = guide?.entries.find((candidate) => candidate.id === id);
          if (entry?.[field] !== text) return;
          entry[`${field}Translations`][translation.language] = translation.text;
        }),
      );
    }
  };
}

export const { useGetTranslationQuery } = translationsApi;
