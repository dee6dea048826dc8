import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { PayLine, PayParties, PayStatement } from "../../domain/payStatements";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { ENTRY_STYLES, type IconStyle } from "../calendar/entryStyles";
import {
  describeLine,
  formatLineAmount,
  formatStatementName,
  getPayPartyName,
  listPaymentFigures,
} from "./payLabels";
import { RowAmount } from "./RowAmount";
import { StatementTotal } from "./StatementTotal";
import { UnusedLeaveCard } from "./UnusedLeaveCard";

const LINE_STYLES: Record<PayLine["kind"], IconStyle> = {
  ...ENTRY_STYLES,
  salary: { icon: "wallet", tone: "olive" },
  payment_difference: { icon: "swap-horizontal", tone: "blue" },
  late_change: { icon: "create", tone: "blue" },
  carried_forward: { icon: "arrow-forward", tone: "blue" },
  brought_forward: { icon: "arrow-back", tone: "blue" },
};

interface Props {
  hireId: string;
  statement: PayStatement;
  parties: PayParties;
  /** The one statement of the hire that can be marked paid now. */
  payableStatement: PayStatement | undefined;
  onChangeAnswer: () => void;
}

export function StatementBody({
  hireId,
  statement,
  parties,
  payableStatement,
  onChangeAnswer,
}: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { status, payment, lines, totalThb, owedByHelperThb, unusedLeave } = statement;
  const figures = payment ? listPaymentFigures(t, payment, parties) : [];

  return (
    <>
      <StatementTotal statement={statement} />
      {role === "family" && payableStatement && payableStatement.month < statement.month && (
        <EarlierMonthNotice statement={payableStatement} />
      )}
      {figures.some(({ amountThb }) => amountThb !== totalThb) && (
        <Column gap="sm">
          <ListGroup>
            {figures.map(({ label, amountThb }) => (
              <ListRow
                key={label}
                label={label}
                trailing={<RowAmount>{formatBaht(amountThb)}</RowAmount>}
              />
            ))}
          </ListGroup>
          {payment?.paidThb !== totalThb && (
            <Text variant="caption" color="textMuted">
              {t("pay.differenceHint")}
            </Text>
          )}
        </Column>
      )}
      {lines.length > 0 && (
        <ListGroup>
          {lines.map((line, index) => (
            <LineRow key={index} line={line} statement={statement} />
          ))}
        </ListGroup>
      )}
      {owedByHelperThb > 0 && (
        <Notice
          icon="cash-outline"
          message={t("pay.owedByHelper", {
            name: getPayPartyName(t, parties.helper),
            amount: formatBaht(owedByHelperThb),
          })}
        />
      )}
      {unusedLeave && (
        <UnusedLeaveCard hireId={hireId} month={statement.month} unusedLeave={unusedLeave} />
      )}
      {role === "helper" && status === "received" && (
        <Button variant="ghost" label={t("pay.changeAnswer")} onPress={onChangeAnswer} />
      )}
      <Column gap="sm">
        <Text variant="caption" color="textMuted" align="center">
          {payment ? t("pay.recordOnly") : `${t("pay.estimateHint")} ${t("pay.recordOnly")}`}
        </Text>
        <Text variant="footnote" color="textFaint" align="center">
          {t("pay.convention")}
        </Text>
      </Column>
    </>
  );
}

function LineRow({ line, statement }: { line: PayLine; statement: PayStatement }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { label, description } = describeLine(t, line, statement);
  return (
    <Row testID="pay-line" gap="md" style={isCompact ? styles.compactLine : styles.line}>
      <IconTile {...LINE_STYLES[line.kind]} size={36} />
      <Column isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      <RowAmount>{formatLineAmount(line)}</RowAmount>
    </Row>
  );
}

function EarlierMonthNotice({ statement }: { statement: PayStatement }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"PayStatement">["navigation"]>();
  return (
    <Notice
      message={t("pay.earlierFirst", { month: formatStatementName(t, statement) })}
      action={{
        label: t("pay.seeStatement"),
        onPress: () => navigation.setParams({ month: statement.month }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
  compactLine: { paddingVertical: spacing.xs },
});
