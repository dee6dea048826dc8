import { useGetLatestOffersQuery } from "../../api/offers";
import { mergeOffers, type Offer } from "../../domain/offers";

/** Brings the offers of a chat's loaded rows up to date. Only an open offer can still change. */
export function useChatOffers(chatId: string, loadedOffers: Offer[]): Offer[] {
  const hasOpenOffer = mergeOffers(loadedOffers).at(-1)?.status === "sent";
  const { currentData: latestOffers = [] } = useGetLatestOffersQuery(chatId, {
    skip: !hasOpenOffer,
  });
  return mergeOffers([...loadedOffers, ...latestOffers]);
}
