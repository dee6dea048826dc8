import { useGetSupportConversationQuery } from "../../api/support";
import type { SupportSummary } from "../../domain/support";
import { useMe } from "../../store/hooks";

/** Returns the user's conversation with the team, once it has loaded. An admin has none. */
export function useOwnSupportChat(): SupportSummary | undefined {
  const { id, role } = useMe();
  return useGetSupportConversationQuery(id, { skip: role === "admin" }).currentData;
}
