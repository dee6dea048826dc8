import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { DateTimeField } from "../../components/DateTimeField";
import { Sheet } from "../../components/Sheet";
import { parseBangkokTime } from "../../domain/dates";

interface Props {
  /** The earliest date that can be added. Its year is the one being edited. */
  firstOpenDate: string;
  onAdd: (date: string) => void;
  onClose: () => void;
}

export function AddHolidaySheet({ firstOpenDate, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const [date, setDate] = useState(firstOpenDate);
  const { year } = parseBangkokTime(firstOpenDate);
  const isValid = date >= firstOpenDate && parseBangkokTime(date).year === year;

  function addDate() {
    onAdd(date);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t("holidays.add")}
      subtitle={t("holidays.addHint")}
      footer={
        <Button size="large" label={t("common.done")} isDisabled={!isValid} onPress={addDate} />
      }
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        label={t("entry.form.date")}
        value={date}
        minimumDate={firstOpenDate}
        error={
          isValid ? undefined : t("holidays.dateOutOfYear", { year: t("dates.year", { year }) })
        }
        onChange={setDate}
      />
    </Sheet>
  );
}
