import type { SessionController } from "../auth/sessionContext";
import { feedSettingsChanged } from "../store/feedSlice";
import { persistState } from "./persistState";

export const persistFeedSettings: SessionController = (context) =>
  persistState(context, "feedSettings", (state) => state.feed.settings, feedSettingsChanged);
