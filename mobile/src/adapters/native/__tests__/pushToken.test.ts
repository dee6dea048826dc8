import { getDevicePushTokenAsync } from "expo-notifications";

import { getDevicePushToken } from "../pushToken";

jest.mock("expo-notifications", () => ({ getDevicePushTokenAsync: jest.fn() }));

test("getDevicePushToken resolves the device's token", async () => {
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: "ios", data: "device-token" });

  expect(await getDevicePushToken()).toBe("device-token");
});

test("getDevicePushToken resolves null on Android without Firebase", async () => {
  jest
    .mocked(getDevicePushTokenAsync)
    .mockRejectedValue(new Error("FirebaseApp is not initialized"));

  expect(await getDevicePushToken()).toBeNull();
});
