import { api, storeResponse } from "./client";
import { guidesApi } from "./guides";
import { sendRequest } from "./request";
import type { ApiThunk } from "./thunk";
import type { Language, Schemas } from "./types";

// This timeout exceeds the server's timeout for the translator.
export const TRANSLATION_TIMEOUT_MS = 35_000;

export type TranslationSource = Schemas["TranslationInput"]["source"];

/** `text` and `language` are not sent. They are in the cache key, so a change of either refetches. */
export type TranslationQuery = Schemas["TranslationInput"] & { text: string; language: Language };

export const translationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTranslation: build.query({
      queryFn: ({ source, id }: TranslationQuery, context) =>
        sendRequest(context, "POST /translations", {
          body: { source, id },
          timeout: TRANSLATION_TIMEOUT_MS,
        }),
      onQueryStarted: (query, lifecycle) =>
        storeResponse(lifecycle, (translation) => storeGuideTranslation(query, translation)),
    }),
  }),
});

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
