import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { meApi } from "../../api/me";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { useToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useAppSelector, useMe } from "../../store/hooks";
import { KeyPoints } from "../common/KeyPoints";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useErrorToast } from "../common/useErrorToast";
import { ExportStatusCard } from "./ExportStatusCard";

const ARCHIVE_FILE_NAME = "waijai-data.zip";
const POLLING_INTERVAL_MS = 2000;

const POINTS = [
  { name: "account", icon: "person", tone: "primary", roles: ["family", "helper", "admin"] },
  { name: "media", icon: "videocam", tone: "teal", roles: ["helper"] },
  { name: "history", icon: "chatbubbles", tone: "blue", roles: ["family", "helper"] },
  { name: "private", icon: "lock-closed", tone: "purple", roles: ["family", "helper", "admin"] },
] as const;

export function ExportScreen({ navigation }: ScreenProps<"Export">) {
  const { t } = useTranslation();
  const me = useMe();
  const { data } = meApi.endpoints.getExport.useQueryState();
  const status = data?.export?.status;
  const query = meApi.useGetExportQuery(undefined, {
    pollingInterval: status === "pending" ? POLLING_INTERVAL_MS : 0,
  });
  const points = POINTS.filter(({ roles }) => roles.some((role) => role === me.role)).map(
    ({ name, icon, tone }) => ({
      icon,
      tone,
      title: t(`export.${name}.title`),
      description: t(`export.${name}.description`),
    }),
  );

  return (
    <Screen footer={data && <ExportActions status={status} onDownloadFailed={query.refetch} />}>
      <Header title={t("settings.export")} onBack={navigation.goBack} />
      <OfflineNotice />
      <QueryView query={query}>
        {(current) => (
          <ScrollBody>
            {current.export && <ExportStatusCard accountExport={current.export} />}
            {me.family?.entitlement === "paywalled" && (
              <Notice tone="neutral" icon="lock-closed-outline" message={t("export.paywalled")} />
            )}
            <KeyPoints points={points} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

interface ActionsProps {
  status: "pending" | "ready" | "failed" | undefined;
  onDownloadFailed: () => unknown;
}

function ExportActions({ status, onDownloadFailed }: ActionsProps) {
  const { t } = useTranslation();
  const { apiUrl, shareArchive } = useAdapters();
  const token = useAppSelector((state) => state.session.token);
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [requestExport] = meApi.useRequestExportMutation();
  const prepareArchive = () => requestExport().unwrap().catch(showErrorToast);

  async function downloadArchive() {
    try {
      const headers = { Authorization: `Bearer ${token}` };
      await shareArchive(ARCHIVE_FILE_NAME, `${apiUrl}/me/export/archive`, headers);
    } catch {
      showToast(t("export.downloadFailed"), "error");
      // The archive may have expired while the screen was open.
      onDownloadFailed();
    }
  }

  if (status !== "ready") {
    return (
      <Button
        size="large"
        label={t(status === "failed" ? "common.retry" : "export.prepare")}
        isLoading={status === "pending"}
        onPress={prepareArchive}
      />
    );
  }
  return (
    <>
      <Button
        size="large"
        icon="download-outline"
        label={t("export.download")}
        onPress={downloadArchive}
      />
      <Button variant="ghost" label={t("export.prepareAgain")} onPress={prepareArchive} />
    </>
  );
}
