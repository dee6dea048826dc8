import { useTranslation } from "react-i18next";

import { ListRow } from "../../components/List";
import { getPermitStatus } from "../../domain/workPermits";
import { formatDate } from "../../i18n/dates";

export function WorkPermitRow({ expiresOn }: { expiresOn: string }) {
  const { t } = useTranslation();
  const isExpired = getPermitStatus(expiresOn) === "expired";
  return (
    <ListRow
      icon={isExpired ? "alert-circle-outline" : "document-text-outline"}
      label={t(isExpired ? "helperProfile.permitExpired" : "helperProfile.permitValid")}
      value={formatDate(t, expiresOn)}
      isDestructive={isExpired}
    />
  );
}
