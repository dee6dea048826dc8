import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

/** Refetches `query` whenever the screen gains focus, since a tab's screen stays mounted. */
export function useRefetchOnFocus({ refetch }: { refetch: () => unknown }) {
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
}
