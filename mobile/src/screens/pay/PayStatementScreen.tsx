import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useListPayStatementsInfiniteQuery } from "../../api/payStatements";
import { Header } from "../../components/Header";
import { Screen, ScrollBody } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { OfflineNotice } from "../common/OfflineNotice";
import { ErrorView, QueryView } from "../common/QueryView";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { AmountSheet } from "./AmountSheet";
import { getPayPartyName } from "./payLabels";
import { PaymentSheet } from "./PaymentSheet";
import { ShareStatementButton } from "./ShareStatementButton";
import { hasStatementActions, StatementActions } from "./StatementActions";
import { StatementBody } from "./StatementBody";
import { StatementSkeleton } from "./StatementTotal";

/** Reads its statement from the hire's list, which is stored on the phone. */
export function PayStatementScreen({ navigation, route }: ScreenProps<"PayStatement">) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { hireId, month } = route.params;
  const query = useListPayStatementsInfiniteQuery(hireId);
  const [openSheet, setOpenSheet] = useState<"payment" | "amount" | null>(null);
  useReadScreenNotifications("PayStatement", hireId);

  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
  const statements = currentData?.pages.flatMap(({ items }) => items) ?? [];
  const statement = statements.find((item) => item.month === month);
  const parties = currentData?.pages[0];
  const needsNextPage = !statement && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function renderBody() {
    if (statement && parties) {
      return (
        <ScrollBody onRefresh={query.refetch}>
          <StatementBody
            hireId={hireId}
            statement={statement}
            parties={parties}
            payableStatement={statements.find(({ isPayable }) => isPayable)}
            onChangeAnswer={() => setOpenSheet("amount")}
          />
        </ScrollBody>
      );
    }
    if (isFetching || needsNextPage) return <StatementSkeleton />;
    if (error) return <ErrorView error={error} onRetry={query.refetch} />;
    return (
      <StateView
        icon="wallet"
        tone="olive"
        title={t("errors.not_found")}
        action={{ label: t("pay.title"), onPress: () => navigation.replace("Pay", { hireId }) }}
      />
    );
  }

  const footer = statement && hasStatementActions(statement, role) && (
    <StatementActions hireId={hireId} statement={statement} onOpenSheet={setOpenSheet} />
  );
  const subtitle =
    parties &&
    (role === "family"
      ? t("pay.to", { name: getPayPartyName(t, parties.helper) })
      : t("pay.from", { name: getPayPartyName(t, parties.family) }));
  const sheetProps = statement && { hireId, statement, onClose: () => setOpenSheet(null) };

  return (
    <Screen footer={footer}>
      <Header
        title={t(statement?.isFinal ? "pay.finalStatement" : "pay.statement")}
        subtitle={subtitle}
        onBack={navigation.goBack}
      >
        {statement && parties && <ShareStatementButton statement={statement} parties={parties} />}
      </Header>
      <OfflineNotice />
      <QueryView query={query} skeleton={<StatementSkeleton />}>
        {renderBody}
      </QueryView>
      {sheetProps && openSheet === "payment" && <PaymentSheet {...sheetProps} />}
      {sheetProps && openSheet === "amount" && <AmountSheet {...sheetProps} />}
    </Screen>
  );
}
