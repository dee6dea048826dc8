import { chatsApi } from "./chats";
import { guidesApi } from "./guides";
import { helperProfileApi } from "./helperProfile";
import { hiresApi } from "./hires";
import { interviewsApi } from "./interviews";
import { notificationsApi } from "./notifications";
import { profileViewsApi } from "./profileViews";
import { swipesApi } from "./swipes";
import { tasksApi } from "./tasks";

/** The queries that are stored on the phone, restored at launch and kept current. */
export const PERSISTED_ENDPOINTS = [
  chatsApi.endpoints.listChats,
  guidesApi.endpoints.getGuide,
  helperProfileApi.endpoints.getOwnProfile,
  hiresApi.endpoints.getHires,
  interviewsApi.endpoints.getOpenInterviews,
  notificationsApi.endpoints.listNotifications,
  profileViewsApi.endpoints.getProfilePreview,
  swipesApi.endpoints.getShortlist,
  tasksApi.endpoints.getTasks,
];
