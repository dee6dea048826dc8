import { getDevicePushTokenAsync } from "expo-notifications";

import type { LocalNotifications } from "../localNotifications";
import { createLocalPushGateway } from "../localPushGateway";
import type { PushGateway } from "../pushGateway";

async function getDeviceToken(): Promise<string | null> {
  try {
    const token = await getDevicePushTokenAsync();
    return typeof token.data === "string" ? token.data : null;
  } catch {
    // Android rejects without a Firebase configuration, iOS without the push entitlement.
    return null;
  }
}

export function createNativePushGateway(localNotifications: LocalNotifications): PushGateway {
  return createLocalPushGateway(localNotifications, getDeviceToken);
}
