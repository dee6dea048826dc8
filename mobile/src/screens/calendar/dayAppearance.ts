import type { TFunction } from "i18next";

import {
  type CalendarDay,
  isLeaveKind,
  isTimeOffKind,
  listEntriesOn,
  type MonthCalendar,
} from "../../domain/calendars";
import { ENTRY_STYLES, HOLIDAY_STYLE, type IconStyle } from "./entryStyles";

export interface DayAppearance {
  label: string;
  /** Set for a day that the legend explains. */
  iconStyle?: IconStyle;
  /** A request for time off covers this working day. */
  isRequested?: boolean;
  /** The day has extra hours, an expense, a bonus or an advance. */
  hasPayEntry: boolean;
}

export function getDayAppearance(
  t: TFunction,
  calendar: MonthCalendar,
  { date, type }: CalendarDay,
): DayAppearance {
  const entries = listEntriesOn(calendar, date);
  const hasPayEntry = entries.some(({ kind }) => !isTimeOffKind(kind));
  const leave = entries.find(({ kind }) => isLeaveKind(kind));

  if (leave?.status === "pending" && (type === "working_day" || type === "family_away")) {
    const iconStyle: IconStyle = { icon: "help", tone: "primary" };
    return { label: t("entry.events.requested"), iconStyle, isRequested: true, hasPayEntry };
  }
  if (type === "leave" || type === "family_away") {
    const kind = type === "leave" && leave ? leave.kind : "family_away";
    return { label: t(`entry.kind.${kind}`), iconStyle: ENTRY_STYLES[kind], hasPayEntry };
  }
  const iconStyle = type === "holiday" ? HOLIDAY_STYLE : undefined;
  return { label: t(`calendar.dayTypes.${type}`), iconStyle, hasPayEntry };
}
