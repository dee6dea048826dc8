import * as Speech from "expo-speech";

import type { SpeechSynthesizer } from "../speech";

// Android's engines report some languages by older or narrower codes.
const LANGUAGE_ALIASES: Record<string, string> = { in: "id", iw: "he", cmn: "zh", tl: "fil" };

function getVoiceLanguage(voice: Speech.Voice): string {
  const code = voice.language.replace(/[-_].*/, "").toLowerCase();
  return LANGUAGE_ALIASES[code] ?? code;
}

export const speech: SpeechSynthesizer = {
  async listLanguages() {
    // It rejects on a phone without a speech engine.
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    return [...new Set(voices.map(getVoiceLanguage))];
  },
  async speak(text, language) {
    await Speech.stop();
    return new Promise((resolve) => {
      const settle = () => resolve();
      Speech.speak(text, { language, onDone: settle, onStopped: settle, onError: settle });
    });
  },
  stop: Speech.stop,
};
