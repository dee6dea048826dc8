import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useCorrectPaidAmountMutation,
  useRecordReceivedAmountMutation,
} from "../../api/payStatements";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/TextField";
import { formatBaht, formatInteger } from "../../domain/numbers";
import { amountFormSchema, type PayStatement } from "../../domain/payStatements";
import { useMe } from "../../store/hooks";
import { FormSheet } from "../common/FormSheet";
import { formatStatementName } from "./payLabels";

interface Props {
  hireId: string;
  statement: PayStatement;
  onClose: () => void;
}

/** The user's own figure for a paid statement: what the family paid, or what the helper got. */
export function AmountSheet({ hireId, statement, onClose }: Props) {
  const { t } = useTranslation();
  const isFamily = useMe().role === "family";
  const [correctPaidAmount, correction] = useCorrectPaidAmountMutation();
  const [recordReceivedAmount, answer] = useRecordReceivedAmountMutation();
  const { month, payment } = statement;
  const receivedThb = payment?.receivedThb ?? null;
  const currentThb = isFamily ? payment?.paidThb : receivedThb;
  // One tap instead of typing: the helper's figure for the family, and nothing for the helper.
  const suggestedThb = isFamily ? receivedThb : 0;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: { amountThb: typeof currentThb === "number" ? formatInteger(currentThb) : "" },
  });

  const submitAmount = handleSubmit(async ({ amountThb }) => {
    const result = await (isFamily
      ? correctPaidAmount({ hireId, month, paidThb: amountThb })
      : recordReceivedAmount({ hireId, month, receivedThb: amountThb }));
    if (!result.error) onClose();
  });

  return (
    <FormSheet
      title={t(isFamily ? "pay.correct" : "pay.howMuch")}
      subtitle={formatStatementName(t, statement)}
      submitLabel={t("common.save")}
      hasChanges={formState.isDirty}
      error={correction.error ?? answer.error}
      onSubmit={submitAmount}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="amountThb"
        label={t(isFamily ? "pay.paidAmount" : "pay.receivedAmount")}
        hint={t("pay.bothFiguresHint")}
        prefix="฿"
        inputMode="numeric"
        selectTextOnFocus
      />
      {suggestedThb !== null && (
        <Button
          variant="tonal"
          icon={isFamily ? "arrow-up" : "close-circle-outline"}
          label={
            isFamily
              ? t("pay.useAmount", { amount: formatBaht(suggestedThb) })
              : t("pay.gotNothing")
          }
          onPress={() =>
            setValue("amountThb", formatInteger(suggestedThb), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </FormSheet>
  );
}
