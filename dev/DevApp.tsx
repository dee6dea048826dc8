import type { Adapters } from "mobile/src/adapters";
import { App } from "mobile/src/App";
import { useState } from "react";

import { fakeBilling } from "./fakes/billing";
import { BillingCheckout } from "./fakes/BillingCheckout";
import { addPushRecording } from "./fakes/push";
import { TestLogins } from "./TestLogins";

export const DEV_SERVER_PORT = 5050;

/** The app with the fakes and test logins that a phone and the browser preview share. */
export function DevApp({ deviceAdapters }: { deviceAdapters: Omit<Adapters, "billing"> }) {
  const [adapters] = useState(() => addPushRecording({ ...deviceAdapters, billing: fakeBilling }));
  return (
    <App adapters={adapters} signInFooter={<TestLogins />}>
      <BillingCheckout />
    </App>
  );
}
