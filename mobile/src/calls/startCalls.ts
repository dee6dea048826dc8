import type { SessionController } from "../auth/sessionContext";

export const startCalls: SessionController = () => () => undefined;
