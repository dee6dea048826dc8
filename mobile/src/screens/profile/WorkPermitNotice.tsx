import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getPermitStatus } from "../../domain/workPermits";
import { formatDate } from "../../i18n/dates";
import { ProfileNotice } from "./ProfileNotice";

/** Asks for a new work permit once the recorded one expires soon or has expired. */
export function WorkPermitNotice({ expiresOn }: { expiresOn: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getPermitStatus(expiresOn);
  if (status === "valid") return null;
  return (
    <ProfileNotice
      tone={status === "expired" ? "danger" : "warning"}
      icon="document-text-outline"
      message={t(`workPermit.${status}`, { date: formatDate(t, expiresOn) })}
      action={{
        label: t("workPermit.renew"),
        onPress: () => navigation.navigate("ProfileEditor", { step: "workPermit" }),
      }}
    />
  );
}
