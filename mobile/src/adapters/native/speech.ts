import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";

import type { SpeechSynthesizer } from "../speech";

// Android's engines report some languages by older or narrower codes.
const LANGUAGE_ALIASES: Record<string, string> = { in: "id", iw: "he", cmn: "zh", tl: "fil" };

function getVoiceLanguage(voice: Speech.Voice): string {
  const code = voice.language.replace(/[-_].*/, "").toLowerCase();
  return LANGUAGE_ALIASES[code] ?? code;
}

/** Speech uses the app's audio session, whose default category obeys the silent switch on iOS. */
async function overrideSilentSwitch(): Promise<void> {
  if (Platform.OS !== "ios") return;
  // iOS refuses the change during a phone call.
  await setAudioModeAsync({ playsInSilentMode: true }).catch(() => undefined);
}

export const speech: SpeechSynthesizer = {
  async listLanguages() {
    // `getAvailableVoicesAsync` rejects on a phone without a speech engine.
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    return [...new Set(voices.map(getVoiceLanguage))];
  },
  async speak(text, language) {
    await Promise.all([Speech.stop(), overrideSilentSwitch()]);
    return new Promise((resolve) => {
      const finishSpeech = () => resolve();
      Speech.speak(text, {
        language,
        onDone: finishSpeech,
        onStopped: finishSpeech,
        onError: finishSpeech,
      });
    });
  },
  stop: Speech.stop,
};
