import type { SessionController } from "../auth/sessionContext";

export const startTaskReminders: SessionController = () => () => undefined;
