import { useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";

import type { Me } from "../api/types";
import type { AppDispatch, AppStore, RootState } from ".";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns the signed-in user. Only screens behind sign-in may call it. */
export function useMe(): Me {
  const me = useAppSelector((state) => state.session.me);
  // A screen may render once more between sign-out and unmounting.
  const [initialMe] = useState(me);
  const currentMe = me ?? initialMe;
  if (!currentMe) throw new Error("useMe requires a signed-in user");
  return currentMe;
}
