import type { Schemas, UserSummary } from "../../api/types";

export function CallRow(_props: { message: Schemas["MessageResponse"]; peer: UserSummary }) {
  return null;
}
