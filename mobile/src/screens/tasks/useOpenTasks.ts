import { useNavigation } from "@react-navigation/native";

/** Returns the function that goes back to the tabs and shows one hire's tasks. */
export function useOpenTasks(): (hireId: string) => void {
  const navigation = useNavigation();
  return (hireId) =>
    navigation.navigate(
      "Tabs",
      { screen: "TasksTab", params: { screen: "Tasks", params: { hireId } } },
      { pop: true },
    );
}
