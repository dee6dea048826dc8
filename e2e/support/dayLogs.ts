/** Opens a day log, and fills one through the real API. */
import { randomUUID } from "node:crypto";

import type { Schemas } from "../../mobile/src/api/types";
import { type Account, callApi } from "./api";
import type { HiredPair } from "./hires";
import { openTab, pressButton, type UiContext } from "./navigation";
import { translateToEnglish } from "./translation";

export async function openDayLog({ page, t = translateToEnglish }: UiContext) {
  await openTab({ page, t }, "Tasks");
  await pressButton({ page }, t("log.title"));
}

export function addLogEntry(
  author: Account,
  { hireId }: HiredPair,
  fields: Partial<Schemas["LogEntryInput"]>,
) {
  return callApi(author, "PUT", `/hires/${hireId}/log/${randomUUID()}`, { version: 1, ...fields });
}
