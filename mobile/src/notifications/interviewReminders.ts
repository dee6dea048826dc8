/** The reminders of scheduled interviews, for both roles. */
import { createSelector } from "@reduxjs/toolkit";

import type { Reminder } from "../adapters/localNotifications";
import { interviewsApi } from "../api/interviews";
import { parseBangkokTime } from "../domain/dates";
import { DUE_LEAD_MINUTES } from "../domain/interviews";
import { i18n } from "../i18n";
import { formatTime } from "../i18n/dates";
import { getUserName } from "../i18n/labels";
import type { RootState } from "../store";

const LEAD_TIMES = [
  { name: "dayBefore", duration: { days: 1 } },
  { name: "soon", duration: { minutes: DUE_LEAD_MINUTES } },
] as const;

const selectOpenInterviewsQuery = interviewsApi.endpoints.getOpenInterviews.select();

export const selectInterviewReminders = createSelector(
  [
    (state: RootState) => selectOpenInterviewsQuery(state).data?.items,
    (state: RootState) => state.preferences.uiLang,
    ({ session: { me } }: RootState) => me?.pushEnabled && me.notifyMatches,
  ],
  (openInterviews, language, isEnabled): Reminder[] => {
    if (!isEnabled || !openInterviews) return [];
    const t = i18n.getFixedT(language);
    return openInterviews.flatMap(({ interview: { id, chatId, mode, scheduledAt }, otherUser }) => {
      if (scheduledAt === null) return [];
      return LEAD_TIMES.map(({ name, duration }) => ({
        id: `${id}:${name}`,
        title: t(`interviews.titles.${mode}`),
        body: t(`interviews.reminders.${name}`, {
          name: getUserName(t, otherUser),
          time: formatTime(scheduledAt),
        }),
        channel: "updates",
        timestampMs: parseBangkokTime(scheduledAt).minus(duration).toMillis(),
        target: { screen: "Chat", chatId },
      }));
    });
  },
);
