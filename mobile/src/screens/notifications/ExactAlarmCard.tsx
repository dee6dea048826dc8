import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { ListGroup, ListRow } from "../../components/List";
import { useIsForeground } from "../../components/useIsForeground";

/** Offers Android's "Alarms & reminders" setting while reminders may come late. */
export function ExactAlarmCard() {
  const { t } = useTranslation();
  const { localNotifications } = useAdapters();
  const isForeground = useIsForeground();
  const [hasExactAlarms, setHasExactAlarms] = useState(true);

  // The user may come back from the phone's settings.
  useEffect(() => {
    if (isForeground) void localNotifications.hasExactAlarms().then(setHasExactAlarms);
  }, [isForeground, localNotifications]);

  if (hasExactAlarms) return null;
  return (
    <ListGroup>
      <ListRow
        icon="alarm-outline"
        label={t("notifications.exactAlarms.title")}
        description={t("notifications.exactAlarms.message")}
        onPress={localNotifications.openExactAlarmSettings}
      />
    </ListGroup>
  );
}
