import { useEffect, useMemo, useState } from "react";

import { useAdapters } from "../../adapters";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { createJsonStorage } from "../../offline/jsonStorage";
import { useMe } from "../../store/hooks";
import { useErrorToast } from "../common/useErrorToast";

interface Props {
  /** The name under which the phone remembers that the prompt was answered. */
  storageName: string;
  icon: IconName;
  labels: Record<"title" | "message" | "confirm" | "dismiss" | "done", string>;
  onConfirm: () => Promise<{ error?: unknown }>;
}

/** Asks a question once. */
export function PromptCard({ storageName, icon, labels, onConfirm }: Props) {
  const { id: userId } = useMe();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const adapters = useAdapters();
  const storage = useMemo(() => createJsonStorage(adapters.storage, userId), [adapters, userId]);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void storage.read<boolean>(storageName).then((isAnswered) => setIsVisible(!isAnswered));
  }, [storage, storageName]);

  function dismissPrompt() {
    setIsVisible(false);
    void storage.write(storageName, true);
  }

  async function confirmPrompt() {
    const { error } = await onConfirm();
    if (error) return showErrorToast(error);
    showToast(labels.done);
    dismissPrompt();
  }

  if (!isVisible) return null;
  return (
    <Card isHighlighted>
      <Column gap="xs">
        <Text role="heading" variant="bodyStrong">
          {labels.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {labels.message}
        </Text>
      </Column>
      <ButtonRow>
        <Button variant="tonal" icon={icon} label={labels.confirm} onPress={confirmPrompt} />
        <Button variant="secondary" label={labels.dismiss} onPress={dismissPrompt} />
      </ButtonRow>
    </Card>
  );
}
