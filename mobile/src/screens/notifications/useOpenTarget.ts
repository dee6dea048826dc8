import { useNavigation } from "@react-navigation/native";

import type { NotificationTarget } from "../../adapters/localNotifications";
import type { RootStackParamList } from "../../navigation/types";
import { useOpenTasks } from "../common/useOpenTasks";

/** Returns a function that opens the screen that a notification is about. */
export function useOpenTarget() {
  const navigation = useNavigation();
  const openTasks = useOpenTasks();
  const openTab = (tab: RootStackParamList["Tabs"]) =>
    navigation.navigate("Tabs", tab, { pop: true });

  return (target: NotificationTarget) => {
    switch (target.screen) {
      case "Chat":
        return navigation.navigate("Chat", { chatId: target.chatId }, { pop: true });
      case "Support":
        return navigation.navigate("Support", undefined, { pop: true });
      case "Hire":
        return navigation.navigate("Hire", { hireId: target.hireId });
      case "HireCalendar":
        return navigation.navigate(
          "HireCalendar",
          { hireId: target.hireId, date: target.date },
          { pop: true },
        );
      case "HireHolidays":
        return navigation.navigate("HireHolidays", { hireId: target.hireId, year: target.year });
      case "PayStatement":
        return navigation.navigate("PayStatement", { hireId: target.hireId, month: target.month });
      case "DayLog":
        return navigation.navigate(
          "DayLog",
          { hireId: target.hireId, date: target.date },
          { pop: true },
        );
      case "Guide":
        return navigation.navigate("Guide", { hireId: target.hireId });
      case "Tasks":
        return openTasks(target.hireId);
      case "ProfileLike":
        return navigation.navigate("ProfileLike", {
          familyId: target.familyId,
          familyName: target.familyName,
        });
      case "Chats":
        return openTab({ screen: "ChatsTab" });
      case "Feed":
        return openTab({ screen: "DiscoverTab" });
      case "JobBoard":
        return openTab({ screen: "JobsTab" });
      case "MyProfile":
        return openTab({ screen: "ProfileTab" });
      case "Notifications":
        return openTab({ screen: "MoreTab", params: { screen: "Notifications", initial: false } });
      case "Safety": {
        const params = { warningReason: target.warningReason };
        return openTab({ screen: "MoreTab", params: { screen: "Safety", params, initial: false } });
      }
      case "Call":
        // The call screen already covers the navigator.
        return;
    }
  };
}
