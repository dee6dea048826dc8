import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas, UserSummary } from "../../api/types";
import { Column } from "../../components/Stack";
import type { Offer } from "../../domain/offers";
import { formatTime } from "../../i18n/dates";
import { EventRow } from "../common/EventRow";
import { AcceptedOfferCard } from "./AcceptedOfferCard";
import { OfferCard } from "./OfferCard";
import { useChatOffers } from "./useChatOffers";

interface Props {
  message: Schemas["OfferMessage"];
  otherUser: UserSummary;
  /** The offers of the chat's loaded rows. */
  offers: Offer[];
}

export function OfferRow({
  message: { kind, offer, sentAt },
  otherUser,
  offers,
}: Props): ReactElement {
  const { t } = useTranslation();
  const time = formatTime(sentAt);
  switch (kind) {
    case "offer":
      return <OfferVersions offer={offer} otherUser={otherUser} offers={offers} />;
    case "hire_ended":
      return <EventRow icon="flag-outline" label={t("hires.end.event")} status={time} />;
    case "offer_answer": {
      if (offer.status === "accepted") return <AcceptedOfferCard offer={offer} />;
      const label = t(
        offer.status === "declined" ? "offers.decline.event" : "offers.withdraw.event",
      );
      return <EventRow icon="close-circle-outline" label={label} status={time} />;
    }
  }
}

/** The row's offer, followed by any later version whose own row has not arrived yet. */
function OfferVersions({ offer, otherUser, offers }: Omit<Props, "message"> & { offer: Offer }) {
  const currentOffers = useChatOffers(offer.chatId, [offer, ...offers]);
  const isLastLoaded = offers.every(({ version }) => version <= offer.version);
  const shownOffers = currentOffers.filter(
    ({ version }) => version === offer.version || (isLastLoaded && version > offer.version),
  );
  return (
    <Column gap="sm">
      {shownOffers.map((shownOffer) => (
        <OfferCard key={shownOffer.id} offer={shownOffer} otherUser={otherUser} />
      ))}
    </Column>
  );
}
