import { screen } from "@testing-library/react-native";

import { serveChat } from "../../../test-utils/chats";
import {
  pressButton,
  pressControl,
  pressSheetButton,
  typeText,
} from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildPage } from "../../../test-utils/hires";
import { openChat } from "../../../test-utils/openChat";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildUserSummary } from "../../../test-utils/users";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("PUT /blocks/helper-1", null);
});

describe("the report sheet", () => {
  beforeEach(async () => {
    serveChat(adapters, []);
    await openChat(adapters);
    await pressButton("Report");
  });

  test("blocks the user after a confirmation", async () => {
    await pressButton("Block");

    await pressButton("Block");

    expect(await screen.findByText("You blocked Mali")).toBeOnTheScreen();
  });

  test("offers a block after the report", async () => {
    adapters.server.setHandler("POST /users/helper-1/reports", null);
    await pressControl("radio", /Harassment/);
    await pressButton("Submit report");
    await pressButton("Also block Mali");

    await pressButton("Block");

    expect(adapters.server.getRequests("PUT /blocks/helper-1")).toHaveLength(1);
  });

  test("asks before it discards the details", async () => {
    await typeText("Details", "She asked for money");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

test.each([
  ["Unblock", "DELETE /blocks/helper-1"],
  ["Show again", "DELETE /hidden-users/helper-1"],
])("%s sends %s after a confirmation", async (label, route) => {
  const restriction = {
    user: buildUserSummary(),
    isBlocked: true,
    isHidden: true,
    restrictedAt: "2027-01-10T02:00:00Z",
  };
  adapters.server.setHandler("GET /restricted-users", buildPage([restriction]));
  await renderApp(adapters, buildFamily());
  await pressControl("tab", /More/);
  await pressButton("Settings");
  await pressButton(/Blocked/);
  await pressButton(label);

  await pressSheetButton(label);

  expect(adapters.server.getRequests(route)).toHaveLength(1);
});
