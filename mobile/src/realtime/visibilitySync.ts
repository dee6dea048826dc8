import type { SessionController } from "../auth/sessionContext";

export const startVisibilitySync: SessionController = () => () => undefined;
