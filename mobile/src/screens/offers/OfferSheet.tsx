import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { UserSummary } from "../../api/types";
import { Sheet } from "../../components/Sheet";
import { mergeOffers, type Offer } from "../../domain/offers";
import { getUserName } from "../../i18n/labels";
import { OfferFormSheet } from "./OfferFormSheet";
import { getOfferTitle } from "./offerLabels";
import { TermsTable } from "./TermsTable";

interface Props {
  chatId: string;
  peer: UserSummary;
  offers: Offer[];
  onClose: () => void;
}

/** The form of a new offer or a counter-offer, or the user's own offer while it is open. */
export function OfferSheet({ isVisible, ...props }: Props & { isVisible: boolean }) {
  return isVisible ? <VisibleOfferSheet {...props} /> : null;
}

function VisibleOfferSheet({ chatId, peer, offers, onClose }: Props) {
  const { t } = useTranslation();
  // Fixed at opening, so that an event never replaces a form that the user is filling in.
  const [lastOffer] = useState(() => mergeOffers(offers).at(-1));

  if (lastOffer?.status === "sent" && lastOffer.fromId !== peer.id) {
    return (
      <Sheet
        isVisible
        title={getOfferTitle(t, lastOffer, peer)}
        subtitle={t("offers.card.waiting", { name: getUserName(t, peer) })}
        onClose={onClose}
      >
        <TermsTable offer={lastOffer} />
      </Sheet>
    );
  }
  return <OfferFormSheet chatId={chatId} peer={peer} lastOffer={lastOffer} onClose={onClose} />;
}
