import type { SessionController } from "../auth/sessionContext";

export const startNotifications: SessionController = () => () => undefined;
