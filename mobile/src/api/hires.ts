import type { Hire } from "../domain/hires";
import { api, storeResponse } from "./client";
import { fetchAllPages, sendRequest } from "./request";
import { getChatTags, type Tag } from "./tags";
import type { ApiThunk } from "./thunk";

/** Covers what a change of the hire's last working day outdates. */
function getEndingTags(hireId: string): Tag[] {
  return ["Hires", { type: "Calendar", id: hireId }, { type: "PayStatements", id: hireId }];
}

export const hiresApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHires: build.query({
      queryFn: (_argument: void, context) => fetchAllPages(context, "GET /hires"),
      providesTags: ["Hires"],
    }),
    getNegotiation: build.query({
      queryFn: (hireId: string, context) =>
        fetchAllPages(context, "GET /hires/{hire_id}/offers", { path: { hire_id: hireId } }),
      providesTags: ["Hires"],
    }),
    endHire: build.mutation({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "POST /hires/{hire_id}/end", { path: { hire_id: hireId } }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeHire),
      invalidatesTags: (hire, _error, hireId) => [
        ...getEndingTags(hireId),
        ...getChatTags(hire?.offer.chatId),
      ],
    }),
    giveNotice: build.mutation({
      queryFn: ({ hireId, ...body }: { hireId: string; lastWorkingDay: string }, context) =>
        sendRequest(context, "PUT /hires/{hire_id}/notice", { path: { hire_id: hireId }, body }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeHire),
      invalidatesTags: (_hire, _error, { hireId }) => getEndingTags(hireId),
    }),
    withdrawNotice: build.mutation({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "DELETE /hires/{hire_id}/notice", { path: { hire_id: hireId } }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeHire),
      invalidatesTags: (_hire, _error, hireId) => getEndingTags(hireId),
    }),
  }),
});

/** Shows a hire that the user just created or changed, before the list is fetched again. */
export function storeHire(hire: Hire): ApiThunk {
  return (dispatch) => {
    dispatch(
      hiresApi.util.updateQueryData("getHires", undefined, (page) => {
        page.items = [hire, ...page.items.filter(({ id }) => id !== hire.id)];
      }),
    );
  };
}

export const {
  useGetHiresQuery,
  useGetNegotiationQuery,
  useEndHireMutation,
  useGiveNoticeMutation,
  useWithdrawNoticeMutation,
} = hiresApi;
