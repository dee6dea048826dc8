/** Keeps offers, hires and tasks current, whichever screen is open. */
import { calendarsApi } from "../api/calendars";
import { FETCH_IF_MISSING } from "../api/client";
import { hiresApi } from "../api/hires";
import { labourLawApi } from "../api/labourLaw";
import { storeOffer } from "../api/offers";
import { storeTaskChange, tasksApi } from "../api/tasks";
import type { SessionController } from "../auth/sessionContext";
import { observeState } from "../store/observeState";
import { selectWritableHires } from "../store/taskSelectors";

export const startHireSync: SessionController = ({ store, adapters: { socket } }) => {
  const subscriptionsByHireId = new Map<string, { unsubscribe: () => void }[]>();

  /** Loads each active hire's tasks and calendar, for reminders and for a first visit offline. */
  function subscribeToHires() {
    for (const { id } of selectWritableHires(store.getState())) {
      if (subscriptionsByHireId.has(id)) continue;
      subscriptionsByHireId.set(id, [
        store.dispatch(tasksApi.endpoints.getTasks.initiate(id, FETCH_IF_MISSING)),
        store.dispatch(calendarsApi.endpoints.getCurrentCalendar.initiate(id, FETCH_IF_MISSING)),
      ]);
    }
  }

  const hiresSubscription = store.dispatch(
    hiresApi.endpoints.getHires.initiate(undefined, FETCH_IF_MISSING),
  );
  subscribeToHires();
  return [
    observeState(store, selectWritableHires, subscribeToHires),
    socket.subscribe("offer.updated", ({ offer }) => store.dispatch(storeOffer(offer))),
    socket.subscribe("task.updated", (change) => store.dispatch(storeTaskChange(change))),
    hiresSubscription.unsubscribe,
    store.dispatch(labourLawApi.endpoints.getLabourLaw.initiate(undefined, FETCH_IF_MISSING))
      .unsubscribe,
    () => [...subscriptionsByHireId.values()].flat().forEach(({ unsubscribe }) => unsubscribe()),
  ];
};
