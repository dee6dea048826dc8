import { api } from "./client";
import { sendRequest } from "./request";
import type { Schemas } from "./types";

export const labourLawApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLabourLaw: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /labour-law"),
    }),
    previewTerms: build.query({
      queryFn: (body: Schemas["TermsDraft"], context) =>
        sendRequest(context, "POST /terms-preview", { body }),
    }),
  }),
});

/** Reads the figures that the session loads at its start. They are undefined until then. */
export function useLabourLaw() {
  return labourLawApi.endpoints.getLabourLaw.useQueryState().data;
}

export const { usePreviewTermsQuery } = labourLawApi;
