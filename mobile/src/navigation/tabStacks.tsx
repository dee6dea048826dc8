import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { ChatsScreen } from "../screens/chats/ChatsScreen";
import { FeedScreen } from "../screens/discover/FeedScreen";
import { JobBoardScreen } from "../screens/jobs/JobBoardScreen";
import { AuditLogScreen } from "../screens/moderation/AuditLogScreen";
import { ReportDetailScreen } from "../screens/moderation/ReportDetailScreen";
import { ReportQueueScreen } from "../screens/moderation/ReportQueueScreen";
import { UsersScreen } from "../screens/moderation/UsersScreen";
import { MoreMenuScreen } from "../screens/more/MoreMenuScreen";
import { NotificationsScreen } from "../screens/notifications/NotificationsScreen";
import { OverviewScreen } from "../screens/overview/OverviewScreen";
import { MyProfileScreen } from "../screens/profile/MyProfileScreen";
import { ReviewDetailScreen } from "../screens/reviews/ReviewDetailScreen";
import { ReviewQueueScreen } from "../screens/reviews/ReviewQueueScreen";
import { BlockedUsersScreen } from "../screens/safety/BlockedUsersScreen";
import { SafetyScreen } from "../screens/safety/SafetyScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { ShortlistScreen } from "../screens/shortlist/ShortlistScreen";
import { SupportInboxScreen } from "../screens/support/SupportInboxScreen";
import { TasksScreen } from "../screens/tasks/TasksScreen";
import type { ScreenProps, TabName, TabStackParamList } from "./types";

const Stack = createNativeStackNavigator<TabStackParamList>();

type StackScreens = { [Name in keyof TabStackParamList]?: ComponentType<ScreenProps<Name>> };

/** The first of `screens` is the stack's root. */
function createTabStack(screens: StackScreens): ComponentType {
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof TabStackParamList}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    );
  };
}

export const TAB_STACKS: Record<TabName, ComponentType> = {
  Discover: createTabStack({ Feed: FeedScreen }),
  Shortlist: createTabStack({ Shortlist: ShortlistScreen }),
  Chats: createTabStack({ Chats: ChatsScreen }),
  Tasks: createTabStack({ Tasks: TasksScreen }),
  Jobs: createTabStack({ JobBoard: JobBoardScreen }),
  Profile: createTabStack({ MyProfile: MyProfileScreen }),
  Overview: createTabStack({ Overview: OverviewScreen, Users: UsersScreen }),
  Reviews: createTabStack({ ReviewQueue: ReviewQueueScreen, ReviewDetail: ReviewDetailScreen }),
  Reports: createTabStack({ ReportQueue: ReportQueueScreen, ReportDetail: ReportDetailScreen }),
  Support: createTabStack({ SupportInbox: SupportInboxScreen }),
  More: createTabStack({
    More: MoreMenuScreen,
    Notifications: NotificationsScreen,
    Safety: SafetyScreen,
    Settings: SettingsScreen,
    BlockedUsers: BlockedUsersScreen,
    Users: UsersScreen,
    AuditLog: AuditLogScreen,
  }),
};
