import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  useDecideReportsMutation,
  useGetUserAccountQuery,
  useListUserReportsInfiniteQuery,
} from "../../api/moderation";
import type { Schemas } from "../../api/types";
import { Button, ButtonRow } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { SectionHeading } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { useToast } from "../../components/Toast";
import type { ReportReason } from "../../domain/reports";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { QueryView } from "../common/QueryView";
import { ReportCard } from "./ReportCard";
import { WarningSheet } from "./WarningSheet";

type Report = Schemas["ReportResponse"];

/** Keeps the report that was newest at the tap, so that a later one is not decided unseen. */
interface PendingDecision {
  decision: Schemas["ReportDecisionInput"]["decision"];
  lastReport: Report;
}

const DECISION_BUTTONS = [
  { decision: "dismiss", variant: "secondary" },
  { decision: "warn", variant: "tonal" },
  { decision: "suspend", variant: "danger" },
] as const;

export function ReportDetailScreen({ navigation, route }: ScreenProps<"ReportDetail">) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const accountQuery = useGetUserAccountQuery(userId);
  const reportsQuery = useListUserReportsInfiniteQuery(userId);
  const [decideReports] = useDecideReportsMutation();
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);

  const user = accountQuery.currentData?.user;
  const name = user ? getUserName(t, user) : "";
  const reports = reportsQuery.currentData?.pages.flatMap((page) => page.items) ?? [];
  const newestOpenReport = reports.find((report) => report.decision === null);
  const newestClosedReport = reports.find((report) => report.decision !== null);

  async function applyDecision(
    { decision, lastReport }: PendingDecision,
    warningReason?: ReportReason,
  ) {
    await decideReports({ userId, decision, lastReportId: lastReport.id, warningReason }).unwrap();
    showToast(t(`moderation.${decision}.result`));
    navigation.goBack();
  }

  function renderReport(report: Report) {
    return (
      <Column gap="sm">
        {(report === newestOpenReport || report === newestClosedReport) && (
          <SectionHeading>
            {t(report.decision ? "moderation.closedReports" : "moderation.openReports")}
          </SectionHeading>
        )}
        <ReportCard report={report} targetName={name} />
      </Column>
    );
  }

  const footer = user && newestOpenReport && (
    <ButtonRow>
      {DECISION_BUTTONS.map(({ decision, variant }) => (
        <Button
          key={decision}
          variant={variant}
          label={t(`moderation.${decision}.action`)}
          onPress={() => setPendingDecision({ decision, lastReport: newestOpenReport })}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <Header
        title={user ? name : t("tabs.Reports")}
        subtitle={user && t(`roles.${user.role}`)}
        onBack={navigation.goBack}
      >
        <IconButton
          icon="person-outline"
          label={t("moderation.openAccount")}
          onPress={() => navigation.navigate("UserDetail", { userId })}
        />
      </Header>
      <OfflineNotice />
      <QueryView query={accountQuery}>
        {(account) => (
          <PagedList
            query={reportsQuery}
            header={
              account.suspensionSource ? (
                <Notice
                  icon="pause-circle-outline"
                  message={t(`moderation.suspension.${account.suspensionSource}`)}
                />
              ) : undefined
            }
            getKey={(report) => report.id}
            renderItem={renderReport}
            empty={
              <StateView
                icon="checkmark-done"
                tone="success"
                title={t("moderation.noReports")}
                action={{ label: t("common.done"), onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryView>
      {pendingDecision?.decision === "warn" && (
        <WarningSheet
          name={name}
          initialReason={pendingDecision.lastReport.reason}
          onConfirm={(reason) => applyDecision(pendingDecision, reason)}
          onClose={() => setPendingDecision(null)}
        />
      )}
      {pendingDecision && pendingDecision.decision !== "warn" && (
        <ConfirmActionSheet
          isVisible
          isDestructive={pendingDecision.decision === "suspend"}
          title={t(`moderation.${pendingDecision.decision}.title`, { name })}
          message={t(`moderation.${pendingDecision.decision}.message`)}
          confirmLabel={t(`moderation.${pendingDecision.decision}.action`)}
          onConfirm={() => applyDecision(pendingDecision)}
          onClose={() => setPendingDecision(null)}
        />
      )}
    </Screen>
  );
}
