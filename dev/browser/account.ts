import type { AccountAdapters } from "mobile/src/adapters/account";

export async function downloadFile(fileName: string, url: string, headers: Record<string, string>) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const accountAdapters: AccountAdapters = {
  deviceName: "Browser preview",
  googleSignIn: {
    async requestIdToken() {
      const email = prompt("Test Google account", "google.user@example.com");
      return email ? `test-google:${email}` : null;
    },
  },
  shareArchive: downloadFile,
  async openWebPage(url) {
    window.open(url, "_blank", "noopener");
  },
};
