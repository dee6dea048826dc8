import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { ScrollBody } from "../../components/Screen";
import { type EntryKind, isTimeOffKind, type MonthCalendar } from "../../domain/calendars";
import { ENTRY_STYLES } from "./entryStyles";

interface Props {
  calendar: MonthCalendar;
  onSelect: (kind: EntryKind) => void;
}

/** The first step of the entry form. */
export function KindList({ calendar: { recordableKinds, balances }, onSelect }: Props) {
  const { t } = useTranslation();
  const groups = [
    { title: t("entry.groups.timeOff"), kinds: recordableKinds.filter(isTimeOffKind) },
    {
      title: t("entry.groups.money"),
      kinds: recordableKinds.filter((kind) => !isTimeOffKind(kind)),
    },
  ];

  function formatBalance(kind: EntryKind) {
    const balance = balances.find((candidate) => candidate.kind === kind);
    return balance && t("entry.remaining", { days: balance.remainingDays });
  }

  return (
    <ScrollBody>
      {groups
        .filter(({ kinds }) => kinds.length > 0)
        .map(({ title, kinds }) => (
          <ListGroup key={title} title={title}>
            {kinds.map((kind) => (
              <ListRow
                key={kind}
                leading={<IconTile {...ENTRY_STYLES[kind]} />}
                label={t(`entry.kind.${kind}`)}
                value={formatBalance(kind)}
                onPress={() => onSelect(kind)}
              />
            ))}
          </ListGroup>
        ))}
    </ScrollBody>
  );
}
