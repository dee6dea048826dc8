import { createCallAdapters } from "../../../test-utils/calls";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import { setUpMondayClock } from "../../../test-utils/hires";
import { buildInterview } from "../../../test-utils/interviews";
import { openChat } from "../../../test-utils/openChat";

setUpMondayClock();

test.each([
  [
    "EmQuartier",
    "I’m meeting Mali, from Waijai.\nTuesday 12 Jan, 10:00 (Bangkok time)\nEmQuartier",
  ],
  [null, "I’m meeting Mali, from Waijai.\nTuesday 12 Jan, 10:00 (Bangkok time)"],
])("“Send to a friend” shares who, when and location=%s", async (location, expectedText) => {
  const adapters = createCallAdapters();
  const interview = buildInterview({
    mode: "in_person",
    status: "scheduled",
    scheduledAt: "2027-01-12T03:00:00Z",
    expiresAt: "2027-01-12T04:00:00Z",
    location,
  });
  serveChat(adapters, [buildMessage(1, { kind: "interview", interview })]);
  await openChat(adapters);

  await pressButton("Send to a friend");

  expect(adapters.shareText).toHaveBeenCalledWith(expectedText);
});
