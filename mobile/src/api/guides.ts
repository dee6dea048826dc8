import type { Guide } from "../domain/guides";
import { api, storeResponse } from "./client";
import { sendRequest } from "./request";
import type { ApiThunk } from "./thunk";
import type { Schemas } from "./types";

export type GuideEntryInput =
  | { collection: "children"; fields: Schemas["GuideChildInput"] }
  | { collection: "notes"; fields: Schemas["GuideNoteInput"] }
  | { collection: "contacts"; fields: Schemas["GuideContactInput"] };

interface EntryIds {
  hireId: string;
  entryId: string;
}

export const guidesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * The result is null once the guide is closed. Unlike an error, null replaces the stored copy.
     */
    getGuide: build.query<Guide | null, string>({
      async queryFn(hireId, context) {
        const result = await sendRequest(context, "GET /hires/{hire_id}/guide", {
          path: { hire_id: hireId },
        });
        const isClosed = result.error?.code === "guide_closed" || result.error?.status === 404;
        return isClosed ? { data: null } : result;
      },
      providesTags: (_guide, _error, hireId) => [{ type: "Guide", id: hireId }],
    }),
    saveGuideEntry: build.mutation({
      queryFn: ({ hireId, entryId, collection, fields }: EntryIds & GuideEntryInput, context) =>
        sendRequest(context, `PUT /hires/{hire_id}/guide/${collection}/{entry_id}`, {
          path: { hire_id: hireId, entry_id: entryId },
          body: fields,
        }),
      onQueryStarted: ({ hireId }, lifecycle) =>
        storeResponse(lifecycle, (guide) => storeGuide(hireId, guide)),
    }),
    deleteGuideEntry: build.mutation({
      queryFn: ({ hireId, entryId }: EntryIds, context) =>
        sendRequest(context, "DELETE /hires/{hire_id}/guide/entries/{entry_id}", {
          path: { hire_id: hireId, entry_id: entryId },
        }),
      onQueryStarted: ({ hireId }, lifecycle) =>
        storeResponse(lifecycle, (guide) => storeGuide(hireId, guide)),
    }),
  }),
});

/** Replaces the cached guide, if there is one. */
export function storeGuide(hireId: string, guide: Guide | null): ApiThunk {
  return (dispatch) => {
    dispatch(guidesApi.util.updateQueryData("getGuide", hireId, () => guide));
  };
}

export const { useGetGuideQuery, useSaveGuideEntryMutation, useDeleteGuideEntryMutation } =
  guidesApi;
