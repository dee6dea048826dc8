import type { Adapters } from "../adapters";
import type { Unsubscribe } from "../adapters/platform";
import type { Me } from "../api/types";
import type { JsonStorage } from "../offline/jsonStorage";
import type { AppStore } from "../store";

export interface SessionContext {
  store: AppStore;
  adapters: Adapters;
  user: Pick<Me, "id" | "role">;
  /** This user's storage. Names that start with "cache:" do not survive a forced sign-out. */
  storage: JsonStorage;
}

/** Starts before the first signed-in screen renders, and returns the functions that stop it. */
export type SessionController = (context: SessionContext) => Unsubscribe[] | Promise<Unsubscribe[]>;
