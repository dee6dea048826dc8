import { useState } from "react";

import { meApi } from "../../api/me";
import type { Me, Schemas } from "../../api/types";
import { useAppDispatch, useMe } from "../../store/hooks";
import { meChanged } from "../../store/sessionSlice";
import { useErrorToast } from "../common/useErrorToast";

type Preferences = Pick<Me, keyof Schemas["PreferencesInput"]>;

/** The preferences that the server stores. A change shows at once and reverts if it fails. */
export function useAccountPreferences() {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const me = useMe();
  const [updatePreferences] = meApi.useUpdatePreferencesMutation();
  const [pendingChanges, setPendingChanges] = useState<Partial<Preferences>[]>([]);

  async function savePreferences(change: Partial<Preferences>) {
    setPendingChanges((changes) => [...changes, change]);
    const { data, error } = await updatePreferences(change);
    if (data) dispatch(meChanged(data));
    else showErrorToast(error);
    setPendingChanges((changes) => changes.filter((other) => other !== change));
  }

  const preferences: Preferences = Object.assign({}, me, ...pendingChanges);
  return { preferences, savePreferences };
}
