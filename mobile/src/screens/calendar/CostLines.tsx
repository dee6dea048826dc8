import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Icon, type IconName } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { EntryCost } from "../../domain/calendars";
import { formatBaht } from "../../domain/numbers";
import { formatHours } from "../../i18n/hireEntries";
import type { ColorName } from "../../theme/colors";

type CostedEntry = Pick<Schemas["HireEntryValues"], "minuteCount" | "instalmentCount">;

interface CostLine {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** What an entry takes from a balance or from pay, or adds to it: one figure a line. */
export function CostLines({ entry, cost }: { entry: CostedEntry; cost: EntryCost }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {listCostLines(t, entry, cost).map(({ icon, text, color = "text" }) => (
        <Row key={text}>
          <Icon name={icon} size={18} color={color === "text" ? "textMuted" : color} />
          <Text variant={color === "textMuted" ? "caption" : "captionStrong"} color={color}>
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

function listCostLines(t: TFunction, entry: CostedEntry, cost: EntryCost): CostLine[] {
  if (cost.type === "leave") return listLeaveLines(t, cost);
  if (cost.type === "extra_hours") {
    const hours = formatHours(t, entry.minuteCount ?? 0);
    const text = `${hours} × ${formatBaht(cost.hourlyRateThb)} = ${formatBaht(cost.amountThb)}`;
    return [{ icon: "wallet-outline", text }];
  }
  const count = entry.instalmentCount ?? 1;
  const lines: CostLine[] = [
    {
      icon: "wallet-outline",
      text: t("entry.cost.instalments", { count, amount: formatBaht(cost.instalmentThb) }),
    },
  ];
  if (cost.lastInstalmentThb !== cost.instalmentThb) {
    const text = t("entry.cost.lastInstalment", { amount: formatBaht(cost.lastInstalmentThb) });
    lines.push({ icon: "flag-outline", text, color: "textMuted" });
  }
  if (cost.repaidThb > 0) {
    const text = t("entry.cost.repaid", { amount: formatBaht(cost.repaidThb) });
    lines.push({ icon: "checkmark-circle-outline", text, color: "success" });
  }
  return lines;
}

function listLeaveLines(t: TFunction, cost: Schemas["LeaveCostResponse"]): CostLine[] {
  const { allowanceDays, excessDays, remainingDays, deductionThb } = cost;
  const freeDayCount = cost.holidayCount + cost.restDayCount;
  const lines: CostLine[] = [];
  if (allowanceDays > 0) {
    const text = t("entry.cost.uses", { count: allowanceDays, remaining: remainingDays });
    lines.push({ icon: "calendar-outline", text });
  }
  if (deductionThb > 0) {
    const text = t("entry.cost.unpaid", { count: excessDays, amount: formatBaht(deductionThb) });
    lines.push({ icon: "remove-circle-outline", text, color: "warning" });
  } else if (excessDays > 0) {
    const text = t("entry.cost.paidExcess", { count: excessDays });
    lines.push({ icon: "checkmark-circle-outline", text, color: "success" });
  }
  if (freeDayCount > 0) {
    const text = t("entry.cost.freeDays", { count: freeDayCount });
    lines.push({ icon: "flag-outline", text, color: "textMuted" });
  }
  return lines;
}
