import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { NotificationTarget } from "../../adapters/localNotifications";
import type { RootStackParamList } from "../../navigation/types";

export function useOpenTarget() {
  const navigation = useNavigation();
  return useCallback(
    (target: NotificationTarget) => {
      const openTab = (tab: RootStackParamList["Tabs"]) =>
        navigation.navigate("Tabs", tab, { pop: true });

      switch (target.screen) {
        case "Chat":
          return navigation.navigate("Chat", { chatId: target.chatId }, { pop: true });
        case "Hire":
          return navigation.navigate("Hire", { hireId: target.hireId });
        case "Guide":
          return navigation.navigate("Guide", { hireId: target.hireId });
        case "Tasks":
          return openTab({
            screen: "TasksTab",
            params: { screen: "Tasks", params: { hireId: target.hireId } },
          });
        case "MyProfile":
          return openTab({ screen: "ProfileTab" });
        case "Safety":
          return openTab({ screen: "MoreTab", params: { screen: "Safety", initial: false } });
        case "Call":
          // The call screen already covers the navigator.
          return;
      }
    },
    [navigation],
  );
}
