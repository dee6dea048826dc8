import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import type { Language } from "../../api/types";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { touchTargets } from "../../theme/spacing";

const ICON_SIZE = 20;

export function ReadAloudButton({ text, language }: { text: string; language: Language }) {
  const { t } = useTranslation();
  const { speech } = useAdapters();
  const [isSpeaking, setIsSpeaking] = useState(false);

  async function speakText() {
    setIsSpeaking(true);
    await speech.speak(text, language);
    setIsSpeaking(false);
  }

  return (
    <Touchable
      aria-label={t(isSpeaking ? "chat.stopReading" : "chat.readAloud")}
      hitSlop={(touchTargets.min - ICON_SIZE) / 2}
      onPress={() => (isSpeaking ? speech.stop() : speakText())}
    >
      <Icon name={isSpeaking ? "stop-circle" : "volume-medium"} size={ICON_SIZE} color="primary" />
    </Touchable>
  );
}
