import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../adapters";
import { useSetListingPauseMutation } from "../../api/helperProfile";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { addDays, getBangkokToday } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { getErrorMessage } from "../../i18n/labels";
import { createJsonStorage } from "../../offline/jsonStorage";
import { useMe } from "../../store/hooks";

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
    if (error) return showToast(getErrorMessage(t, error), "error");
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
      <Row isWrapping>
        <Button
          variant="tonal"
          icon="pause"
          label={t("hires.pause.confirm")}
          style={styles.action}
          onPress={pauseListing}
        />
        <Button
          variant="secondary"
          label={t("hires.pause.dismiss")}
          style={styles.action}
          onPress={dismissPrompt}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
