import type { Schemas, UserSummary } from "../../api/types";

export function OfferSheet(_props: {
  isVisible: boolean;
  chatId: string;
  peer: UserSummary;
  offers: Schemas["OfferResponse"][];
  onClose: () => void;
}) {
  return null;
}
