import { useTranslation } from "react-i18next";

import { type StatementKey, useAddLeaveBonusMutation } from "../../api/payStatements";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ErrorNotice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import { useMe } from "../../store/hooks";
import { ENTRY_STYLES } from "../calendar/entryStyles";
import { formatDailyArithmetic } from "./payLabels";

interface Props extends StatementKey {
  unusedLeave: Schemas["UnusedLeaveResponse"];
}

/** Both sides see the suggestion, and the family can add it. */
export function UnusedLeaveCard({ hireId, month, unusedLeave }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  const [addLeaveBonus, { error, isLoading }] = useAddLeaveBonusMutation();
  const amount = formatBaht(unusedLeave.amountThb);
  return (
    <Card>
      <Row gap="md">
        <IconTile {...ENTRY_STYLES.annual_leave} size={36} />
        <Column isFlexible>
          <Text variant="bodyStrong">{t("pay.unusedLeave.title")}</Text>
          <Text variant="caption" color="textMuted">
            {`${formatDailyArithmetic(t, unusedLeave)} = ${amount}`}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" color="textMuted">
        {t("pay.unusedLeave.hint")}
      </Text>
      <ErrorNotice error={error} />
      {role === "family" && (
        <Button
          variant="tonal"
          icon="gift-outline"
          label={t("pay.unusedLeave.add", { amount })}
          isLoading={isLoading}
          onPress={() => addLeaveBonus({ hireId, month })}
        />
      )}
    </Card>
  );
}
