import { screen } from "@testing-library/react-native";

import { serveChat } from "../../../test-utils/chats";
import {
  pressButton,
  pressControl,
  pressSheetButton,
  typeText,
} from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildHire, buildPage } from "../../../test-utils/hires";
import { openChat } from "../../../test-utils/openChat";
import { renderApp } from "../../../test-utils/renderApp";
import { serveSupport } from "../../../test-utils/support";
import { buildFamily, buildUserSummary } from "../../../test-utils/users";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("PUT /blocks/helper-1", undefined);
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

  test("says that a block cancels the interview", async () => {
    await pressButton("Block");

    expect(screen.getByText(/an interview is cancelled/)).toBeOnTheScreen();
  });

  test("mentions no hire when there is none", () => {
    expect(screen.queryByText("Mali will notice")).toBeNull();
  });

  test("offers a block after the report", async () => {
    adapters.server.setHandler("POST /users/helper-1/reports", undefined);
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

describe("the report sheet during a hire", () => {
  const hire = buildHire({ otherUser: buildUserSummary() });

  beforeEach(async () => {
    serveChat(adapters, []);
    adapters.server.setHandler("GET /hires", buildPage([hire]));
    await openChat(adapters);
    await pressButton("Report");
  });

  test("says that the other side will notice", async () => {
    expect(await screen.findByText("Mali will notice")).toBeOnTheScreen();
  });

  test("continues to the reasons", async () => {
    await pressButton("Continue");

    expect(screen.getByRole("radio", { name: "Unpaid wages" })).toBeOnTheScreen();
  });

  test("opens the conversation with the team", async () => {
    serveSupport(adapters, buildFamily(), []);

    await pressButton("Write to support");

    expect(await screen.findByText("How can we help?")).toBeOnTheScreen();
  });

  test("ends the hire after a confirmation", async () => {
    await pressButton("End hire");

    await pressButton("Yes, end the hire");

    expect(adapters.server.getRequests("POST /hires/hire-1/end")).toHaveLength(1);
  });
});

test.each([
  ["Unblock", "DELETE /blocks/helper-1", true],
  ["Show again", "DELETE /hidden-users/helper-1", true],
  ["Block", "PUT /blocks/helper-1", false],
] as const)(
  "%s on a reported user sends %s after a confirmation",
  async (label, route, isBlocked) => {
    const restriction = {
      user: buildUserSummary(),
      isBlocked,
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
  },
);
