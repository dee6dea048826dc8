import { screen, within } from "@testing-library/react-native";

import type { Message } from "../../../api/types";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildOffer, setUpMondayClock } from "../../../test-utils/hires";
import { buildInterview } from "../../../test-utils/interviews";
import { openChat } from "../../../test-utils/openChat";

setUpMondayClock();

const OFFER_ROW: Partial<Message> = {
  kind: "offer",
  offer: buildOffer({ status: "sent", fromId: "helper-1" }),
};
const INTERVIEW_ROW: Partial<Message> = { kind: "interview", interview: buildInterview() };

test.each([
  { row: OFFER_ROW, button: "Counter", title: "Your counter-offer" },
  { row: INTERVIEW_ROW, button: "Decline", title: "Decline this interview?" },
])("the sheet $title is hosted outside the timeline", async ({ row, button, title }) => {
  const adapters = createFakeAdapters();
  serveChat(adapters, [buildMessage(1, row)]);
  await openChat(adapters);

  await pressButton(button);

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  expect(within(screen.getByTestId("timeline")).queryByText(title)).toBeNull();
});
