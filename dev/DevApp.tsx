import type { Adapters } from "mobile/src/adapters";
import { App } from "mobile/src/App";

import { fakeBilling } from "./fakes/billing";
import { BillingCheckout } from "./fakes/BillingCheckout";
import { addPushRecording } from "./fakes/push";
import { TestLogins } from "./TestLogins";

export const DEV_SERVER_PORT = 5050;

/** Adds the fakes that a phone and the browser preview share. */
export function addFakes(deviceAdapters: Omit<Adapters, "billing">): Adapters {
  return addPushRecording({ ...deviceAdapters, billing: fakeBilling });
}

/** The app with the test logins and the fake checkout. */
export function DevApp({ adapters }: { adapters: Adapters }) {
  return (
    <App adapters={adapters} signInFooter={<TestLogins />}>
      <BillingCheckout />
    </App>
  );
}
