import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "../../adapters";
import { createJsonStorage } from "../../offline/jsonStorage";

const STORAGE_NAME = "notificationPrompt";

/** How the user last answered the card. Android cannot tell "never asked" from "denied". */
type PromptAnswer = "requested" | "dismissed" | null;

export function useNotificationPermission() {
  const { localNotifications, storage } = useAdapters();
  const deviceStorage = useMemo(() => createJsonStorage(storage, "device"), [storage]);
  // Permission is assumed to be granted until it is read, so that the card never flashes.
  const [state, setState] = useState({ isGranted: true, answer: null as PromptAnswer });

  // Tabs stay mounted, and the user may have answered on another screen.
  useFocusEffect(
    useCallback(() => {
      async function loadState() {
        const answer = await deviceStorage.read<PromptAnswer>(STORAGE_NAME);
        const isGranted = await localNotifications.hasPermission();
        setState((current) => (current.isGranted && isGranted ? current : { isGranted, answer }));
      }
      void loadState();
      // The user may come back from the phone's settings.
      const subscription = AppState.addEventListener("change", () => void loadState());
      return () => subscription.remove();
    }, [deviceStorage, localNotifications]),
  );

  async function saveAnswer(answer: PromptAnswer, isGranted: boolean) {
    setState({ isGranted, answer });
    await deviceStorage.write(STORAGE_NAME, answer);
  }

  return {
    ...state,
    requestPermission: async () =>
      saveAnswer("requested", await localNotifications.requestPermission()),
    dismissPrompt: () => saveAnswer("dismissed", false),
  };
}
