import type { SessionController } from "../auth/sessionContext";

export const startChatSync: SessionController = () => () => undefined;
