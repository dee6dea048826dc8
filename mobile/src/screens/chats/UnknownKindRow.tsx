import { useTranslation } from "react-i18next";

import { EventRow } from "../common/EventRow";
import { useOpenAppStore } from "../common/useOpenAppStore";

/** A timeline row of a kind that a later release added. */
export function UnknownKindRow() {
  const { t } = useTranslation();
  const openAppStore = useOpenAppStore();
  return (
    <EventRow
      icon="download-outline"
      label={t("update.unknownKind")}
      status={t("update.shortAction")}
      onPress={openAppStore}
    />
  );
}
