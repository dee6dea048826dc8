import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";

/** Replaces "Message family" for a helper who is not approved. */
export function ApprovalNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="shield-checkmark-outline"
      message={t("jobs.approvalNotice")}
      action={{
        label: t("tabs.Profile"),
        onPress: () => navigation.navigate("Tabs", { screen: "ProfileTab" }, { pop: true }),
      }}
    />
  );
}
