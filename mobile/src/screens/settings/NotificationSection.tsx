import { useTranslation } from "react-i18next";

import { ListGroup, SwitchRow } from "../../components/List";
import { NotificationPermissionCard } from "../notifications/NotificationPermissionCard";
import { useAccountPreferences } from "./useAccountPreferences";

const TOGGLES = [
  { name: "notifyMessages", icon: "chatbubble-outline" },
  { name: "notifyTasks", icon: "checkmark-circle-outline" },
  { name: "notifyMatches", icon: "heart-outline" },
] as const;

export function NotificationSection() {
  const { t } = useTranslation();
  const { preferences, savePreferences } = useAccountPreferences();
  return (
    <>
      <ListGroup title={t("more.Notifications")}>
        {TOGGLES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            label={t(`settings.${name}`)}
            value={preferences[name]}
            onChange={(value) => savePreferences({ [name]: value })}
          />
        ))}
      </ListGroup>
      <NotificationPermissionCard reason="messages" isPersistent />
    </>
  );
}
