import { useTranslation } from "react-i18next";

import { useRecordReceivedAmountMutation } from "../../api/payStatements";
import type { Role } from "../../api/types";
import { Button, ButtonRow } from "../../components/Button";
import { ErrorNotice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { PayStatement } from "../../domain/payStatements";
import { useMe } from "../../store/hooks";

interface Props {
  hireId: string;
  statement: PayStatement;
  onOpenSheet: (sheet: "payment" | "amount") => void;
}

export function hasStatementActions({ status, isPayable }: PayStatement, role: Role): boolean {
  return status === "paid" || status === "disputed" || (isPayable && role === "family");
}

/** The footer of a statement for which `hasStatementActions` is true. */
export function StatementActions({ hireId, statement: { month, payment }, onOpenSheet }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  const [recordReceivedAmount, { error, isLoading }] = useRecordReceivedAmountMutation();

  if (!payment) {
    return (
      <Button icon="checkmark" label={t("pay.markPaid")} onPress={() => onOpenSheet("payment")} />
    );
  }
  if (role === "family") {
    return (
      <Button
        variant="secondary"
        icon="create-outline"
        label={t("pay.correct")}
        onPress={() => onOpenSheet("amount")}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Text variant="bodyStrong" align="center">
        {t("pay.didYouGet", { amount: formatBaht(payment.paidThb) })}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("pay.differentAmount")}
          onPress={() => onOpenSheet("amount")}
        />
        <Button
          icon="checkmark"
          label={t("pay.confirmReceived")}
          isLoading={isLoading}
          onPress={() => recordReceivedAmount({ hireId, month, receivedThb: payment.paidThb })}
        />
      </ButtonRow>
    </>
  );
}
