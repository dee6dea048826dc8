import { api } from "./client";
import { sendRequest } from "./request";
import { TRANSLATION_TIMEOUT_MS } from "./translations";
import type { Language } from "./types";

/** `language` is not sent. It is in the cache key, so that a change refetches. */
interface EvidenceTranslationQuery {
  reportId: string;
  text: string;
  language: Language;
}

const evidenceApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEvidenceTranslation: build.query({
      queryFn: ({ reportId, text }: EvidenceTranslationQuery, context) =>
        sendRequest(context, "POST /admin/reports/{report_id}/translations", {
          path: { report_id: reportId },
          body: { text },
          timeout: TRANSLATION_TIMEOUT_MS,
        }),
    }),
  }),
});

export const { useGetEvidenceTranslationQuery } = evidenceApi;
