import type { Guide } from "../domain/guides";
import type { AppThunk } from "../store";
import { api } from "./client";
import type { Schemas } from "./types";

export type GuideEntryInput =
  | { collection: "children"; fields: Schemas["GuideChildInput"] }
  | { collection: "notes"; fields: Schemas["GuideNoteInput"] }
  | { collection: "contacts"; fields: Schemas["GuideContactInput"] };

interface EntryAddress {
  hireId: string;
  entryId: string;
}

export const guidesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Null once the guide is closed. As data, it replaces the copy that the phone stores. */
    getGuide: build.query<Guide | null, string>({
      async queryFn(hireId, _queryApi, _options, sendRequest) {
        const { data, error } = await sendRequest({ url: `/hires/${hireId}/guide` });
        if (error?.code === "guide_closed" || error?.status === 404) return { data: null };
        return error ? { error } : { data: data as Guide };
      },
      providesTags: (_guide, _error, hireId) => [{ type: "Guide", id: hireId }, "Persisted"],
    }),
    saveGuideEntry: build.mutation<Guide, EntryAddress & GuideEntryInput>({
      query: ({ hireId, entryId, collection, fields }) => ({
        method: "PUT",
        url: `/hires/${hireId}/guide/${collection}/${entryId}`,
        data: fields,
      }),
    }),
    deleteGuideEntry: build.mutation<Guide, EntryAddress>({
      query: ({ hireId, entryId }) => ({
        method: "DELETE",
        url: `/hires/${hireId}/guide/entries/${entryId}`,
      }),
    }),
  }),
});

/** Replaces the cached guide, if there is one. */
export function storeGuide(hireId: string, guide: Guide | null): AppThunk {
  return (dispatch) => {
    dispatch(guidesApi.util.updateQueryData("getGuide", hireId, () => guide));
  };
}

export const { useGetGuideQuery, useSaveGuideEntryMutation, useDeleteGuideEntryMutation } =
  guidesApi;
