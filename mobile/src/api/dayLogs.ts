import { getBangkokToday } from "../domain/dates";
import { getWeekStart, type LogEntry, type LogWrite } from "../domain/dayLogs";
import { api, storeResponse } from "./client";
import { sendRequest } from "./request";
import type { ApiThunk } from "./thunk";
import type { Schemas } from "./types";

interface EntryIds {
  hireId: string;
  entryId: string;
}

const getEntryPath = ({ hireId, entryId }: EntryIds) => ({ hire_id: hireId, entry_id: entryId });

export const dayLogsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The current week has an endpoint of its own, so that only it is stored on the phone. */
    getCurrentLog: build.query({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "GET /hires/{hire_id}/log", {
          path: { hire_id: hireId },
          query: { startDate: getWeekStart(getBangkokToday()) },
        }),
      providesTags: (_log, _error, hireId) => [{ type: "DayLog", id: hireId }],
    }),
    getEarlierLog: build.query({
      queryFn: ({ hireId, startDate }: { hireId: string; startDate: string }, context) =>
        sendRequest(context, "GET /hires/{hire_id}/log", {
          path: { hire_id: hireId },
          query: { startDate },
        }),
      providesTags: (_log, _error, { hireId }) => [{ type: "DayLog", id: hireId }],
    }),
    saveLogEntry: build.mutation({
      queryFn: (write: LogWrite & { kind: "logEntry" }, context) =>
        sendRequest(context, "PUT /hires/{hire_id}/log/{entry_id}", {
          path: getEntryPath(write),
          body: write.fields,
        }),
      onQueryStarted: (ids, lifecycle) =>
        storeResponse(lifecycle, (entry) => storeEntry(ids, entry)),
    }),
    attachLogPhoto: build.mutation({
      queryFn: (write: LogWrite & { kind: "logPhoto" }, context) =>
        sendRequest(context, "PUT /hires/{hire_id}/log/{entry_id}/photo", {
          path: getEntryPath(write),
          body: { attachmentId: write.attachment.id },
        }),
      onQueryStarted: (ids, lifecycle) =>
        storeResponse(lifecycle, (entry) => storeEntry(ids, entry)),
    }),
    deleteLogPhoto: build.mutation({
      queryFn: (ids: EntryIds, context) =>
        sendRequest(context, "DELETE /hires/{hire_id}/log/{entry_id}/photo", {
          path: getEntryPath(ids),
        }),
      invalidatesTags: (_result, _error, { hireId }) => [{ type: "DayLog", id: hireId }],
    }),
    deleteLogEntry: build.mutation({
      queryFn: (ids: EntryIds, context) =>
        sendRequest(context, "DELETE /hires/{hire_id}/log/{entry_id}", { path: getEntryPath(ids) }),
      onQueryStarted: (ids, lifecycle) => storeResponse(lifecycle, () => storeEntry(ids, null)),
    }),
  }),
});

/** Replaces the entry in each cached week of the hire, or deletes it if `entry` is null. */
function storeEntry({ hireId, entryId }: EntryIds, entry: LogEntry | null): ApiThunk {
  const updateLog = ({ entries }: Schemas["LogResponse"]) => ({
    entries: entries.filter(({ id }) => id !== entryId).concat(entry ?? []),
  });
  return (dispatch, getState) => {
    dispatch(dayLogsApi.util.updateQueryData("getCurrentLog", hireId, updateLog));
    for (const week of dayLogsApi.util.selectCachedArgsForQuery(getState(), "getEarlierLog")) {
      if (week.hireId === hireId) {
        dispatch(dayLogsApi.util.updateQueryData("getEarlierLog", week, updateLog));
      }
    }
  };
}

export const { useGetCurrentLogQuery, useGetEarlierLogQuery, useDeleteLogPhotoMutation } =
  dayLogsApi;
