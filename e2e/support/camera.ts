import type { Page } from "@playwright/test";

/** Denies the camera in `page`. The headless shell ignores a context's device permissions. */
export function denyCamera(page: Page) {
  return page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });
}
