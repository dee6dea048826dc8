import { useIsSheetOpen } from "../../components/openSheets";
import { useIsForeground } from "../../components/useIsForeground";
import { selectIsInCall } from "../../store/callSlice";
import { useAppSelector } from "../../store/hooks";

/** Whether the user can see the focused screen: no other app, call screen or sheet covers it. */
export function useIsScreenUncovered(): boolean {
  const isForeground = useIsForeground();
  const isInCall = useAppSelector(selectIsInCall);
  const isSheetOpen = useIsSheetOpen();
  return isForeground && !isInCall && !isSheetOpen;
}
