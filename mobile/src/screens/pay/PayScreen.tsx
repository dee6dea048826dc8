import { useTranslation } from "react-i18next";

import { useGetHiresQuery } from "../../api/hires";
import { useListPayStatementsInfiniteQuery } from "../../api/payStatements";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Screen, ScrollBody } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { PayStatement } from "../../domain/payStatements";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { formatStatementName, formatStatus, getPayPartyName, STATUS_STYLES } from "./payLabels";
import { RowAmount } from "./RowAmount";
import { StatementSkeleton, StatementTotal } from "./StatementTotal";

/** A hire's statements, newest first. It needs no listed hire, since a report can hide that. */
export function PayScreen({ navigation, route }: ScreenProps<"Pay">) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { hireId } = route.params;
  const query = useListPayStatementsInfiniteQuery(hireId);
  const hire = useGetHiresQuery().data?.items.find(({ id }) => id === hireId);

  const firstPage = query.currentData?.pages[0];
  const otherParty = firstPage?.[role === "family" ? "helper" : "family"];
  const isWritable = hire?.status === "active" && hire.visibility === "visible";

  function openStatement({ month }: PayStatement) {
    navigation.navigate("PayStatement", { hireId, month });
  }

  function renderStatements({ pages }: { pages: Schemas["PayStatementPage"][] }) {
    const [latest, ...earlier] = pages.flatMap(({ items }) => items);
    if (!latest) {
      const needsWeekdays = isWritable && !firstPage?.hasSchedule;
      const action = {
        label: t("hires.terms"),
        onPress: () => navigation.navigate("Hire", { hireId }),
      };
      return (
        <StateView
          icon="wallet"
          tone="olive"
          title={t("pay.empty.title")}
          message={t(needsWeekdays ? "pay.empty.needsWeekdays" : "pay.empty.message")}
          action={hire && action}
        />
      );
    }
    return (
      <ScrollBody onRefresh={query.refetch}>
        <Card onPress={() => openStatement(latest)}>
          <StatementTotal statement={latest} />
          <Text variant="captionStrong" color="primary" align="center">
            {t("pay.seeStatement")}
          </Text>
        </Card>
        {earlier.length > 0 && (
          <ListGroup title={t("pay.earlierMonths")}>
            {earlier.map((statement) => (
              <StatementRow
                key={statement.month}
                statement={statement}
                onPress={() => openStatement(statement)}
              />
            ))}
          </ListGroup>
        )}
        {query.hasNextPage && (
          <Button variant="secondary" label={t("pay.showMore")} onPress={query.fetchNextPage} />
        )}
        <Text variant="caption" color="textMuted" align="center">
          {t("pay.recordOnly")}
        </Text>
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <Header
        title={t("pay.title")}
        subtitle={otherParty && getPayPartyName(t, otherParty)}
        onBack={navigation.goBack}
      >
        {isWritable && firstPage?.hasSchedule && (
          <IconButton
            icon="add"
            variant="primary"
            label={t("pay.addEntry")}
            onPress={() => navigation.navigate("HireEntryForm", { hireId })}
          />
        )}
      </Header>
      <OfflineNotice />
      <QueryView query={query} skeleton={<StatementSkeleton />}>
        {renderStatements}
      </QueryView>
    </Screen>
  );
}

function StatementRow({ statement, onPress }: { statement: PayStatement; onPress: () => void }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { status, payment, totalThb } = statement;
  const isAwaitingAnswer = role === "helper" && status === "paid" && payment !== null;
  const tileStyle = isAwaitingAnswer
    ? ({ icon: "help", tone: "warning" } as const)
    : STATUS_STYLES[status];
  return (
    <ListRow
      leading={<IconTile {...tileStyle} size={36} />}
      label={formatStatementName(t, statement)}
      description={
        isAwaitingAnswer
          ? t("pay.didYouGet", { amount: formatBaht(payment.paidThb) })
          : formatStatus(t, statement)
      }
      trailing={<RowAmount>{formatBaht(totalThb)}</RowAmount>}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
