import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetHiresQuery } from "../../api/hires";
import { Button, ButtonRow } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Column } from "../../components/Stack";
import { getUserName } from "../../i18n/labels";
import { useMe } from "../../store/hooks";
import { useOpenLegalPage } from "../common/useOpenLegalPage";
import { EndHireSheet } from "../hires/EndHireSheet";

/** Warns that a report freezes the hire with `userId`. Renders nothing without an active one. */
export function ActiveHireNotice({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const isFamily = useMe().role === "family";
  const openLegalPage = useOpenLegalPage();
  const [isEndingHire, setIsEndingHire] = useState(false);
  const hire = useGetHiresQuery().data?.items.find(
    ({ status, otherUser }) => status === "active" && otherUser.id === userId,
  );
  if (!hire) return null;

  const name = getUserName(t, hire.otherUser);
  return (
    <Column gap="sm">
      <Notice
        icon="briefcase-outline"
        title={t("report.hire.title", { name })}
        message={t(isFamily ? "report.hire.familyMessage" : "report.hire.helperMessage")}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t("report.hire.support")}
          onPress={() => openLegalPage("contact")}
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
