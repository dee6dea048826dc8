import type { FeedFilters } from "../domain/feedFilters";
import { api } from "./client";
import { sendRequest } from "./request";
import type { JobBoardFilters } from "./types";

export type MatchAlertFilters = { helperFilters: FeedFilters } | { jobFilters: JobBoardFilters };

export const { useGetMatchAlertQuery, useEnableMatchAlertMutation, useDisableMatchAlertMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getMatchAlert: build.query({
        queryFn: (_argument: void, context) => sendRequest(context, "GET /match-alert"),
        providesTags: ["MatchAlert"],
      }),
      enableMatchAlert: build.mutation({
        queryFn: (filters: MatchAlertFilters, context) =>
          "helperFilters" in filters
            ? sendRequest(context, "PUT /match-alert/helpers", { body: filters.helperFilters })
            : sendRequest(context, "PUT /match-alert/jobs", { body: filters.jobFilters }),
        invalidatesTags: ["MatchAlert"],
      }),
      disableMatchAlert: build.mutation({
        queryFn: (_argument: void, context) => sendRequest(context, "DELETE /match-alert"),
        invalidatesTags: ["MatchAlert"],
      }),
    }),
  });
