import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** Returns the time as an ISO timestamp, renewed at each full minute and on foreground. */
export function useCurrentMinute(): string {
  const [timestamp, setTimestamp] = useState(Date.now);

  useEffect(() => {
    const updateTimestamp = () => setTimestamp(Date.now());
    const timer = setTimeout(updateTimestamp, MINUTE_MS - (timestamp % MINUTE_MS));
    const subscription = AppState.addEventListener("change", updateTimestamp);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [timestamp]);

  return new Date(timestamp).toISOString();
}
