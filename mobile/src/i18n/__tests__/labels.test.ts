import { createInstance } from "i18next";

import { buildApiError } from "../../test-utils/fakes/server";
import { catalogues } from "../catalogues";
import { getErrorMessage } from "../labels";

test.each([
  ["hourly_limit", "in an hour"],
  ["daily_limit", "tomorrow"],
  ["open_post_limit", "10 open posts"],
  ["daily_post_limit", "limit of new posts"],
  ["daily_chat_limit", "limit of new chats"],
  ["daily_offer_limit", "limit of offers"],
  ["daily_interview_limit", "limit of invitations"],
  ["open_task_limit", "200 tasks"],
])("the message for %s names its limit", async (code, expectedText) => {
  const resources = { en: { translation: catalogues.en } };
  const t = await createInstance().init({ lng: "en", resources });

  expect(getErrorMessage(t, buildApiError(429, code))).toContain(expectedText);
});

test.each([
  [403, "Your account can’t do this."],
  [404, "This is no longer available."],
  [409, "This has changed in the meantime. Go back to see the latest."],
  [500, "Something went wrong. Try again in a moment."],
])("a %d with an unknown code is described by its status", async (status, expectedMessage) => {
  const resources = { en: { translation: catalogues.en } };
  const t = await createInstance().init({ lng: "en", resources });

  expect(getErrorMessage(t, buildApiError(status, "future_code"))).toBe(expectedMessage);
});
