import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import { getHelperCardTags } from "./tags";
import type { ApiThunk } from "./thunk";

export const shortlistApi = api.injectEndpoints({
  endpoints: (build) => ({
    getShortlist: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /shortlist", { query: { cursor: pageParam } }),
      providesTags: (list) => [
        "Shortlist",
        ...getHelperCardTags(list?.pages.flatMap(({ items }) => items)),
      ],
    }),
    saveShortlistNote: build.mutation({
      queryFn: ({ helperId, text }: { helperId: string; text: string }, context) =>
        sendRequest(context, "PUT /shortlist/{helper_id}/note", {
          path: { helper_id: helperId },
          body: { text },
        }),
      invalidatesTags: ["Shortlist"],
    }),
  }),
});

export function removeFromShortlist(helperId: string): ApiThunk {
  return (dispatch) => {
    dispatch(
      shortlistApi.util.updateQueryData("getShortlist", undefined, ({ pages }) => {
        if (!pages.some(({ items }) => items.some(({ id }) => id === helperId))) return;
        for (const page of pages) {
          page.items = page.items.filter(({ id }) => id !== helperId);
          page.totalCount -= 1;
        }
      }),
    );
  };
}
