import type { ReferencePart } from "../domain/references";
import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import type { Schemas } from "./types";

export type HireReferences = Schemas["HireReferencesResponse"];

interface Target {
  referenceId: string;
}

const referencesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReferences: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: userId, pageParam }: PageArguments<string>, context) =>
        sendRequest(context, "GET /users/{user_id}/references", {
          path: { user_id: userId },
          query: { cursor: pageParam },
        }),
      providesTags: ["References"],
    }),
    getHireReferences: build.query({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "GET /hires/{hire_id}/references", { path: { hire_id: hireId } }),
      providesTags: (_references, _error, hireId) => [{ type: "HireReferences", id: hireId }],
    }),
    createReference: build.mutation({
      queryFn: ({ hireId, ...body }: { hireId: string } & Schemas["ReferenceInput"], context) =>
        sendRequest(context, "POST /hires/{hire_id}/references", {
          path: { hire_id: hireId },
          body,
        }),
      invalidatesTags: (_references, _error, { hireId }) => [
        "References",
        { type: "HireReferences", id: hireId },
      ],
    }),
    replyToReference: build.mutation({
      queryFn: ({ referenceId, ...body }: Target & Schemas["ReferenceReplyInput"], context) =>
        sendRequest(context, "PUT /references/{reference_id}/reply", {
          path: { reference_id: referenceId },
          body,
        }),
      invalidatesTags: ["References", "HireReferences"],
    }),
    reportReference: build.mutation({
      queryFn: ({ referenceId, ...body }: Target & Schemas["ReferenceReportInput"], context) =>
        sendRequest(context, "POST /references/{reference_id}/reports", {
          path: { reference_id: referenceId },
          body,
        }),
    }),
    removeReference: build.mutation({
      queryFn: ({ referenceId, part }: Target & { part: ReferencePart }, context) =>
        sendRequest(
          context,
          part === "reply"
            ? "DELETE /admin/references/{reference_id}/reply"
            : "DELETE /admin/references/{reference_id}",
          { path: { reference_id: referenceId } },
        ),
      invalidatesTags: ["References", "Reports", "AuditLog"],
    }),
  }),
});

export const {
  useListReferencesInfiniteQuery,
  useGetHireReferencesQuery,
  useCreateReferenceMutation,
  useReplyToReferenceMutation,
  useReportReferenceMutation,
  useRemoveReferenceMutation,
} = referencesApi;
