import type { AccountAdapters } from "mobile/src/adapters/account";

export const accountAdapters: AccountAdapters = {
  googleSignIn: {
    async requestIdToken() {
      const email = prompt("Test Google account", "google.user@example.com");
      return email ? `test-google:${email}` : null;
    },
  },
  async shareArchive(fileName, url, headers) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
    const link = document.createElement("a");
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async openWebPage(url) {
    window.open(url, "_blank", "noopener");
  },
};
