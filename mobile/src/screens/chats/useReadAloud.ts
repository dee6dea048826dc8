import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";

/** Returns the icon, label and action of a button that starts and stops reading `text` aloud. */
export function useReadAloud(text: string, language: string) {
  const { t } = useTranslation();
  const { speech } = useAdapters();
  const [isSpeaking, setIsSpeaking] = useState(false);

  async function speakText() {
    setIsSpeaking(true);
    await speech.speak(text, language);
    setIsSpeaking(false);
  }

  return {
    icon: isSpeaking ? "stop-circle" : "volume-medium",
    label: t(isSpeaking ? "chat.stopReading" : "chat.readAloud"),
    onPress: () => void (isSpeaking ? speech.stop() : speakText()),
  } as const;
}
