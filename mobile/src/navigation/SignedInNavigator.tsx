import { useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";

import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { EntryFormScreen } from "../screens/calendar/EntryFormScreen";
import { HolidaysScreen } from "../screens/calendar/HolidaysScreen";
import { CallOverlay } from "../screens/calls/CallOverlay";
import { AgreementsScreen } from "../screens/agreement/AgreementsScreen";
import { CallChatPanel } from "../screens/chats/CallChatPanel";
import { ChatScreen } from "../screens/chats/ChatScreen";
import { DayLogScreen } from "../screens/dayLog/DayLogScreen";
import { ProfileDetailScreen } from "../screens/discover/ProfileDetailScreen";
import { GuideScreen } from "../screens/guide/GuideScreen";
import { HireScreen } from "../screens/hires/HireScreen";
import { JobAnswersScreen } from "../screens/jobs/JobAnswersScreen";
import { JobPostDetailScreen } from "../screens/jobs/JobPostDetailScreen";
import { JobPostFormScreen } from "../screens/jobs/JobPostFormScreen";
import { JobPostsScreen } from "../screens/jobs/JobPostsScreen";
import { ProfileLikeScreen } from "../screens/jobs/ProfileLikeScreen";
import { UserDetailScreen } from "../screens/moderation/UserDetailScreen";
import { UserHiresScreen } from "../screens/moderation/UserHiresScreen";
import { UserJobPostsScreen } from "../screens/moderation/UserJobPostsScreen";
import { UserNotesScreen } from "../screens/moderation/UserNotesScreen";
import { UserReviewsScreen } from "../screens/moderation/UserReviewsScreen";
import { useNotificationNavigation } from "../screens/notifications/useNotificationNavigation";
import { PayScreen } from "../screens/pay/PayScreen";
import { PayStatementScreen } from "../screens/pay/PayStatementScreen";
import { ProfileExtrasScreen } from "../screens/profile/extras/ProfileExtrasScreen";
import { ProfileEditorScreen } from "../screens/profile/ProfileEditorScreen";
import { ProfilePreviewScreen } from "../screens/profile/ProfilePreviewScreen";
import { ReferencesScreen } from "../screens/references/ReferencesScreen";
import { ReportSentScreen } from "../screens/safety/ReportSentScreen";
import { ChangeEmailCodeScreen } from "../screens/settings/ChangeEmailCodeScreen";
import { ChangeEmailScreen } from "../screens/settings/ChangeEmailScreen";
import { DeleteAccountScreen } from "../screens/settings/DeleteAccountScreen";
import { DevicesScreen } from "../screens/settings/DevicesScreen";
import { ExportScreen } from "../screens/settings/ExportScreen";
import { FamilyProfileScreen } from "../screens/settings/FamilyProfileScreen";
import { SubscriptionScreen } from "../screens/subscription/SubscriptionScreen";
import { SupportScreen } from "../screens/support/SupportScreen";
import { useAppSelector, useMe } from "../store/hooks";
import { RoleTabNavigator } from "./RoleTabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedInNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="ProfileExtras" component={ProfileExtrasScreen} />
        <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="JobPosts" component={JobPostsScreen} />
        <Stack.Screen name="JobAnswers" component={JobAnswersScreen} />
        <Stack.Screen name="JobPostForm" component={JobPostFormScreen} />
        <Stack.Screen name="JobPostDetail" component={JobPostDetailScreen} />
        <Stack.Screen name="ProfileLike" component={ProfileLikeScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="Hire" component={HireScreen} />
        <Stack.Screen name="Pay" component={PayScreen} />
        <Stack.Screen name="PayStatement" component={PayStatementScreen} />
        <Stack.Screen name="HireCalendar" component={CalendarScreen} />
        <Stack.Screen name="HireEntryForm" component={EntryFormScreen} />
        <Stack.Screen name="HireHolidays" component={HolidaysScreen} />
        <Stack.Screen name="Agreements" component={AgreementsScreen} />
        <Stack.Screen name="DayLog" component={DayLogScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="References" component={ReferencesScreen} />
        <Stack.Screen name="FamilyProfile" component={FamilyProfileScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="ChangeEmailCode" component={ChangeEmailCodeScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="UserDetail" component={UserDetailScreen} />
        <Stack.Screen name="UserNotes" component={UserNotesScreen} />
        <Stack.Screen name="UserHires" component={UserHiresScreen} />
        <Stack.Screen name="UserJobPosts" component={UserJobPostsScreen} />
        <Stack.Screen name="UserReviews" component={UserReviewsScreen} />
        <Stack.Screen name="ReportSent" component={ReportSentScreen} />
      </Stack.Navigator>
      <CallOverlay ChatPanel={CallChatPanel} />
    </>
  );
}

/** The bottom of the stack. It stays mounted, so it hosts the effects that open other screens. */
function TabsScreen() {
  const navigation = useNavigation();
  const needsProfile = useMe().helper?.verifyStatus === "draft";
  const isPaywallOpen = useAppSelector((state) => state.session.paywall !== null);
  useNotificationNavigation();

  useEffect(() => {
    if (isPaywallOpen) navigation.navigate("Subscription");
  }, [isPaywallOpen, navigation]);

  useEffect(() => {
    if (needsProfile) navigation.navigate("ProfileEditor");
  }, [needsProfile, navigation]);

  return <RoleTabNavigator />;
}
