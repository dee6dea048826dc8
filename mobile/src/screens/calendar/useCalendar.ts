import { skipToken } from "@reduxjs/toolkit/query";

import { useGetCurrentCalendarQuery, useGetMonthCalendarQuery } from "../../api/calendars";
import { useGetHiresQuery } from "../../api/hires";
import { addMonths } from "../../domain/calendars";
import type { Hire } from "../../domain/hires";

/**
 * Pages through a hire's months, and shows that of `date` or else the current one. `current` is the
 * query of the current month, and `shown` that of `month`. The caller stores `date`.
 */
export function useCalendarMonths(
  hireId: string,
  date: string | undefined,
  setDate: (date: string) => void,
) {
  const current = useGetCurrentCalendarQuery(hireId);
  const currentMonth = current.currentData?.calendar?.month;
  const chosenMonth = date && addMonths(date, 0);
  const isOtherMonth = Boolean(currentMonth && chosenMonth && chosenMonth !== currentMonth);
  const other = useGetMonthCalendarQuery(
    isOtherMonth && chosenMonth ? { hireId, month: chosenMonth } : skipToken,
  );
  const shown = isOtherMonth ? other : current;
  const month = shown.currentData?.calendar?.month ?? chosenMonth;
  return { current, shown, month, setMonth: setDate };
}

export type CalendarMonths = ReturnType<typeof useCalendarMonths>;

/** Returns the hire unless a block, a report, a suspension or a deletion freezes its calendar. */
export function useWritableHire(hireId: string): Hire | undefined {
  const { data } = useGetHiresQuery();
  return data?.items.find(({ id, visibility }) => id === hireId && visibility === "visible");
}
