import { screen } from "@testing-library/react-native";
import { Settings } from "luxon";

import type { Me } from "../../../api/types";
import type { Interview } from "../../../domain/interviews";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { setUpMondayClock } from "../../../test-utils/hires";
import {
  buildInterview,
  buildScheduledInterview,
  serveOpenInterviews,
} from "../../../test-utils/interviews";
import { openChat } from "../../../test-utils/openChat";
import { buildFamily } from "../../../test-utils/users";

const SUBSCRIPTION_NOTICE = /Mali can’t call you until you subscribe/;

setUpMondayClock();

afterEach(() => {
  Settings.defaultZone = "system";
});

async function openInterviews(me: Me, ...interviews: Interview[]) {
  const adapters = createFakeAdapters();
  const rows = interviews.map((interview) => buildMessage(1, { kind: "interview", interview }));
  serveChat(adapters, rows);
  serveOpenInterviews(adapters, interviews);
  await openChat(adapters, me);
}

test.each([
  { entitlement: "free_tier", mode: "video", expectedCount: 1 },
  { entitlement: "free_tier", mode: "in_person", expectedCount: 0 },
  { entitlement: "subscriber", mode: "video", expectedCount: 0 },
] as const)(
  "a $mode interview shows a $entitlement family $expectedCount subscription notice",
  async ({ entitlement, mode, expectedCount }) => {
    await openInterviews(buildFamily({ entitlement }), buildInterview({ mode }));

    await screen.findByTestId("interview-card");
    expect(screen.queryAllByText(SUBSCRIPTION_NOTICE)).toHaveLength(expectedCount);
  },
);

test("the proposal form tells a free family that a video call needs a subscription", async () => {
  await openInterviews(buildFamily({ entitlement: "free_tier" }));

  await pressButton("Suggest an interview");

  expect(screen.getByText(SUBSCRIPTION_NOTICE)).toBeOnTheScreen();
});

test.each([
  ["UTC+7", "Interview · Wednesday 13 Jan, 10:00"],
  ["UTC+9", "Interview · Wednesday 13 Jan, 10:00 (Bangkok time)"],
])("on a phone in %s the banner reads %s", async (zone, expected) => {
  Settings.defaultZone = zone;

  await openInterviews(buildFamily(), buildScheduledInterview());

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
