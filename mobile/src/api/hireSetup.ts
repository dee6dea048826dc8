import { api } from "./client";
import { sendRequest } from "./request";

const hireSetupApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHireSetup: build.query({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "GET /hires/{hire_id}/setup", { path: { hire_id: hireId } }),
      providesTags: (_setup, _error, id) => ["JobPosts", { type: "Tasks", id }],
    }),
    copyPreviousHire: build.mutation({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "POST /hires/{hire_id}/copy-previous", { path: { hire_id: hireId } }),
      invalidatesTags: (_result, _error, id) => [
        { type: "Tasks", id },
        { type: "Guide", id },
      ],
    }),
  }),
});

export const { useGetHireSetupQuery, useCopyPreviousHireMutation } = hireSetupApi;
