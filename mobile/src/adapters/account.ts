export interface GoogleSignIn {
  /** Shows Google's sign-in page. Resolves with the ID token, or null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}

export interface AccountAdapters {
  /** The name that the user's list of signed-in phones shows for this one. */
  deviceName: string | undefined;
  /** The adapter is null in a build without a Google client id. */
  googleSignIn: GoogleSignIn | null;
  /** Downloads a ZIP file to disk and opens the share sheet. */
  shareArchive: (fileName: string, url: string, headers: Record<string, string>) => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
}
