import type { SessionController } from "../auth/sessionContext";

export const persistFeedSettings: SessionController = () => () => undefined;
