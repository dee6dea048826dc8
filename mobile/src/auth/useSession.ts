import { createContext, useContext } from "react";

import type { SessionManager } from "./sessionManager";

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSession(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (!sessionManager) throw new Error("useSession requires a SessionManagerContext provider");
  return sessionManager;
}
