import { useIsFocused } from "@react-navigation/native";

import { useIsForeground } from "../../components/useIsForeground";
import { selectIsInCall } from "../../store/callSlice";
import { useAppSelector } from "../../store/hooks";

/** Whether the calling screen may record or play: no other screen, app or call has the audio. */
export function useIsAudioAllowed(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isInCall = useAppSelector(selectIsInCall);
  return isFocused && isForeground && !isInCall;
}
