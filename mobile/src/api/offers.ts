import { mergeOffers, type Offer } from "../domain/offers";
import { api, storeResponse } from "./client";
import { storeHire } from "./hires";
import { sendRequest } from "./request";
import { getChatTags, type Tag } from "./tags";
import type { ApiThunk } from "./thunk";
import type { Schemas } from "./types";

// The count covers an open offer and the one that it counters.
const LATEST_OFFER_COUNT = 2;

interface SendOfferArguments {
  chatId: string;
  counteredOfferId?: string;
  offer: Schemas["OfferInput"];
}

interface ReviseOfferArguments {
  offerId: string;
  offer: Schemas["OfferInput"];
}

function getOfferTags(chatId: string | undefined): Tag[] {
  return [{ type: "Offers", id: chatId }, ...getChatTags(chatId)];
}

// An error invalidates the tags too, so after a 409 the chat shows the current offer.
const offersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLatestOffers: build.query<Offer[], string>({
      async queryFn(chatId, context) {
        const { data, error } = await sendRequest(context, "GET /chats/{chat_id}/offers", {
          path: { chat_id: chatId },
          query: { limit: LATEST_OFFER_COUNT },
        });
        return error ? { error } : { data: data.items };
      },
      providesTags: (_offers, _error, chatId) => [{ type: "Offers", id: chatId }],
    }),
    getOfferDefaults: build.query({
      queryFn: (chatId: string, context) =>
        sendRequest(context, "GET /chats/{chat_id}/offer-defaults", { path: { chat_id: chatId } }),
      providesTags: ["JobPosts"],
    }),
    sendOffer: build.mutation({
      queryFn: ({ chatId, counteredOfferId, offer }: SendOfferArguments, context) =>
        counteredOfferId
          ? sendRequest(context, "POST /offers/{offer_id}/counter", {
              path: { offer_id: counteredOfferId },
              body: offer,
            })
          : sendRequest(context, "POST /chats/{chat_id}/offers", {
              path: { chat_id: chatId },
              body: offer,
            }),
      invalidatesTags: (_offer, _error, { chatId }) => getOfferTags(chatId),
    }),
    reviseOffer: build.mutation({
      queryFn: ({ offerId, offer }: ReviseOfferArguments, context) =>
        sendRequest(context, "POST /offers/{offer_id}/revise", {
          path: { offer_id: offerId },
          body: offer,
        }),
      invalidatesTags: (offer) => getOfferTags(offer?.chatId),
    }),
    refuseOffer: build.mutation({
      queryFn: (
        { offerId, action }: { offerId: string; action: "decline" | "withdraw" },
        context,
      ) =>
        sendRequest(context, `POST /offers/{offer_id}/${action}`, { path: { offer_id: offerId } }),
      invalidatesTags: (offer) => getOfferTags(offer?.chatId),
    }),
    acceptOffer: build.mutation({
      queryFn: (offerId: string, context) =>
        sendRequest(context, "POST /offers/{offer_id}/accept", { path: { offer_id: offerId } }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeHire),
      invalidatesTags: (hire) => ["Hires", ...getOfferTags(hire?.offer.chatId)],
    }),
  }),
});

export function storeOffer(offer: Offer): ApiThunk {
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
  useGetOfferDefaultsQuery,
  useSendOfferMutation,
  useReviseOfferMutation,
  useRefuseOfferMutation,
  useAcceptOfferMutation,
} = offersApi;
