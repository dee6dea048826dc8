import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "../../components/Badge";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { PayStatement } from "../../domain/payStatements";
import { radii } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { formatStatementName, formatStatus, STATUS_STYLES } from "./payLabels";

/** Where `useIsCompact` holds, the status is beside the amount, which leaves room for a row. */
export function StatementTotal({ statement }: { statement: PayStatement }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const name = formatStatementName(t, statement);
  const caption = (
    <Text variant="caption" color="textMuted" align={isCompact ? undefined : "center"}>
      {statement.isSettlement ? name : t("pay.totalFor", { month: name })}
    </Text>
  );
  const amount = (
    <Text variant={isCompact ? "display" : "amountLarge"} maxFontSizeMultiplier={1.2}>
      {formatBaht(statement.totalThb)}
    </Text>
  );
  const status = <Badge {...STATUS_STYLES[statement.status]} label={formatStatus(t, statement)} />;

  if (isCompact) {
    return (
      <Column>
        {caption}
        <Row isWrapping style={styles.compactTotal}>
          {amount}
          {status}
        </Row>
      </Column>
    );
  }
  return (
    <Column gap="xs" style={styles.total}>
      {caption}
      {amount}
      {status}
    </Column>
  );
}

/** A total above a group of rows. */
export function StatementSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={140} radius={radii.lg} />
      <SkeletonBlock height={260} radius={radii.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: "center" },
  compactTotal: { justifyContent: "space-between", rowGap: 0 },
});
