import { useNavigation } from "@react-navigation/native";

import type { Hire } from "../../domain/hires";

/** Returns the function that opens the pair's chat, or null if the user's report hides it. */
export function useOpenHireChat({ visibility, offer: { chatId } }: Hire): (() => void) | null {
  const navigation = useNavigation();
  if (visibility === "hidden") return null;
  return () => navigation.navigate("Chat", { chatId }, { pop: true });
}
