import { createContext, useContext } from "react";

import type { AccountAdapters } from "./account";
import type { AttachmentAdapters } from "./attachments";
import type { BackgroundTask } from "./backgroundTask";
import type { Billing } from "./billing";
import type { CallAudio } from "./callAudio";
import type { DocumentAdapters } from "./documents";
import type { LocalNotifications } from "./localNotifications";
import type { MediaCapture, MediaFiles } from "./media";
import type { PlatformAdapters } from "./platform";
import type { PushGateway } from "./pushGateway";
import type { SpeechSynthesizer } from "./speech";
import type { VoiceAudio } from "./voice";
import type { WebRtc } from "./webRtc";

export interface Adapters
  extends PlatformAdapters, AccountAdapters, AttachmentAdapters, DocumentAdapters {
  backgroundTask: BackgroundTask;
  billing: Billing;
  callAudio: CallAudio;
  localNotifications: LocalNotifications;
  mediaCapture: MediaCapture;
  mediaFiles: MediaFiles;
  /** Opens the app's page in the phone's store. */
  openAppStore: () => Promise<void>;
  pushGateway: PushGateway;
  speech: SpeechSynthesizer;
  voiceAudio: VoiceAudio;
  webRtc: WebRtc;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error("useAdapters requires an AdaptersContext provider");
  return adapters;
}
