import type { Reference, ReferencePart } from "../domain/references";
import { api, CURSOR_PAGINATION } from "./client";
import type { Schemas } from "./types";

export type HireReferences = Schemas["HireReferencesResponse"];

interface Target {
  referenceId: string;
}

const referencesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReferences: build.infiniteQuery<Schemas["ReferencePage"], string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: userId, pageParam: cursor }) => ({
        url: `/users/${userId}/references`,
        params: { cursor },
      }),
      providesTags: ["References"],
    }),
    getHireReferences: build.query<HireReferences, string>({
      query: (hireId) => ({ url: `/hires/${hireId}/references` }),
      providesTags: ["References"],
    }),
    createReference: build.mutation<HireReferences, { hireId: string } & Schemas["ReferenceInput"]>(
      {
        query: ({ hireId, ...data }) => ({
          method: "POST",
          url: `/hires/${hireId}/references`,
          data,
        }),
        invalidatesTags: ["References"],
      },
    ),
    replyToReference: build.mutation<Reference, Target & Schemas["ReferenceReplyInput"]>({
      query: ({ referenceId, ...data }) => ({
        method: "PUT",
        url: `/references/${referenceId}/reply`,
        data,
      }),
      invalidatesTags: ["References"],
    }),
    reportReference: build.mutation<void, Target & Schemas["ReferenceReportInput"]>({
      query: ({ referenceId, ...data }) => ({
        method: "POST",
        url: `/references/${referenceId}/reports`,
        data,
      }),
    }),
    removeReference: build.mutation<void, Target & { part: ReferencePart }>({
      query: ({ referenceId, part }) => ({
        method: "DELETE",
        url: `/admin/references/${referenceId}${part === "reply" ? "/reply" : ""}`,
      }),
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
