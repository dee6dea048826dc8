import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "../../api/types";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ChoiceRow, ListGroup, ListRow } from "../../components/List";
import { formatWeekdayDate } from "../../i18n/dates";
import { formatHolidayName } from "../../i18n/hireEntries";
import { HOLIDAY_STYLE } from "./entryStyles";

interface Props {
  options: Schemas["HolidayOption"][];
  /** A date that `options` lacks is one that the family is adding. */
  chosenDates: string[];
  /** Without it, only the chosen dates are listed. */
  onToggle?: (date: string) => void;
}

export function HolidayList({ options, chosenDates, onToggle }: Props) {
  const { t } = useTranslation();
  const openDates = options.filter(({ isLocked }) => onToggle && !isLocked).map(({ date }) => date);
  return (
    <ListGroup>
      {[...new Set([...chosenDates, ...openDates])].sort().map((date) => {
        const option = options.find((candidate) => candidate.date === date);
        const isChosen = chosenDates.includes(date);
        const content = {
          label: formatHolidayName(t, option?.key ?? null),
          description: formatWeekdayDate(t, date),
          leading: (
            <IconTile {...HOLIDAY_STYLE} {...(!isChosen && { tone: "neutral" })} size={36} />
          ),
        };
        return onToggle && !option?.isLocked ? (
          <ChoiceRow
            key={date}
            {...content}
            isMultiple
            isSelected={isChosen}
            onPress={() => onToggle(date)}
          />
        ) : (
          <View key={date} testID="holiday-row">
            <ListRow
              {...content}
              trailing={onToggle && <Icon name="lock-closed" size={22} color="textMuted" />}
            />
          </View>
        );
      })}
    </ListGroup>
  );
}
