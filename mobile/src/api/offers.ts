import type { Hire } from "../domain/hires";
import { mergeOffers, type Offer } from "../domain/offers";
import type { AppThunk } from "../store";
import { api } from "./client";
import type { Schemas } from "./types";

// An open offer and the one that it counters.
const LATEST_OFFER_COUNT = 2;

interface SendOfferArguments {
  chatId: string;
  counteredOfferId?: string;
  offer: Schemas["OfferInput"];
}

// A refusal invalidates the tags too, so after a 409 the chat shows the current offer.
const offersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLatestOffers: build.query<Offer[], string>({
      query: (chatId) => ({
        url: `/chats/${chatId}/offers`,
        params: { limit: LATEST_OFFER_COUNT },
      }),
      transformResponse: (page: Schemas["OfferPage"]) => page.items,
      providesTags: ["Offers"],
    }),
    sendOffer: build.mutation<Offer, SendOfferArguments>({
      query: ({ chatId, counteredOfferId, offer }) => ({
        method: "POST",
        url: counteredOfferId ? `/offers/${counteredOfferId}/counter` : `/chats/${chatId}/offers`,
        data: offer,
      }),
      invalidatesTags: ["Offers", "Chats"],
    }),
    refuseOffer: build.mutation<Offer, { offerId: string; action: "decline" | "withdraw" }>({
      query: ({ offerId, action }) => ({ method: "POST", url: `/offers/${offerId}/${action}` }),
      invalidatesTags: ["Offers", "Chats"],
    }),
    acceptOffer: build.mutation<Hire, string>({
      query: (offerId) => ({ method: "POST", url: `/offers/${offerId}/accept` }),
      invalidatesTags: ["Offers", "Chats", "Hires"],
    }),
  }),
});

export function storeOffer(offer: Offer): AppThunk {
  return (dispatch) => {
    dispatch(
      offersApi.util.updateQueryData("getLatestOffers", offer.chatId, (offers) =>
        mergeOffers([...offers, offer]),
      ),
    );
  };
}

export const {
  useGetLatestOffersQuery,
  useSendOfferMutation,
  useRefuseOfferMutation,
  useAcceptOfferMutation,
} = offersApi;
