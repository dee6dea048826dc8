import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "../../components/Badge";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { PayStatement } from "../../domain/payStatements";
import { radii } from "../../theme/spacing";
import { formatStatementName, formatStatus, STATUS_STYLES } from "./payLabels";

export function StatementTotal({ statement }: { statement: PayStatement }) {
  const { t } = useTranslation();
  const name = formatStatementName(t, statement);
  return (
    <Column gap="xs" style={styles.total}>
      <Text variant="caption" color="textMuted" align="center">
        {statement.isSettlement ? name : t("pay.totalFor", { month: name })}
      </Text>
      <Text variant="amountLarge" maxFontSizeMultiplier={1.2}>
        {formatBaht(statement.totalThb)}
      </Text>
      <Badge {...STATUS_STYLES[statement.status]} label={formatStatus(t, statement)} />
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

const styles = StyleSheet.create({ total: { alignItems: "center" } });
