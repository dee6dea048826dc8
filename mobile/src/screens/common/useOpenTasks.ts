import { useNavigation } from "@react-navigation/native";

/** Returns a function that returns to the tabs and shows the tasks of `hireId` or the first hire. */
export function useOpenTasks(): (hireId?: string) => void {
  const navigation = useNavigation();
  return (hireId) =>
    navigation.navigate(
      "Tabs",
      { screen: "TasksTab", params: { screen: "Tasks", params: { hireId } } },
      { pop: true },
    );
}
