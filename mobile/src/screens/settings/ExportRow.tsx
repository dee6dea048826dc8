import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useAdapters } from "../../adapters";
import { meApi } from "../../api/me";
import { ListRow } from "../../components/List";
import { useTheme } from "../../theme/useTheme";
import { useErrorToast } from "../common/useErrorToast";

const EXPORT_FILE_NAME = "waijai-data.json";

export function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shareJsonFile } = useAdapters();
  const showErrorToast = useErrorToast();
  const [exportAccount] = meApi.useExportAccountMutation();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport() {
    if (isExporting) return;
    setIsExporting(true);
    try {
      const accountExport = await exportAccount().unwrap();
      await shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(accountExport, null, 2));
    } catch (error) {
      showErrorToast(error);
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      icon="download-outline"
      label={t("settings.export")}
      trailing={isExporting && <ActivityIndicator color={colors.primary} />}
      hasChevron={false}
      onPress={shareExport}
    />
  );
}
