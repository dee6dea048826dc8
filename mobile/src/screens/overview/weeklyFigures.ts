import type { TFunction } from "i18next";

import type { Schemas } from "../../api/types";
import { addDays } from "../../domain/dates";
import { formatInteger } from "../../domain/numbers";
import { formatDayMonth } from "../../i18n/dates";
import type { Tone } from "../../theme/useTheme";

export type Week = Schemas["WeeklyFigures"];
export type FigureName = Exclude<keyof Week, "startDate">;

const MINUTES_PER_HOUR = 60;
const UNKNOWN_VALUE = "–";

export const FIGURE_GROUPS = [
  {
    name: "growth",
    tone: "primary",
    figures: ["familySignUpCount", "helperSignUpCount", "subscriberCount", "lapseCount"],
  },
  {
    name: "matching",
    tone: "teal",
    figures: ["firstChatCount", "firstInterviewCount", "firstHireCount", "activeHireCount"],
  },
  {
    name: "workload",
    tone: "blue",
    figures: ["approvalCount", "medianWaitMinutes", "openReportCount", "unansweredSupportCount"],
  },
] as const satisfies { name: string; tone: Tone; figures: FigureName[] }[];

export function formatFigure(t: TFunction, week: Week, name: FigureName): string {
  const value = week[name];
  if (value === null) return UNKNOWN_VALUE;
  if (name !== "medianWaitMinutes") return formatInteger(value);
  return value < MINUTES_PER_HOUR
    ? t("overview.minutes", { value })
    : t("overview.hours", { value: Math.round(value / MINUTES_PER_HOUR) });
}

export function formatWeekRange(t: TFunction, { startDate }: Week): string {
  return `${formatDayMonth(t, startDate)} – ${formatDayMonth(t, addDays(startDate, 6))}`;
}

/** The value that fills a chart's whole length. It is at least 1, so that it can divide. */
export function getChartMaximum(values: (number | null)[]): number {
  return Math.max(1, ...values.map((value) => value ?? 0));
}
