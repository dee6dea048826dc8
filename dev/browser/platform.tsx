import AsyncStorage from "@react-native-async-storage/async-storage";
import { locator } from "mobile/src/adapters/native/locator";
import { createServerAdapters } from "mobile/src/adapters/native/server";
import type {
  DateTimePickerProps,
  NetworkMonitor,
  PlatformAdapters,
} from "mobile/src/adapters/platform";

const TOKEN_KEY = "waijai.token";

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener({ isOnline: navigator.onLine, isCellular: false });
    window.addEventListener("online", reportState, controller);
    window.addEventListener("offline", reportState, controller);
    reportState();
    return () => controller.abort();
  },
};

function DateTimePicker({ mode, value, minimumDate, label, onChange }: DateTimePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minimumDate}
      onClick={(event) => event.currentTarget.showPicker()}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{ position: "absolute", inset: 0, width: "100%", boxSizing: "border-box", opacity: 0 }}
    />
  );
}

export function createPlatformAdapters(apiUrl: string): PlatformAdapters {
  return {
    ...createServerAdapters(apiUrl),
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    storage: AsyncStorage,
    network,
    locator,
    DateTimePicker,
    // A page cannot clear the browser's HTTP cache or open its settings.
    clearMediaCache: async () => undefined,
    openSystemSettings: async () => alert("Change this permission in the browser's site settings."),
  };
}
