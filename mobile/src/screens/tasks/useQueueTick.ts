import { selectionAsync } from "expo-haptics";

import type { Tick } from "../../domain/taskOccurrences";
import { useAppDispatch } from "../../store/hooks";
import { writeQueued } from "../../store/outboxSlice";

export function useQueueTick(hireId: string): (tick: Tick) => void {
  const dispatch = useAppDispatch();
  return (tick) => {
    void selectionAsync();
    dispatch(writeQueued({ kind: "tick", hireId, ...tick }));
  };
}
