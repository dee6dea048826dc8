/** Keeps each open guide on the phone, and erases closed ones. */
import { invalidateTags } from "../api/client";
import { guidesApi, storeGuide } from "../api/guides";
import { hiresApi } from "../api/hires";
import type { SessionController } from "../auth/sessionContext";
import { isGuideClosed } from "../domain/guides";
import type { RootState } from "../store";
import { observeState } from "../store/observeState";

const selectHiresQuery = hiresApi.endpoints.getHires.select();
const selectHires = (state: RootState) => selectHiresQuery(state).data?.items;

export const startGuideSync: SessionController = ({ store, user }) => {
  const subscriptionsByHireId = new Map<string, { unsubscribe: () => void }>();

  /**
   * Erases the guide and unsubscribes from it, so that the guide is fetched again after an unblock.
   */
  function eraseGuide(hireId: string) {
    subscriptionsByHireId.get(hireId)?.unsubscribe();
    subscriptionsByHireId.delete(hireId);
    store.dispatch(storeGuide(hireId, null));
  }

  function syncGuides() {
    const state = store.getState();
    // An ended hire with a reported user is not in the list at all.
    const readableHires = selectHires(state)?.filter((hire) => !isGuideClosed(hire, user.role));
    if (!readableHires) return;

    for (const hireId of guidesApi.util.selectCachedArgsForQuery(state, "getGuide")) {
      if (!readableHires.some(({ id }) => id === hireId)) eraseGuide(hireId);
    }
    for (const hire of readableHires) {
      if (hire.status === "active" && !subscriptionsByHireId.has(hire.id)) {
        // An erased guide is cached as null, and must be fetched again.
        const isCached = Boolean(guidesApi.endpoints.getGuide.select(hire.id)(state).data);
        const request = guidesApi.endpoints.getGuide.initiate(hire.id, { forceRefetch: !isCached });
        subscriptionsByHireId.set(hire.id, store.dispatch(request));
      }
    }
  }

  syncGuides();
  return [
    observeState(store, selectHires, syncGuides),
    // The server translates a guide into the language that the helper has when she fetches it.
    observeState(
      store,
      (state) => state.session.me?.chatLang,
      () => store.dispatch(invalidateTags(["Guide"])),
    ),
    () => subscriptionsByHireId.forEach((subscription) => subscription.unsubscribe()),
  ];
};
