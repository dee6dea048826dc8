import type { SessionController } from "../auth/sessionContext";

export const persistProfileDraft: SessionController = () => () => undefined;
