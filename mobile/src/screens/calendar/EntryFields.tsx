import { useTranslation } from "react-i18next";

import { Chip } from "../../components/Chip";
import { DateTimeField } from "../../components/DateTimeField";
import { Field } from "../../components/Field";
import { ListGroup } from "../../components/List";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Row } from "../../components/Stack";
import { Stepper } from "../../components/Stepper";
import { Text } from "../../components/Text";
import { type EntryKind, type MonthCalendar, selectDate } from "../../domain/calendars";
import {
  allowsHalfDay,
  type EntryDraft,
  type ExpenseCategory,
  MAX_INSTALMENT_COUNT,
} from "../../domain/entryForm";
import { EXPENSE_ICONS } from "./entryStyles";
import { MonthCard } from "./MonthCard";
import { AmountField, HoursField } from "./QuantityFields";
import type { CalendarMonths } from "./useCalendar";

interface Props {
  kind: EntryKind;
  calendar: MonthCalendar;
  draft: EntryDraft;
  onChange: (changes: Partial<EntryDraft>) => void;
}

export function TimeOffFields({
  kind,
  calendar,
  months,
  draft,
  onChange,
}: Props & { months: CalendarMonths }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t("entry.form.datesHint")}
      </Text>
      <MonthCard
        months={months}
        currentCalendar={calendar}
        highlightedDates={draft.dates}
        onPressDate={(date) => onChange({ dates: selectDate(draft.dates, date) })}
      />
      {allowsHalfDay(kind, draft.dates) && (
        <SegmentedControl
          options={[
            { value: "whole", label: t("entry.wholeDay") },
            { value: "half", label: t("entry.halfDay") },
          ]}
          value={draft.isHalfDay ? "half" : "whole"}
          onChange={(value) => onChange({ isHalfDay: value === "half" })}
        />
      )}
    </>
  );
}

export function PayFields({
  kind,
  calendar,
  draft,
  errors,
  onChange,
}: Props & { errors: { date?: string; quantity?: string } }) {
  const { t } = useTranslation();
  return (
    <>
      {kind === "extra_hours" ? (
        <HoursField
          value={draft.minuteCount}
          error={errors.quantity}
          onChange={(minuteCount) => onChange({ minuteCount })}
        />
      ) : (
        <AmountField
          value={draft.amountText}
          error={errors.quantity}
          onChange={(amountText) => onChange({ amountText })}
        />
      )}
      {kind === "expense" && (
        <Field label={t("entry.form.category")}>
          <Row isWrapping>
            {(Object.keys(EXPENSE_ICONS) as ExpenseCategory[]).map((expenseCategory) => (
              <Chip
                key={expenseCategory}
                icon={EXPENSE_ICONS[expenseCategory]}
                iconTone="orange"
                label={t(`entry.expense.${expenseCategory}`)}
                isSelected={draft.expenseCategory === expenseCategory}
                onPress={() => onChange({ expenseCategory })}
              />
            ))}
          </Row>
        </Field>
      )}
      {kind === "advance" && (
        <ListGroup>
          <Stepper
            label={t("entry.form.months")}
            value={draft.instalmentCount}
            minimum={1}
            maximum={MAX_INSTALMENT_COUNT}
            onChange={(instalmentCount) => onChange({ instalmentCount })}
          />
        </ListGroup>
      )}
      <DateTimeField
        mode="date"
        label={t("entry.form.date")}
        value={draft.dates?.firstDate ?? calendar.firstDate}
        minimumDate={calendar.firstDate}
        error={errors.date}
        onChange={(date) => onChange({ dates: selectDate(null, date) })}
      />
    </>
  );
}
