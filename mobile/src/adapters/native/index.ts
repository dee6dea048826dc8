import type { Adapters } from "..";
import { accountAdapters } from "./account";
import { billingAdapters } from "./billing";
import { callAdapters } from "./calls";
import { documentAdapters } from "./documents";
import { mediaAdapters } from "./media";
import { notificationAdapters } from "./notifications";
import { createPlatformAdapters } from "./platform";
import { speechAdapters } from "./speech";

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    ...createPlatformAdapters(apiUrl),
    ...accountAdapters,
    ...billingAdapters,
    ...callAdapters,
    ...documentAdapters,
    ...mediaAdapters,
    ...notificationAdapters,
    ...speechAdapters,
  };
}
