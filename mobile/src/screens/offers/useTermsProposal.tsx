import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useGetLatestOffersQuery } from "../../api/offers";
import { getBangkokToday } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { buildNewTermsDraft } from "../../domain/offers";
import { useMe } from "../../store/hooks";
import { OfferFormSheet } from "./OfferFormSheet";

/** `start` opens the form of new terms, or the chat while a proposal there awaits its answer. */
export function useTermsProposal(hire: Hire) {
  const navigation = useNavigation();
  const { chatId } = hire.offer;
  const isPaywalled = useMe().family?.entitlement === "paywalled";
  const { currentData: offers } = useGetLatestOffersQuery(chatId, { skip: isPaywalled });
  const [isProposing, setIsProposing] = useState(false);
  const isAwaitingAnswer = offers?.some(({ status }) => status === "sent") ?? false;

  function start() {
    if (isAwaitingAnswer || isPaywalled) navigation.navigate("Chat", { chatId }, { pop: true });
    else setIsProposing(true);
  }

  const sheet = isProposing && (
    <OfferFormSheet
      isTermsChange
      chatId={chatId}
      otherUser={hire.otherUser}
      lastOffer={buildNewTermsDraft(hire, getBangkokToday())}
      onClose={() => setIsProposing(false)}
    />
  );
  return { isAwaitingAnswer, start, sheet };
}
