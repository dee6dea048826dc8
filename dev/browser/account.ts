import type { AccountAdapters } from "mobile/src/adapters/account";

export const accountAdapters: AccountAdapters = {
  googleSignIn: {
    async requestIdToken() {
      const email = prompt("Test Google account", "google.user@example.com");
      return email ? `test-google:${email}` : null;
    },
  },
  async shareJsonFile(fileName, content) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async openWebPage(url) {
    window.open(url, "_blank", "noopener");
  },
};
