import { getDevicePushTokenAsync } from "expo-notifications";

export async function getDevicePushToken(): Promise<string | null> {
  try {
    const token = await getDevicePushTokenAsync();
    return typeof token.data === "string" ? token.data : null;
  } catch {
    // Android rejects without a Firebase configuration, iOS without the push entitlement.
    return null;
  }
}
