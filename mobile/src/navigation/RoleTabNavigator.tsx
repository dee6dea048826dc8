import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import type { Me, Role } from "../api/types";
import { useAppSelector, useMe } from "../store/hooks";
import { selectWritableHires } from "../store/taskSelectors";
import { TabBar } from "./TabBar";
import { TAB_STACKS } from "./tabStacks";
import type { TabName, TabParamList } from "./types";

const Tabs = createBottomTabNavigator<TabParamList>();

const TABS_BY_ROLE: Record<Role, TabName[]> = {
  family: ["Discover", "Shortlist", "Chats", "Tasks", "More"],
  helper: ["Jobs", "Chats", "Tasks", "Profile", "More"],
  admin: ["Overview", "Reviews", "Reports", "Support", "More"],
};

/** Returns undefined for the role's first tab. Tasks opens from the cache, without a request. */
function getInitialTab(me: Me, hasActiveHire: boolean): keyof TabParamList | undefined {
  if (hasActiveHire) return "TasksTab";
  return me.helper && me.helper.verifyStatus !== "approved" ? "ProfileTab" : undefined;
}

export function RoleTabNavigator() {
  const me = useMe();
  const hasActiveHire = useAppSelector((state) => selectWritableHires(state).length > 0);
  return (
    <Tabs.Navigator
      initialRouteName={getInitialTab(me, hasActiveHire)}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS_BY_ROLE[me.role].map((name) => (
        <Tabs.Screen key={name} name={`${name}Tab`} component={TAB_STACKS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
