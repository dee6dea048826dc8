import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { UserSummary } from "../../api/types";
import { Sheet } from "../../components/Sheet";
import { collectOffers } from "../../domain/messageHistory";
import { getUserName } from "../../i18n/labels";
import { useAppSelector } from "../../store/hooks";
import { OfferFormSheet } from "./OfferFormSheet";
import { getOfferTitle } from "./offerLabels";
import { TermsTable } from "./TermsTable";

interface Props {
  chatId: string;
  otherUser: UserSummary;
  onClose: () => void;
}

/** The form of a new offer or a counter-offer, or the user's own offer while it is open. */
export function OfferSheet({ chatId, otherUser, onClose }: Props) {
  const { t } = useTranslation();
  const messages = useAppSelector((state) => state.chat.histories[chatId]);
  // `lastOffer` is fixed at mount, so that an event never replaces a form that the user is filling
  // in.
  const [lastOffer] = useState(() => collectOffers(messages ?? []).at(-1));

  if (lastOffer?.status === "sent" && lastOffer.fromId !== otherUser.id) {
    return (
      <Sheet
        isVisible
        title={getOfferTitle(t, lastOffer, otherUser)}
        subtitle={t("offers.card.waiting", { name: getUserName(t, otherUser) })}
        onClose={onClose}
      >
        <TermsTable offer={lastOffer} />
      </Sheet>
    );
  }
  return (
    <OfferFormSheet chatId={chatId} otherUser={otherUser} lastOffer={lastOffer} onClose={onClose} />
  );
}
