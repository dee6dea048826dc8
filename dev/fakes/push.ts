import type { Adapters } from "mobile/src/adapters";

export function addPushRecording(adapters: Adapters): Adapters {
  return adapters;
}
