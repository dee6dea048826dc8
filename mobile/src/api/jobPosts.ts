import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import type { JobBoardFilters, JobPost, Schemas } from "./types";

export const {
  useListJobPostsInfiniteQuery,
  useListJobAnswersInfiniteQuery,
  useSaveJobPostMutation,
  useSetJobPostStatusMutation,
  useDeleteJobPostMutation,
  useListJobBoardInfiniteQuery,
  useListFamilyBoardPostsInfiniteQuery,
  useGetJobBoardPostQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listJobPosts: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /job-posts", { query: { cursor: pageParam } }),
      providesTags: ["JobPosts", "JobAnswers"],
    }),
    listJobAnswers: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg, pageParam }: PageArguments<string>, context) =>
        sendRequest(context, "GET /job-posts/{job_post_id}/answers", {
          path: { job_post_id: queryArg },
          query: { cursor: pageParam },
        }),
      providesTags: ["JobAnswers"],
    }),
    saveJobPost: build.mutation({
      queryFn: (
        { isNew, id, ...values }: Schemas["NewJobPostInput"] & { isNew: boolean },
        context,
      ) =>
        isNew
          ? sendRequest(context, "POST /job-posts", { body: { id, ...values } })
          : sendRequest(context, "PUT /job-posts/{job_post_id}", {
              path: { job_post_id: id },
              body: values,
            }),
      invalidatesTags: ["JobPosts"],
    }),
    setJobPostStatus: build.mutation({
      queryFn: ({ id, status }: Pick<JobPost, "id" | "status">, context) =>
        sendRequest(context, "PUT /job-posts/{job_post_id}/status", {
          path: { job_post_id: id },
          body: { status },
        }),
      invalidatesTags: ["JobPosts"],
    }),
    deleteJobPost: build.mutation({
      queryFn: (id: string, context) =>
        sendRequest(context, "DELETE /job-posts/{job_post_id}", { path: { job_post_id: id } }),
      invalidatesTags: ["JobPosts"],
    }),
    listJobBoard: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg, pageParam }: PageArguments<JobBoardFilters>, context) =>
        sendRequest(context, "GET /job-board", { query: { ...queryArg, cursor: pageParam } }),
      providesTags: ["JobBoard"],
    }),
    listFamilyBoardPosts: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: familyId, pageParam }: PageArguments<string>, context) =>
        sendRequest(context, "GET /job-board", { query: { familyId, cursor: pageParam } }),
      providesTags: ["JobBoard"],
    }),
    getJobBoardPost: build.query({
      queryFn: (id: string, context) =>
        sendRequest(context, "GET /job-board/{job_post_id}", { path: { job_post_id: id } }),
      providesTags: ["JobBoard"],
    }),
  }),
});
