import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import type { QueryOf, Schemas } from "./types";

type Decision<Input> = Input & { helperId: string };

export type ReviewStage = NonNullable<QueryOf<"list_review_queue">["stage"]>;

const DECISION_TAGS = ["Reviews", "Users", "AuditLog"] as const;

const reviewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReviewQueue: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: stage, pageParam }: PageArguments<ReviewStage>, context) =>
        sendRequest(context, "GET /admin/reviews", { query: { stage, cursor: pageParam } }),
      providesTags: ["Reviews"],
    }),
    getProfileReview: build.query({
      queryFn: (helperId: string, context) =>
        sendRequest(context, "GET /admin/reviews/{helper_id}", { path: { helper_id: helperId } }),
      providesTags: ["Reviews"],
      keepUnusedDataFor: 0,
    }),
    approveProfile: build.mutation({
      queryFn: ({ helperId, ...body }: Decision<Schemas["ApprovalInput"]>, context) =>
        sendRequest(context, "POST /admin/reviews/{helper_id}/approval", {
          path: { helper_id: helperId },
          body,
        }),
      invalidatesTags: DECISION_TAGS,
    }),
    startBackgroundCheck: build.mutation({
      queryFn: ({ helperId, ...body }: Decision<Schemas["ChecklistInput"]>, context) =>
        sendRequest(context, "POST /admin/reviews/{helper_id}/background-check", {
          path: { helper_id: helperId },
          body,
        }),
      invalidatesTags: DECISION_TAGS,
    }),
    rejectProfile: build.mutation({
      queryFn: ({ helperId, ...body }: Decision<Schemas["RejectionInput"]>, context) =>
        sendRequest(context, "POST /admin/reviews/{helper_id}/rejection", {
          path: { helper_id: helperId },
          body,
        }),
      invalidatesTags: DECISION_TAGS,
    }),
  }),
});

export const {
  useListReviewQueueInfiniteQuery,
  useGetProfileReviewQuery,
  useApproveProfileMutation,
  useRejectProfileMutation,
  useStartBackgroundCheckMutation,
} = reviewsApi;
