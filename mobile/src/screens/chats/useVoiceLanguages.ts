import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useAdapters } from "../../adapters";

/** Returns the languages that the phone can read aloud. Speech stops when the screen is left. */
export function useVoiceLanguages(): string[] {
  const { speech } = useAdapters();
  const [languages, setLanguages] = useState<string[]>([]);
  useFocusEffect(
    useCallback(() => {
      void speech.listLanguages().then(setLanguages);
      return () => void speech.stop();
    }, [speech]),
  );
  return languages;
}
