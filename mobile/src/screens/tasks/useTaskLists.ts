import { useMemo } from "react";

import { useGetTasksQuery } from "../../api/tasks";
import {
  applyPendingTicks,
  listDoneOccurrences,
  listMissedOccurrences,
  listTodayOccurrences,
  listUpcomingOccurrences,
} from "../../domain/taskOccurrences";
import { useAppSelector, useMe } from "../../store/hooks";
import { selectPendingTicks } from "../../store/taskSelectors";
import { isPermanentError } from "../common/QueryView";

export const TASK_VIEWS = ["today", "upcoming", "done"] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

/** Returns a hire's lists with the pending ticks applied, once its tasks are available. */
export function useTaskLists(hireId: string, today: string) {
  const { id: userId } = useMe();
  const query = useGetTasksQuery(hireId);
  const pendingTicks = useAppSelector(selectPendingTicks);
  const page = isPermanentError(query.error) ? undefined : query.currentData;

  const lists = useMemo(() => {
    if (!page) return undefined;
    const tasks = applyPendingTicks(page.items, pendingTicks, userId);
    return {
      tasks,
      calendar: page.calendar,
      fromDate: page.fromDate,
      today: listTodayOccurrences(tasks, today, page.calendar),
      upcoming: listUpcomingOccurrences(tasks, today, page.calendar),
      missed: listMissedOccurrences(tasks, today, page.calendar),
      done: listDoneOccurrences(tasks, page.fromDate),
    };
  }, [page, pendingTicks, userId, today]);

  return { query, lists };
}
