import { useRef } from "react";

import { getBangkokNow, parseBangkokTime } from "../../domain/dates";
import {
  buildLogFields,
  getLogFields,
  getNextShiftKind,
  isRepeatedTap,
  isRunningNap,
  type LogEntry,
  type LogEntryKind,
  SHIFT_KINDS,
  TOTALED_KINDS,
} from "../../domain/dayLogs";
import { useMe } from "../../store/hooks";
import type { LogDraft } from "./LogEntrySheet";
import type { DayLog } from "./useDayLog";

interface Options {
  log: DayLog;
  date: string;
  now: string;
  /** The child that new entries name. */
  childId: string | null;
  onDraft: (draft: LogDraft) => void;
}

/** The keypad's behaviour. A key records at once, unless the entry needs a text or a time. */
export function useQuickEntries({ log, date, now, childId, onDraft }: Options) {
  const me = useMe();
  const lastTapTimes = useRef(new Map<string, string>());
  const isToday = date === parseBangkokTime(now).toISODate();
  const isHelper = me.role === "helper";
  const ownEntries = log.entries.filter(({ authorId }) => authorId === me.id);
  const runningNap = ownEntries.findLast(
    (entry) => isToday && entry.childId === childId && isRunningNap(entry, now),
  );

  function buildFields(kind: LogEntryKind) {
    const time = isToday ? new Date().toISOString() : parseBangkokTime(`${date}T12:00`).toISO();
    return buildLogFields(kind, time, childId);
  }

  function endNap(nap: LogEntry) {
    const endMs = Math.max(getBangkokNow().toMillis(), Date.parse(nap.occurredAt));
    log.saveEntry({ ...getLogFields(nap), endedAt: new Date(endMs).toISOString() }, nap.id);
  }

  /** The second tap of a double tap would record a second dose, or leave right after arriving. */
  function recordKeyPress(kind: LogEntryKind) {
    const fields = buildFields(kind);
    if (!isToday || kind === "note" || kind === "photo") return onDraft({ fields });
    const keyId = SHIFT_KINDS.includes(kind) ? "shift" : `${kind}:${childId}`;
    if (isRepeatedTap(lastTapTimes.current.get(keyId), fields.occurredAt)) return;
    lastTapTimes.current.set(keyId, fields.occurredAt);
    if (kind === "nap" && runningNap) endNap(runningNap);
    else log.saveEntry(fields);
  }

  return {
    keypadProps: {
      kinds: [...TOTALED_KINDS, getNextShiftKind(ownEntries, now)],
      isNapRunning: runningNap !== undefined,
      onPress: recordKeyPress,
    },
    endNap,
    openBlankDraft: () =>
      onDraft({
        fields: buildFields("meal"),
        kinds: [...TOTALED_KINDS, ...(isHelper ? SHIFT_KINDS : [])],
      }),
  };
}
