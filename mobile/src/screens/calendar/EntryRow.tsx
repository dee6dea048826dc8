import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";

import { useGetCurrentCalendarQuery } from "../../api/calendars";
import type { Schemas } from "../../api/types";
import { formatEntrySummary } from "../../i18n/hireEntries";
import { EventRow } from "../common/EventRow";
import { EntryCard } from "./EntryCard";
import { ENTRY_STYLES } from "./entryStyles";

interface Props {
  message: Schemas["HireEntryMessage"];
  /** Whether `message` is the last row of its entry. */
  isLatestRow: boolean;
}

/** A timeline row of a hire entry: a card while it awaits an answer, and otherwise one line. */
export function EntryRow({ message: { hireEntry, hireEntryEvent }, isLatestRow }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hireId, firstDate } = hireEntry;
  const isLatestRequest = isLatestRow && hireEntryEvent.endsWith("requested");
  // The cost depends on the hire's other entries, so the stored row does not hold it.
  const { currentData } = useGetCurrentCalendarQuery(isLatestRequest ? hireId : skipToken);
  const request = currentData?.calendar?.requests.find(({ id }) => id === hireEntry.id);

  if (request) return <EntryCard entry={request} />;
  return (
    <EventRow
      icon={ENTRY_STYLES[hireEntry.kind].icon}
      label={formatEntrySummary(t, hireEntry)}
      status={t(`entry.events.${hireEntryEvent}`)}
      onPress={() => navigation.navigate("HireCalendar", { hireId, date: firstDate })}
    />
  );
}
