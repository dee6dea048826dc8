export interface GoogleSignIn {
  /** Shows Google's sign-in page. Resolves with the ID token, or null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}

export interface AccountAdapters {
  /** Null in a build without a Google client id. */
  googleSignIn: GoogleSignIn | null;
  shareJsonFile: (fileName: string, content: string) => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
}
