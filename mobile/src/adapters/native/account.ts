import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import type { AccountAdapters } from "../account";
import { createGoogleSignIn } from "./googleSignIn";

const googleClientId = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});

export const accountAdapters: AccountAdapters = {
  googleSignIn: googleClientId ? createGoogleSignIn(googleClientId) : null,
  async shareArchive(fileName, url, headers) {
    // The receiving app may read the file after the sheet closes, so it stays until sign-out.
    const file = new File(Paths.cache, fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
  },
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
};
