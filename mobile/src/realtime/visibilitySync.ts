import { api } from "../api/client";
import { VISIBILITY_TAGS } from "../api/safety";
import type { SessionController } from "../auth/sessionContext";

/** Refreshes the lists after a block by the other user, or a block or report on another device. */
export const startVisibilitySync: SessionController = ({ store, adapters }) => [
  adapters.socket.subscribe("visibility.updated", () =>
    store.dispatch(api.util.invalidateTags([...VISIBILITY_TAGS])),
  ),
];
