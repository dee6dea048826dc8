import { useTranslation } from "react-i18next";

import { usePreviewEntryQuery } from "../../api/calendars";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ErrorNotice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { Hire } from "../../domain/hires";
import { formatWeekdayDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { CostLines } from "./CostLines";
import { ENTRY_STYLES } from "./entryStyles";
import { useSendEntry } from "./useSendEntry";

interface Props {
  hire: Hire;
  today: string;
  onClose: () => void;
}

export function SickTodaySheet({ hire, today, onClose }: Props) {
  const { t } = useTranslation();
  const name = getUserName(t, hire.otherUser);
  const values = { kind: "sick_leave", firstDate: today, isHalfDay: false } as const;
  const cost = usePreviewEntryQuery({ ...values, hireId: hire.id }).currentData?.cost;
  const { submitValues, error } = useSendEntry(hire.id, name, onClose);
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        size="large"
        icon="send"
        label={t("entry.form.tell", { name })}
        onPress={() => submitValues(values)}
      />
    </>
  );
  return (
    <Sheet isVisible title={t("entry.sickToday.title")} footer={footer} onClose={onClose}>
      <Row gap="lg">
        <IconTile {...ENTRY_STYLES.sick_leave} size={64} />
        <Column gap="xs" isFlexible>
          <Text variant="h3">{formatWeekdayDate(t, today)}</Text>
          {cost && <CostLines entry={{}} cost={cost} />}
        </Column>
      </Row>
    </Sheet>
  );
}
