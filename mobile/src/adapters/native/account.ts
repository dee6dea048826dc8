import Constants from "expo-constants";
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

/** Android reports a bare model code, such as "SM-A045F", so the brand precedes it. */
export function getDeviceName(): string | undefined {
  if (Platform.OS !== "android") return Constants.deviceName;
  const { Brand: brand, Model: model } = Platform.constants;
  if (model.toLowerCase().startsWith(brand.toLowerCase())) return model;
  return `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ${model}`;
}

export const accountAdapters: AccountAdapters = {
  deviceName: getDeviceName(),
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
