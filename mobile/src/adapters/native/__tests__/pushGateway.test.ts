import { getDevicePushTokenAsync } from "expo-notifications";

import { createFakeNotificationAdapters } from "../../../test-utils/fakes/notifications";
import { createNativePushGateway } from "../pushGateway";

jest.mock("expo-notifications", () => ({ getDevicePushTokenAsync: jest.fn() }));

const pushGateway = createNativePushGateway(createFakeNotificationAdapters().localNotifications);

test("register resolves the device's token", async () => {
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: "ios", data: "device-token" });

  expect(await pushGateway.register("user-1")).toBe("device-token");
});

test("register resolves null on Android without Firebase", async () => {
  jest
    .mocked(getDevicePushTokenAsync)
    .mockRejectedValue(new Error("FirebaseApp is not initialized"));

  expect(await pushGateway.register("user-1")).toBeNull();
});
