import { api, CURSOR_PAGINATION } from "./client";
import type { Schemas } from "./types";

type Decision<Input> = Input & { helperId: string };
type DecisionResult = Schemas["ReviewDecisionResult"];

const DECISION_TAGS = ["Reviews", "Users", "AuditLog"] as const;

const reviewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReviewQueue: build.infiniteQuery<Schemas["ReviewQueuePage"], void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: "/admin/reviews", params: { cursor: pageParam } }),
      providesTags: ["Reviews"],
    }),
    getProfileReview: build.query<Schemas["ProfileReview"], string>({
      query: (helperId) => ({ url: `/admin/reviews/${helperId}` }),
      providesTags: ["Reviews"],
      keepUnusedDataFor: 0,
    }),
    approveProfile: build.mutation<DecisionResult, Decision<Schemas["ApprovalInput"]>>({
      query: ({ helperId, ...data }) => ({
        method: "POST",
        url: `/admin/reviews/${helperId}/approval`,
        data,
      }),
      invalidatesTags: DECISION_TAGS,
    }),
    rejectProfile: build.mutation<DecisionResult, Decision<Schemas["RejectionInput"]>>({
      query: ({ helperId, ...data }) => ({
        method: "POST",
        url: `/admin/reviews/${helperId}/rejection`,
        data,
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
} = reviewsApi;
