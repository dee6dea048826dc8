import type { SessionController } from "../auth/sessionContext";
import { draftChanged } from "../store/profileDraftSlice";
import { persistState } from "./persistState";

export const persistProfileDraft: SessionController = (context) =>
  persistState(context, "profileDraft", (state) => state.profileDraft, draftChanged);
