import { useTranslation } from "react-i18next";

import { useDisableMatchAlertMutation, useGetMatchAlertQuery } from "../../api/matchAlerts";
import { ListGroup, SwitchRow } from "../../components/List";
import { useErrorToast } from "../common/useErrorToast";

/** Turns off an alert whose list is no longer empty. It renders nothing without an alert. */
export function MatchAlertRow() {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { data: alert } = useGetMatchAlertQuery();
  const [disableAlert] = useDisableMatchAlertMutation();
  if (!alert?.helperFilters && !alert?.jobFilters) return null;
  return (
    <ListGroup>
      <SwitchRow
        icon="notifications-outline"
        label={t(alert.helperFilters ? "matchAlert.helpers" : "matchAlert.jobs")}
        description={t("matchAlert.frequency")}
        value
        onChange={() => disableAlert().unwrap().catch(showErrorToast)}
      />
    </ListGroup>
  );
}
