import { useTranslation } from "react-i18next";

import type { Message } from "../../api/chats";
import type { UserSummary } from "../../api/types";
import { Column } from "../../components/Stack";
import type { Offer } from "../../domain/offers";
import { formatTime } from "../../i18n/dates";
import { EventRow } from "../chats/EventRow";
import { AcceptedOfferCard } from "./AcceptedOfferCard";
import { OfferCard } from "./OfferCard";
import { useChatOffers } from "./useChatOffers";

interface Props {
  message: Message;
  offer: Offer;
  peer: UserSummary;
  /** The offers of the chat's loaded rows. */
  offers: Offer[];
}

/** A timeline row of the kind offer, offer_answer or hire_ended. */
export function OfferRow({ message: { kind, sentAt }, offer, peer, offers }: Props) {
  const { t } = useTranslation();
  if (kind === "offer") return <OfferVersions offer={offer} peer={peer} offers={offers} />;

  const time = formatTime(sentAt);
  if (kind === "hire_ended") {
    return <EventRow icon="flag-outline" label={t("hires.end.event")} status={time} />;
  }
  if (offer.status === "accepted") return <AcceptedOfferCard offer={offer} />;
  const label = t(offer.status === "declined" ? "offers.decline.event" : "offers.withdraw.event");
  return <EventRow icon="close-circle-outline" label={label} status={time} />;
}

/** The row's offer, followed by any later version whose own row has not arrived yet. */
function OfferVersions({ offer, peer, offers }: Omit<Props, "message">) {
  const currentOffers = useChatOffers(offer.chatId, [offer, ...offers]);
  const isLastLoaded = offers.every(({ version }) => version <= offer.version);
  const shownOffers = currentOffers.filter(
    ({ version }) => version === offer.version || (isLastLoaded && version > offer.version),
  );
  return (
    <Column gap="sm">
      {shownOffers.map((shownOffer) => (
        <OfferCard key={shownOffer.id} offer={shownOffer} peer={peer} />
      ))}
    </Column>
  );
}
