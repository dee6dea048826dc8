import { useGetHiresQuery } from "../../api/hires";
import type { Hire } from "../../domain/hires";
import type { Offer } from "../../domain/offers";

/** Returns the hire that `offer` started, or whose terms it changes. */
export function useOfferHire(offer: Offer): Hire | undefined {
  const { data } = useGetHiresQuery(undefined, { refetchOnMountOrArgChange: false });
  const chatHires = data?.items.filter((hire) => hire.offer.chatId === offer.chatId);
  // A pair's hires are listed newest first.
  return chatHires?.find((hire) =>
    offer.isTermsChange ? hire.offer.version < offer.version : hire.offer.id === offer.id,
  );
}

/** Gives a first proposal of new terms the hire's terms as its previous version. */
export function useComparedOffer(offer: Offer): Offer {
  const hire = useOfferHire(offer);
  if (!hire || !offer.isTermsChange || offer.counteredOffer) return offer;
  const terms = hire.upcomingTerms ?? hire.terms;
  return { ...offer, counteredOffer: { ...terms, startDate: offer.startDate } };
}
