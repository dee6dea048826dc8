import { api } from "./client";
import { sendRequest } from "./request";
import type { Tag } from "./tags";
import type { Schemas } from "./types";

interface HireArguments {
  hireId: string;
}

function getCalendarTags(hireId: string): Tag[] {
  return [{ type: "Calendar", id: hireId }];
}

/** Covers what the calendar decides, as the event `hire.updated` does. */
function getChangedTags(_result: unknown, _error: unknown, { hireId }: HireArguments): Tag[] {
  return [
    ...getCalendarTags(hireId),
    { type: "Tasks", id: hireId },
    { type: "PayStatements", id: hireId },
  ];
}

export const calendarsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Today's month, or the hire's nearest one. */
    getCurrentCalendar: build.query({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "GET /hires/{hire_id}/calendar", { path: { hire_id: hireId } }),
      providesTags: (_calendar, _error, hireId) => getCalendarTags(hireId),
    }),
    getMonthCalendar: build.query({
      queryFn: ({ hireId, month }: HireArguments & { month: string }, context) =>
        sendRequest(context, "GET /hires/{hire_id}/calendar", {
          path: { hire_id: hireId },
          query: { month },
        }),
      providesTags: (_calendar, _error, { hireId }) => getCalendarTags(hireId),
    }),
    getHolidays: build.query({
      queryFn: ({ hireId, year }: HireArguments & { year: number }, context) =>
        sendRequest(context, "GET /hires/{hire_id}/holidays", {
          path: { hire_id: hireId },
          query: { year },
        }),
      providesTags: (_holidays, _error, { hireId }) => getCalendarTags(hireId),
    }),
    chooseHolidays: build.mutation({
      queryFn: ({ hireId, ...body }: HireArguments & Schemas["HolidayInput"], context) =>
        sendRequest(context, "PUT /hires/{hire_id}/holidays", { path: { hire_id: hireId }, body }),
      invalidatesTags: getChangedTags,
    }),
    // It has no tag: a refetch after the entry is created would report an overlap with itself.
    previewEntry: build.query({
      queryFn: ({ hireId, ...body }: HireArguments & Schemas["HireEntryValues"], context) =>
        sendRequest(context, "POST /hires/{hire_id}/entry-previews", {
          path: { hire_id: hireId },
          body,
        }),
      keepUnusedDataFor: 0,
    }),
    createEntry: build.mutation({
      queryFn: ({ hireId, ...body }: HireArguments & Schemas["HireEntryInput"], context) =>
        sendRequest(context, "POST /hires/{hire_id}/entries", { path: { hire_id: hireId }, body }),
      invalidatesTags: getChangedTags,
    }),
    applyEntryAction: build.mutation({
      queryFn: (
        {
          hireId,
          entryId,
          ...body
        }: HireArguments & { entryId: string } & Schemas["EntryActionInput"],
        context,
      ) =>
        sendRequest(context, "POST /hires/{hire_id}/entries/{entry_id}/actions", {
          path: { hire_id: hireId, entry_id: entryId },
          body,
        }),
      invalidatesTags: getChangedTags,
    }),
  }),
});

export const {
  useGetCurrentCalendarQuery,
  useGetMonthCalendarQuery,
  useGetHolidaysQuery,
  useChooseHolidaysMutation,
  usePreviewEntryQuery,
  useCreateEntryMutation,
  useApplyEntryActionMutation,
} = calendarsApi;
