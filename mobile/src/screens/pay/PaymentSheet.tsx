import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordPaymentMutation } from "../../api/payStatements";
import { DateTimeField } from "../../components/DateTimeField";
import { Text } from "../../components/Text";
import { FormTextField } from "../../components/TextField";
import { getBangkokToday } from "../../domain/dates";
import { formatBaht, formatInteger } from "../../domain/numbers";
import {
  createPaymentFormSchema,
  getEarliestPaymentDate,
  type PayStatement,
} from "../../domain/payStatements";
import { FormSheet } from "../common/FormSheet";
import { formatStatementName } from "./payLabels";

interface Props {
  hireId: string;
  statement: PayStatement;
  onClose: () => void;
}

export function PaymentSheet({ hireId, statement, onClose }: Props) {
  const { t } = useTranslation();
  const [recordPayment, { error }] = useRecordPaymentMutation();
  // If the total changes while the sheet is open, the first submission is refused and says so.
  const [openingTotalThb] = useState(statement.totalThb);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPaymentFormSchema(statement)),
    defaultValues: { paidThb: formatInteger(statement.totalThb), paidOn: getBangkokToday() },
  });

  const submitPayment = handleSubmit(async (values) => {
    const payment = { ...values, totalThb: error ? statement.totalThb : openingTotalThb };
    const result = await recordPayment({ hireId, month: statement.month, payment });
    if (!result.error) onClose();
  });

  return (
    <FormSheet
      title={t("pay.markPaid")}
      subtitle={`${formatStatementName(t, statement)} · ${formatBaht(statement.totalThb)}`}
      submitLabel={t("pay.savePayment")}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={submitPayment}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="paidThb"
        label={t("pay.paidAmount")}
        hint={t("pay.differenceHint")}
        prefix="฿"
        inputMode="numeric"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="paidOn"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={t("pay.paidOn")}
            value={field.value}
            minimumDate={getEarliestPaymentDate(statement)}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Text variant="caption" color="textMuted">
        {t("pay.freezeHint")}
      </Text>
    </FormSheet>
  );
}
