import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetHiresQuery } from "../../api/hires";
import type { UserSummary } from "../../api/types";
import { Button } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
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

/** The form of a first offer or a counter-offer, or the reason why the user can send neither. */
export function OfferSheet({ isVisible, ...props }: Props & { isVisible: boolean }) {
  return isVisible ? <VisibleOfferSheet {...props} /> : null;
}

function VisibleOfferSheet({ chatId, peer, offers, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: hires } = useGetHiresQuery();
  // Fixed at opening, so that an event never replaces a form that the user is filling in.
  const [{ lastOffer, activeHire }] = useState(() => ({
    lastOffer: mergeOffers(offers).at(-1),
    activeHire: hires?.items.find(
      ({ status, otherUser }) => status === "active" && otherUser.id === peer.id,
    ),
  }));
  const openOffer = lastOffer?.status === "sent" ? lastOffer : undefined;
  const name = getUserName(t, peer);

  function openHire(hireId: string) {
    onClose();
    navigation.navigate("Hire", { hireId });
  }

  if (activeHire) {
    const footer = <Button label={t("hires.terms")} onPress={() => openHire(activeHire.id)} />;
    return (
      <Sheet isVisible title={t("offers.accepted.event")} footer={footer} onClose={onClose}>
        <Text color="textMuted">{t("errors.hire_already_active")}</Text>
      </Sheet>
    );
  }
  if (openOffer && openOffer.fromId !== peer.id) {
    return (
      <Sheet
        isVisible
        title={getOfferTitle(t, openOffer, peer)}
        subtitle={t("offers.card.waiting", { name })}
        onClose={onClose}
      >
        <TermsTable offer={openOffer} />
      </Sheet>
    );
  }
  if (!openOffer && peer.role === "family") {
    return (
      <Sheet isVisible title={t("offers.card.waiting", { name })} onClose={onClose}>
        <Text color="textMuted">{t("offers.sheet.familySendsFirst")}</Text>
      </Sheet>
    );
  }
  return <OfferFormSheet chatId={chatId} peer={peer} lastOffer={lastOffer} onClose={onClose} />;
}
