import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { useSetListingPauseMutation } from "../../api/helperProfile";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { addDays, getBangkokToday } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { createJsonStorage } from "../../offline/jsonStorage";
import { useMe } from "../../store/hooks";
import { useErrorToast } from "../common/useErrorToast";

const PROMPT_PERIOD_DAYS = 7;

/** Offers a newly hired helper, once per hire, to pause her listing. */
export function PauseListingCard({ hire }: { hire: Hire }) {
  const { id: userId, helper } = useMe();
  const isListed = helper?.verifyStatus === "approved" && !helper.isPaused;
  const isNewHire = getBangkokToday() <= addDays(hire.startedAt, PROMPT_PERIOD_DAYS);
  if (!isListed || !isNewHire || hire.status !== "active") return null;
  return <PausePrompt userId={userId} storageName={`pausePromptAnswered:${hire.id}`} />;
}

function PausePrompt({ userId, storageName }: { userId: string; storageName: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const adapters = useAdapters();
  const storage = useMemo(() => createJsonStorage(adapters.storage, userId), [adapters, userId]);
  const [isVisible, setIsVisible] = useState(false);
  const [setListingPause] = useSetListingPauseMutation();

  useEffect(() => {
    void storage.read<boolean>(storageName).then((isAnswered) => setIsVisible(!isAnswered));
  }, [storage, storageName]);

  function dismissPrompt() {
    setIsVisible(false);
    void storage.write(storageName, true);
  }

  async function pauseListing() {
    const { error } = await setListingPause({ isPaused: true });
    if (error) return showErrorToast(error);
    showToast(t("hires.pause.done"));
    dismissPrompt();
  }

  if (!isVisible) return null;
  return (
    <Card isHighlighted>
      <Column gap="xs">
        <Text role="heading" variant="bodyStrong">
          {t("hires.pause.title")}
        </Text>
        <Text variant="caption" color="textMuted">
          {t("hires.pause.message")}
        </Text>
      </Column>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="pause"
          label={t("hires.pause.confirm")}
          onPress={pauseListing}
        />
        <Button variant="secondary" label={t("hires.pause.dismiss")} onPress={dismissPrompt} />
      </ButtonRow>
    </Card>
  );
}
