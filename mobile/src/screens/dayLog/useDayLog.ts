import { skipToken } from "@reduxjs/toolkit/query";
import { randomUUID } from "expo-crypto";

import { useGetCurrentLogQuery, useGetEarlierLogQuery } from "../../api/dayLogs";
import { applyLogWrites, getWeekStart, type LogFields } from "../../domain/dayLogs";
import type { Hire } from "../../domain/hires";
import { isLogWrite } from "../../domain/outbox";
import { queueWriteWithFile } from "../../offline/attachmentFiles";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { writeQueued, writeRemoved } from "../../store/outboxSlice";
import type { PickedPhoto } from "../common/usePhotoPicker";

export type DayLog = ReturnType<typeof useDayLog>;

/** Returns the week of `date` with the outbox's writes applied, and functions that queue more. */
export function useDayLog(hire: Hire, date: string, today: string) {
  const hireId = hire.id;
  const dispatch = useAppDispatch();
  const { id: userId } = useMe();
  const startDate = getWeekStart(date);
  const isCurrentWeek = startDate === getWeekStart(today);
  const currentQuery = useGetCurrentLogQuery(hireId);
  const earlierQuery = useGetEarlierLogQuery(isCurrentWeek ? skipToken : { hireId, startDate });
  const query = isCurrentWeek ? currentQuery : earlierQuery;
  const writes = useAppSelector((state) => state.outbox)
    .filter(isLogWrite)
    .filter((write) => write.hireId === hireId);
  const entries = applyLogWrites(query.currentData?.entries ?? [], writes, userId);
  const listWrites = (entryId: string) => writes.filter((write) => write.entryId === entryId);

  /** Creates or edits the entry. The write supersedes a rejected one of the same entry. */
  function saveEntry(fields: LogFields, entryId = randomUUID()) {
    for (const { id, kind, errorCode } of listWrites(entryId)) {
      if (kind === "logEntry" && errorCode !== null) dispatch(writeRemoved(id));
    }
    const version = (entries.find(({ id }) => id === entryId)?.version ?? 0) + 1;
    dispatch(writeQueued({ kind: "logEntry", hireId, entryId, fields: { ...fields, version } }));
  }

  /** Rejects with an `ApiError` if the phone cannot store the file. */
  function attachPhoto(entryId: string, { attachment, uri }: PickedPhoto) {
    const { chatId } = hire.offer;
    return dispatch(
      queueWriteWithFile({ kind: "logPhoto", hireId, entryId, chatId, attachment }, uri),
    );
  }

  /** The entry's unsent writes go too, so that a mistaken dose notifies nobody. */
  function deleteEntry(entryId: string) {
    for (const { id } of listWrites(entryId).reverse()) dispatch(writeRemoved(id));
    dispatch(writeQueued({ kind: "logDeletion", hireId, entryId }));
  }

  return { hireId, query, entries, writes, listWrites, saveEntry, attachPhoto, deleteEntry };
}
