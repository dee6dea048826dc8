import type { Schemas, UserSummary } from "../../api/types";

export function OfferRow(_props: {
  message: Schemas["MessageResponse"];
  peer: UserSummary;
  offers: Schemas["OfferResponse"][];
}) {
  return null;
}
