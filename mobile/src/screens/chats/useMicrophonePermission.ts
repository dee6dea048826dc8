import { useEffect, useState } from "react";

import { useAdapters } from "../../adapters";
import type { CapturePermission } from "../../adapters/media";
import { useIsForeground } from "../../components/useIsForeground";

/** `permission` is null until known, and is read again on a return from the system's settings. */
export function useMicrophonePermission() {
  const { voiceAudio } = useAdapters();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<CapturePermission | null>(null);
  useEffect(() => {
    if (isForeground) void voiceAudio.getPermission().then(setPermission);
  }, [isForeground, voiceAudio]);
  return {
    permission,
    requestPermission: async () => setPermission(await voiceAudio.requestPermission()),
  };
}
