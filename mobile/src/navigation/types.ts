import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { EntryKind } from "../domain/calendars";
import type { EditorStep } from "../domain/helperProfile";
import type { SentCode } from "./signedOutTypes";

interface NamedUser {
  userId: string;
  name: string;
}

/** Screens inside a tab's stack, above which the tab bar stays visible. */
export type TabStackParamList = {
  Feed: undefined;
  Shortlist: undefined;
  Chats: undefined;
  Tasks: { hireId?: string } | undefined;
  JobBoard: undefined;
  MyProfile: undefined;
  Overview: undefined;
  ReviewQueue: undefined;
  ReviewDetail: { helperId: string };
  ReportQueue: undefined;
  ReportDetail: { userId: string };
  Users: undefined;
  SupportInbox: undefined;
  More: undefined;
  Notifications: undefined;
  /** `warningReason` is the reason of the admin's warning that led here. */
  Safety: { warningReason?: string } | undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  AuditLog: undefined;
};

export type TabName =
  | "Discover"
  | "Shortlist"
  | "Chats"
  | "Tasks"
  | "Jobs"
  | "Profile"
  | "Overview"
  | "Reviews"
  | "Reports"
  | "Support"
  | "More";

export type TabParamList = Record<
  `${TabName}Tab`,
  NavigatorScreenParams<TabStackParamList> | undefined
>;

/** Screens that cover the tabs. Any screen can open them. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProfileDetail: { helperId: string; helperName?: string };
  ProfileEditor: { step?: EditorStep } | undefined;
  ProfileExtras: undefined;
  ProfilePreview: undefined;
  Subscription: undefined;
  JobPosts: undefined;
  JobAnswers: { jobPostId: string; headline: string };
  JobPostForm: { jobPostId?: string } | undefined;
  JobPostDetail: { jobPostId: string };
  ProfileLike: { familyId: string; familyName: string };
  Chat: { chatId: string };
  /** An admin gives `userId`. */
  Support: { userId: string } | undefined;
  Hire: { hireId: string };
  /** It opens on the month of `date`. */
  HireCalendar: { hireId: string; date?: string };
  HireEntryForm: { hireId: string; kind?: EntryKind; date?: string; amountThb?: number };
  HireHolidays: { hireId: string; year: number };
  Agreements: undefined;
  Pay: { hireId: string };
  PayStatement: { hireId: string; month: string };
  /** It shows `date`, or else the log's last day. */
  DayLog: { hireId: string; date?: string };
  Guide: { hireId: string };
  References: { userId: string; role: "family" | "helper"; name?: string };
  FamilyProfile: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  ChangeEmail: undefined;
  ChangeEmailCode: { sentCode: SentCode };
  Devices: undefined;
  ReportSent: { targetId: string; targetName: string };
  UserDetail: { userId: string };
  UserNotes: NamedUser;
  UserHires: NamedUser;
  UserJobPosts: NamedUser;
  UserReviews: NamedUser;
};

type AppParamList = RootStackParamList & TabStackParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
