import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../components/List";

export function ExportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="download-outline"
      label={t("settings.export")}
      onPress={() => navigation.navigate("Export")}
    />
  );
}
