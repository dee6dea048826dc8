import type { Hire } from "../domain/hires";
import { api, storeResponse } from "./client";
import { fetchAllPages, sendRequest } from "./request";
import { getChatTags } from "./tags";
import type { ApiThunk } from "./thunk";

export const hiresApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHires: build.query({
      queryFn: (_argument: void, context) => fetchAllPages(context, "GET /hires"),
      providesTags: ["Hires"],
    }),
    getNegotiation: build.query({
      queryFn: (hireId: string, context) =>
        fetchAllPages(context, "GET /hires/{hire_id}/offers", { path: { hire_id: hireId } }),
    }),
    endHire: build.mutation({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "POST /hires/{hire_id}/end", { path: { hire_id: hireId } }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeHire),
      invalidatesTags: (hire) => ["Hires", ...getChatTags(hire?.offer.chatId)],
    }),
  }),
});

/** Shows a hire that the user just created or ended, before the list is fetched again. */
export function storeHire(hire: Hire): ApiThunk {
  return (dispatch) => {
    dispatch(
      hiresApi.util.updateQueryData("getHires", undefined, (page) => {
        page.items = [hire, ...page.items.filter(({ id }) => id !== hire.id)];
      }),
    );
  };
}

export const { useGetHiresQuery, useGetNegotiationQuery, useEndHireMutation } = hiresApi;
