import { applicationId } from "expo-application";
import { Linking, Platform } from "react-native";

function getStoreUrl(): string {
  if (Platform.OS === "android") {
    return `https://play.google.com/store/apps/details?id=${applicationId}`;
  }
  const appStoreId = process.env.EXPO_PUBLIC_APP_STORE_ID;
  return appStoreId ? `https://apps.apple.com/app/id${appStoreId}` : "itms-apps://apps.apple.com";
}

export async function openAppStore(): Promise<void> {
  await Linking.openURL(getStoreUrl());
}
