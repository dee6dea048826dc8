import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { toApiError } from "../../adapters/apiErrors";

interface Requests<Values, Result> {
  createRecord: (values: Values, id: string) => Promise<Result>;
  /** Applies `values` to the record `createdId`. A request that creates a record uses `newId`. */
  correctRecord: (values: Values, createdId: string, newId: string) => Promise<Result>;
  onSaved: (result: Result) => void;
}

/**
 * Submits a form under one client id, so that a retry creates nothing. If an attempt whose response
 * was lost stored other values, `error` says so, and later submissions correct that record.
 */
export function useCreateRecord<Values, Result>({
  createRecord,
  correctRecord,
  onSaved,
}: Requests<Values, Result>) {
  const [id, setId] = useState(randomUUID);
  const [createdId, setCreatedId] = useState<string>();
  const [error, setError] = useState<unknown>();

  async function submitValues(values: Values) {
    setError(undefined);
    try {
      onSaved(await (createdId ? correctRecord(values, createdId, id) : createRecord(values, id)));
    } catch (cause) {
      setError(cause);
      if (toApiError(cause)?.code === "already_created") {
        setCreatedId(id);
        setId(randomUUID());
      }
    }
  }

  return { submitValues, error, isCorrecting: createdId !== undefined };
}
