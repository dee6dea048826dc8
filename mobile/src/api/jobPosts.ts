import { api, CURSOR_PAGINATION } from "./client";
import type { QueryOf, Schemas } from "./types";

export type JobPost = Schemas["JobPostResponse"];
export type JobBoardPost = Schemas["JobBoardPost"];
export type JobBoardFilters = Required<
  Pick<QueryOf<"list_job_board">, "districts" | "tasks" | "liveIn" | "salaryMin">
>;

// The latest post's salary range is part of the recommendation score.
const POST_TAGS = ["JobPosts", "Recommendations"] as const;

export const {
  useListJobPostsInfiniteQuery,
  useSaveJobPostMutation,
  useSetJobPostStatusMutation,
  useDeleteJobPostMutation,
  useListJobBoardInfiniteQuery,
  useGetJobBoardPostQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listJobPosts: build.infiniteQuery<Schemas["JobPostPage"], void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: "/job-posts", params: { cursor: pageParam } }),
      providesTags: ["JobPosts"],
    }),
    saveJobPost: build.mutation<JobPost, Schemas["NewJobPostInput"] & { isNew: boolean }>({
      query: ({ isNew, id, ...values }) =>
        isNew
          ? { method: "POST", url: "/job-posts", data: { id, ...values } }
          : { method: "PUT", url: `/job-posts/${id}`, data: values },
      invalidatesTags: POST_TAGS,
    }),
    setJobPostStatus: build.mutation<JobPost, Pick<JobPost, "id" | "status">>({
      query: ({ id, status }) => ({
        method: "PUT",
        url: `/job-posts/${id}/status`,
        data: { status },
      }),
      invalidatesTags: POST_TAGS,
    }),
    deleteJobPost: build.mutation<void, string>({
      query: (id) => ({ method: "DELETE", url: `/job-posts/${id}` }),
      invalidatesTags: POST_TAGS,
    }),
    listJobBoard: build.infiniteQuery<Schemas["JobBoardPage"], JobBoardFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: "/job-board",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["JobBoard"],
    }),
    getJobBoardPost: build.query<JobBoardPost, string>({
      query: (id) => ({ url: `/job-board/${id}` }),
      providesTags: ["JobBoard"],
    }),
  }),
});
