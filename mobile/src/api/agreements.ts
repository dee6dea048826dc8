import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import type { Schemas } from "./types";

export type Agreement = Schemas["AgreementResponse"];

export const agreementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAgreements: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /agreements", { query: { cursor: pageParam } }),
      providesTags: ["Hires"],
    }),
    getAgreement: build.query({
      queryFn: ({ hireId, termsId }: { hireId: string; termsId?: string }, context) =>
        sendRequest(context, "GET /hires/{hire_id}/agreement", {
          path: { hire_id: hireId },
          query: { termsId },
        }),
      providesTags: ["Hires"],
    }),
  }),
});

export const { useListAgreementsInfiniteQuery, useGetAgreementQuery, useLazyGetAgreementQuery } =
  agreementsApi;
