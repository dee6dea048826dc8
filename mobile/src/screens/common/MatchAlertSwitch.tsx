import { useTranslation } from "react-i18next";

import {
  type MatchAlertFilters,
  useDisableMatchAlertMutation,
  useEnableMatchAlertMutation,
  useGetMatchAlertQuery,
} from "../../api/matchAlerts";
import { ListGroup, SwitchRow } from "../../components/List";
import { areFiltersEqual } from "../../domain/matchAlerts";
import { useErrorToast } from "./useErrorToast";

/** A user has one alert. The switch is on while that alert has these filters. */
export function MatchAlertSwitch(filters: MatchAlertFilters) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { data: alert } = useGetMatchAlertQuery();
  const [enableAlert] = useEnableMatchAlertMutation();
  const [disableAlert] = useDisableMatchAlertMutation();
  const isFamily = "helperFilters" in filters;
  const savedFilters = alert?.helperFilters ?? alert?.jobFilters;
  const shownFilters = isFamily ? filters.helperFilters : filters.jobFilters;
  const isOn = savedFilters ? areFiltersEqual(savedFilters, shownFilters) : false;

  async function changeAlert(isEnabled: boolean) {
    const { error } = await (isEnabled ? enableAlert(filters) : disableAlert());
    if (error) showErrorToast(error);
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="notifications-outline"
        label={t(isFamily ? "matchAlert.helpers" : "matchAlert.jobs")}
        description={t(savedFilters && !isOn ? "matchAlert.replaces" : "matchAlert.frequency")}
        value={isOn}
        onChange={changeAlert}
      />
    </ListGroup>
  );
}
