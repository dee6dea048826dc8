import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";

import { DateTimePicker } from "../DateTimePicker";
import { locator } from "../locator";
import { clearMediaCache } from "../mediaCache";
import { createNetworkMonitor } from "../network";
import { tokenStorage } from "../tokenStorage";

const mockKeychain = new Map();
const mockDeletedNames = [];
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
}));
jest.mock("expo-file-system", () => ({
  Paths: {
    cache: {
      list: () =>
        ["Camera", "clip.mp4", "fonts"].map((name) => ({
          name,
          delete: () => mockDeletedNames.push(name),
        })),
    },
  },
}));
jest.mock("expo-location", () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  Accuracy: {},
}));
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "SystemPicker",
}));

test("a written token is read back", async () => {
  await tokenStorage.writeToken("token");

  expect(await tokenStorage.readToken()).toBe("token");
});

test("a token that release 1.0.0 stored is read", async () => {
  mockKeychain.set("waijai.token", "stored-token");
  await AsyncStorage.clear();
  await AsyncStorage.setItem("waijai.installed", "true");

  expect(await tokenStorage.readToken()).toBe("stored-token");
});

test("a keychain token from an earlier install is ignored", async () => {
  await tokenStorage.writeToken("token");
  await AsyncStorage.clear();

  expect(await tokenStorage.readToken()).toBeNull();
});

test("the reachability probe goes to our server", () => {
  createNetworkMonitor("https://api.waijai.test");

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: "https://api.waijai.test/health/live",
  });
});

test("an unknown connection counts as online", () => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((report) =>
    report({ isConnected: null, type: "unknown" }),
  );

  createNetworkMonitor("https://api.waijai.test").subscribe(listener);

  expect(listener).toHaveBeenCalledWith({ isOnline: true, isCellular: false });
});

test.each([
  [false, null],
  [true, { latitude: 13, longitude: 100 }],
])("with granted=%s the position is %j", async (granted, position) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 13, longitude: 100 } });

  expect(await locator.requestPosition()).toEqual(position);
});

test("clearing media deletes recordings and keeps other cached files", async () => {
  await clearMediaCache();

  expect(mockDeletedNames).toEqual(["Camera", "clip.mp4"]);
});

test.each([
  ["date", "2027-01-10", "2027-02-01"],
  ["time", "09:00", "16:05"],
])("the %s picker reports wall-clock text", (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(
    <DateTimePicker mode={mode} value={value} label="Start" doneLabel="Done" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Start" }));

  fireEvent(
    screen.UNSAFE_getByType("SystemPicker"),
    "valueChange",
    {},
    new Date(2027, 1, 1, 16, 5),
  );

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
