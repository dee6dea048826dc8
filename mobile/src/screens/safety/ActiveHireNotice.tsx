import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Column } from "../../components/Stack";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { useMe } from "../../store/hooks";
import { EndHireSheet } from "../common/EndHireSheet";
import { EmergencyLink } from "./EmergencyLink";

/** Warns that a report freezes `hire`, and offers the alternatives. */
export function ActiveHireNotice({
  hire,
  onOpenSupport,
}: {
  hire: Hire;
  onOpenSupport: () => void;
}) {
  const { t } = useTranslation();
  const isFamily = useMe().role === "family";
  const [isEndingHire, setIsEndingHire] = useState(false);
  const name = getUserName(t, hire.otherUser);
  return (
    <Column gap="sm">
      <Notice
        icon="briefcase-outline"
        title={t("report.hire.title", { name })}
        message={t(isFamily ? "report.hire.familyMessage" : "report.hire.helperMessage")}
      >
        <EmergencyLink />
      </Notice>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="chatbubble-outline"
          label={t("report.hire.support")}
          onPress={onOpenSupport}
        />
        <Button
          variant="secondary"
          icon="flag-outline"
          label={t("hires.end.action")}
          onPress={() => setIsEndingHire(true)}
        />
      </ButtonRow>
      <EndHireSheet isVisible={isEndingHire} hire={hire} onClose={() => setIsEndingHire(false)} />
    </Column>
  );
}
