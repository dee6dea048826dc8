import { useState } from "react";
import { useTranslation } from "react-i18next";

import { meApi } from "../../api/me";
import { ListGroup, SwitchRow } from "../../components/List";
import { useMe } from "../../store/hooks";
import { useErrorToast } from "../common/useErrorToast";
import { ExactAlarmCard } from "../notifications/ExactAlarmCard";
import { NotificationPermissionCard } from "../notifications/NotificationPermissionCard";
import { MatchAlertRow } from "./MatchAlertRow";

const TOGGLES = [
  { name: "notifyMessages", icon: "chatbubble-outline" },
  { name: "notifyTasks", icon: "checkmark-circle-outline" },
  { name: "notifyMatches", icon: "heart-outline" },
  { name: "notifyByMail", icon: "mail-outline" },
] as const;

interface ToggleChange {
  name: (typeof TOGGLES)[number]["name"];
  value: boolean;
}

/** A toggle changes at once, and reverts if its request fails. */
export function NotificationSection() {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const me = useMe();
  const [updatePreferences] = meApi.useUpdatePreferencesMutation();
  const [pendingChanges, setPendingChanges] = useState<ToggleChange[]>([]);

  async function saveChange(change: ToggleChange) {
    setPendingChanges((changes) => [...changes, change]);
    const { error } = await updatePreferences({ [change.name]: change.value });
    if (error) showErrorToast(error);
    setPendingChanges((changes) => changes.filter((other) => other !== change));
  }

  return (
    <>
      <ListGroup title={t("more.Notifications")}>
        {TOGGLES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            label={t(`settings.${name}`)}
            description={name === "notifyByMail" ? t("settings.notifyByMailHint") : undefined}
            value={pendingChanges.findLast((change) => change.name === name)?.value ?? me[name]}
            onChange={(value) => saveChange({ name, value })}
          />
        ))}
      </ListGroup>
      <MatchAlertRow />
      <NotificationPermissionCard reason="messages" isPersistent />
      <ExactAlarmCard />
    </>
  );
}
