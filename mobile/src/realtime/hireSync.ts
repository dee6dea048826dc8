import type { SessionController } from "../auth/sessionContext";

export const startHireSync: SessionController = () => () => undefined;
