import type { IconName } from "../../components/Icon";
import type { EntryKind } from "../../domain/calendars";
import type { ExpenseCategory } from "../../domain/entryForm";
import type { Tone } from "../../theme/useTheme";

export interface IconStyle {
  icon: IconName;
  tone: Tone;
}

export const ENTRY_STYLES: Record<EntryKind, IconStyle> = {
  annual_leave: { icon: "sunny", tone: "teal" },
  sick_leave: { icon: "medkit", tone: "pink" },
  personal_leave: { icon: "person", tone: "purple" },
  unpaid_leave: { icon: "calendar", tone: "olive" },
  family_away: { icon: "airplane", tone: "blue" },
  extra_hours: { icon: "time", tone: "purple" },
  expense: { icon: "receipt", tone: "orange" },
  bonus: { icon: "gift", tone: "pink" },
  advance: { icon: "cash", tone: "teal" },
};

export const HOLIDAY_STYLE: IconStyle = { icon: "flag", tone: "orange" };

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  transport: "car",
  food: "restaurant",
  household: "home",
  child: "happy",
  medicine: "medkit",
  other: "apps",
};
