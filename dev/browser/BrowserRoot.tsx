import { speech } from "mobile/src/adapters/native/speech";
import { createLocalPushGateway } from "mobile/src/adapters/pushGateway";
import { i18n } from "mobile/src/i18n";

import { addFakes, DEV_SERVER_PORT, DevApp } from "../DevApp";
import { accountAdapters } from "./account";
import { attachmentAdapters } from "./attachments";
import { documentAdapters } from "./documents";
import { browserMediaCapture } from "./mediaCapture";
import { browserMediaFiles } from "./mediaFiles";
import { browserNotifications } from "./notifications";
import { createPlatformAdapters } from "./platform";
import { browserVoiceAudio } from "./voice";
import { browserWebRtc } from "./webRtc";

const MAX_PHONE_WIDTH = 600;
const FRAME_STYLE = {
  width: 390,
  height: "min(844px, 94vh)",
  margin: "auto",
  border: "10px solid #2B2224",
  borderRadius: 44,
};

const apiPort = Number(new URLSearchParams(location.search).get("apiPort") ?? DEV_SERVER_PORT);
const adapters = addFakes({
  ...createPlatformAdapters(`http://127.0.0.1:${apiPort}`),
  ...accountAdapters,
  ...attachmentAdapters,
  ...documentAdapters,
  // A closed page runs nothing.
  backgroundTask: { register: async () => undefined, unregister: async () => undefined },
  // The preview plays no ringtone, and the browser selects the audio output.
  callAudio: { setMode: () => undefined, requestHeadsetAccess: async () => undefined },
  localNotifications: browserNotifications,
  mediaCapture: browserMediaCapture,
  mediaFiles: browserMediaFiles,
  openAppStore: async () => alert("A phone opens the app's page in its store."),
  pushGateway: createLocalPushGateway(browserNotifications, async () => null),
  // expo-speech uses the browser's own voices.
  speech,
  voiceAudio: browserVoiceAudio,
  webRtc: browserWebRtc,
});
const needsFrame = window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;

// The screenshot run changes the language of the open screen with this event.
addEventListener("preview-language", (event) => i18n.changeLanguage((event as CustomEvent).detail));

/** In a wide window the app runs in an iframe, so that sheets and dimensions are a phone's. */
export function BrowserRoot() {
  if (!needsFrame) {
    return (
      <>
        {/* A phone's multiline input grows with its text. */}
        <style>{"textarea { field-sizing: content; }"}</style>
        <DevApp adapters={adapters} />
      </>
    );
  }
  return (
    <div style={{ display: "flex", flex: 1, background: "#EAE1DB" }}>
      <iframe
        title="Waijai"
        src={location.href}
        allow="camera; microphone; geolocation; autoplay"
        style={FRAME_STYLE}
      />
    </div>
  );
}
