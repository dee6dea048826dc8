import { createContext, useContext } from "react";

import type { AccountAdapters } from "./account";
import type { BillingAdapters } from "./billing";
import type { CallAdapters } from "./calls";
import type { DocumentAdapters } from "./documents";
import type { MediaAdapters } from "./media";
import type { NotificationAdapters } from "./notifications";
import type { PlatformAdapters } from "./platform";
import type { SpeechAdapters } from "./speech";

export type Adapters = PlatformAdapters &
  AccountAdapters &
  BillingAdapters &
  CallAdapters &
  DocumentAdapters &
  MediaAdapters &
  NotificationAdapters &
  SpeechAdapters;

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error("useAdapters requires an AdaptersContext provider");
  return adapters;
}
