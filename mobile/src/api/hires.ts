import type { Hire } from "../domain/hires";
import type { AppThunk } from "../store";
import { fetchAllPages } from "./allPages";
import { api } from "./client";
import type { Schemas } from "./types";

export const hiresApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHires: build.query<Schemas["HirePage"], void>({
      queryFn: (_argument, _queryApi, _options, sendRequest) =>
        fetchAllPages<Schemas["HirePage"]>(sendRequest, "/hires"),
      providesTags: ["Hires", "Persisted"],
    }),
    getNegotiation: build.query<Schemas["OfferPage"], string>({
      queryFn: (hireId, _queryApi, _options, sendRequest) =>
        fetchAllPages<Schemas["OfferPage"]>(sendRequest, `/hires/${hireId}/offers`),
    }),
    endHire: build.mutation<Hire, string>({
      query: (hireId) => ({ method: "POST", url: `/hires/${hireId}/end` }),
      invalidatesTags: ["Hires", "Chats"],
    }),
  }),
});

/** Shows a hire that the user just created or ended, before the list is fetched again. */
export function storeHire(hire: Hire): AppThunk {
  return (dispatch) => {
    dispatch(
      hiresApi.util.updateQueryData("getHires", undefined, (page) => {
        page.items = [hire, ...page.items.filter(({ id }) => id !== hire.id)];
      }),
    );
  };
}

export const { useGetHiresQuery, useGetNegotiationQuery, useEndHireMutation } = hiresApi;
