import { useGetQueueStatsQuery } from "../../api/moderation";
import { useMe } from "../../store/hooks";

export const QUEUE_POLLING_INTERVAL_MS = 60_000;

/** The number of users with open reports, or 0 for a non-admin. */
export function useOpenReportCount(): number {
  const { data } = useGetQueueStatsQuery(undefined, {
    skip: useMe().role !== "admin",
    pollingInterval: QUEUE_POLLING_INTERVAL_MS,
  });
  return data?.reports.count ?? 0;
}
