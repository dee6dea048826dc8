import { useState } from "react";

import { applyPendingTicks, isOpen, listTodayOccurrences } from "../../domain/taskOccurrences";
import { useAppSelector, useMe } from "../../store/hooks";
import {
  createTaskPagesSelector,
  selectPendingTicks,
  selectWritableHires,
} from "../../store/taskSelectors";

/** Counts each writable hire's open tasks of `today`, by hire id. `hireSync` loads their lists. */
export function useOpenTaskCounts(today: string): Map<string, number> {
  const { id: userId } = useMe();
  const [selectTaskPages] = useState(createTaskPagesSelector);
  const pages = useAppSelector(selectTaskPages);
  const pendingTicks = useAppSelector(selectPendingTicks);
  return new Map(
    useAppSelector(selectWritableHires).map(({ id }, index) => {
      const page = pages[index];
      const tasks = applyPendingTicks(page?.items ?? [], pendingTicks, userId);
      return [id, listTodayOccurrences(tasks, today, page?.calendar).filter(isOpen).length];
    }),
  );
}
