import { api } from "./client";
import { sendRequest } from "./request";
import type { Language, Schemas } from "./types";

// Longer than the server waits for the translator.
const TRANSLATION_TIMEOUT_MS = 35_000;

export type TranslationSource = Schemas["TranslationInput"]["source"];

/** `text` and `language` are not sent. They are in the cache key, so a change of either refetches. */
type TranslationQuery = Schemas["TranslationInput"] & { text: string; language: Language };

export const translationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTranslation: build.query({
      queryFn: ({ source, id }: TranslationQuery, context) =>
        sendRequest(context, "POST /translations", {
          body: { source, id },
          timeout: TRANSLATION_TIMEOUT_MS,
        }),
    }),
  }),
});

export const { useGetTranslationQuery } = translationsApi;
