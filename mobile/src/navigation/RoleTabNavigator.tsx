import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import type { Role } from "../api/types";
import { useMe } from "../store/hooks";
import { TabBar } from "./TabBar";
import { TAB_STACKS } from "./tabStacks";
import type { TabName, TabParamList } from "./types";

const Tabs = createBottomTabNavigator<TabParamList>();

const TABS_BY_ROLE: Record<Role, TabName[]> = {
  family: ["Discover", "Shortlist", "Chats", "Tasks", "More"],
  helper: ["Jobs", "Chats", "Tasks", "Profile", "More"],
  admin: ["Reviews", "Reports", "More"],
};

export function RoleTabNavigator() {
  const me = useMe();
  const isAwaitingApproval = me.helper !== null && me.helper.verifyStatus !== "approved";
  return (
    <Tabs.Navigator
      initialRouteName={isAwaitingApproval ? "ProfileTab" : undefined}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS_BY_ROLE[me.role].map((name) => (
        <Tabs.Screen key={name} name={`${name}Tab`} component={TAB_STACKS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
