import { useTranslation } from "react-i18next";

import { useApplyEntryActionMutation, useCreateEntryMutation } from "../../api/calendars";
import type { Schemas } from "../../api/types";
import { useToast } from "../../components/Toast";
import { useCreateRecord } from "../common/useCreateRecord";

/** Sends the form of a new entry. A corrected retry withdraws the request of the first attempt. */
export function useSendEntry(hireId: string, otherName: string, onSaved: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createEntry] = useCreateEntryMutation();
  const [applyEntryAction] = useApplyEntryActionMutation();

  function createRecord(values: Schemas["HireEntryValues"], id: string) {
    return createEntry({ ...values, hireId, id }).unwrap();
  }

  return useCreateRecord({
    createRecord,
    async correctRecord(values, entryId, newId) {
      // It is refused for an entry that already applies, which only a cancellation can undo.
      await applyEntryAction({ hireId, entryId, version: 1, action: "withdraw" }).unwrap();
      return createRecord(values, newId);
    },
    onSaved({ status }) {
      showToast(t(status === "pending" ? "entry.asked" : "entry.told", { name: otherName }));
      onSaved();
    },
  });
}
