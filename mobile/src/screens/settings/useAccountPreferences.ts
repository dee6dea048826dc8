import { useState } from "react";
import { useTranslation } from "react-i18next";

import { meApi } from "../../api/me";
import type { Me, Schemas } from "../../api/types";
import { useToast } from "../../components/Toast";
import { getErrorMessage } from "../../i18n/labels";
import { useAppDispatch, useMe } from "../../store/hooks";
import { meChanged } from "../../store/sessionSlice";

type Preferences = Pick<Me, keyof Schemas["PreferencesInput"]>;

/** The preferences that the server stores. A change shows at once and reverts if it fails. */
export function useAccountPreferences() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const me = useMe();
  const [updatePreferences] = meApi.useUpdatePreferencesMutation();
  const [pendingChanges, setPendingChanges] = useState<Partial<Preferences>[]>([]);

  async function savePreferences(change: Partial<Preferences>) {
    setPendingChanges((changes) => [...changes, change]);
    const { data, error } = await updatePreferences(change);
    if (data) dispatch(meChanged(data));
    else showToast(getErrorMessage(t, error), "error");
    setPendingChanges((changes) => changes.filter((other) => other !== change));
  }

  const preferences: Preferences = Object.assign({}, me, ...pendingChanges);
  return { preferences, savePreferences };
}
