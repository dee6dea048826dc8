import { Linking, Platform } from "react-native";

import { openAppStore } from "../appStore";

jest.mock("expo-application", () => ({ applicationId: "app.waijai" }));

test.each([
  ["android", "", "https://play.google.com/store/apps/details?id=app.waijai"],
  ["ios", "123", "https://apps.apple.com/app/id123"],
  ["ios", "", "itms-apps://apps.apple.com"],
] as const)("on %s with App Store id %j it opens %s", async (platform, appStoreId, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);
  process.env.EXPO_PUBLIC_APP_STORE_ID = appStoreId;

  await openAppStore();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
