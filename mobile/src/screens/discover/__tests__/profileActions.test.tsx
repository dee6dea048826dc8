import { screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { buildChat, serveChat } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { livePlayers } from "../../../test-utils/fakes/expoVideo";
import { buildFeedPage, buildHelperDetail } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const MALI: Schemas["HelperDetail"] = {
  ...buildHelperDetail(),
  skills: ["driving"],
  languages: ["my"],
  lastActiveOn: "2027-01-08",
  checks: {
    reviewedAt: "2027-01-07T03:00:00Z",
    isNameMatched: false,
    backgroundCheckedOn: "2027-01-06",
    workPermitExpiresOn: "2099-03-31",
  },
};

async function openProfile(me = buildFamily()) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /feed", buildFeedPage(["Mali", "Bua"]));
  adapters.server.setHandler("PUT /profile-views/mali", { helper: MALI, isLiked: false });
  await renderApp(adapters, me);
  await pressButton("Open profile");
  await screen.findByText("ID and background checked");
  return adapters;
}

describe("content", () => {
  beforeEach(() => openProfile());

  test("the profile shows the helper's facts, skills and languages", () => {
    const facts = ["34", "฿16,000", "8 years", "Nanny & maid · Watthana · Live-out"];

    const missingTexts = [...facts, "Driving", "Burmese"].filter(
      (text) => screen.queryByText(text) === null,
    );

    expect(missingTexts).toEqual([]);
  });

  test("each check shows its date", async () => {
    await pressButton(/ID and background checked/);

    const texts = screen.getAllByText(
      /^(ID matches|Aged|No contact|Background|Work permit|\d+ \w+ \d{4})/,
    );

    expect(texts.map(({ children }) => children[0])).toEqual([
      ...["ID matches the video", "7 Jan 2027"],
      ...["Aged 18 or over", "7 Jan 2027"],
      ...["No contact details in the video", "7 Jan 2027"],
      ...["Background check clear", "6 Jan 2027"],
      ...["Work permit valid until", "31 Mar 2099"],
    ]);
  });

  test("a tap plays the video", async () => {
    await pressButton("Play video");

    expect([...livePlayers]).toMatchObject([
      { uri: "https://media.test/mali/720p", playing: true },
    ]);
  });
});

test("Message opens the chat with the helper", async () => {
  const adapters = await openProfile();
  serveChat(adapters, []);
  adapters.server.setHandler("POST /chats", buildChat());

  await pressButton("Message");

  expect(await screen.findByText("Say hello to Mali")).toBeOnTheScreen();
  expect(adapters.server.getRequests("POST /chats")).toMatchObject([
    { body: { helperId: "mali" } },
  ]);
});

test("Call shows a free-tier family the paywall and rings nobody", async () => {
  const { server } = await openProfile(buildFamily({ entitlement: "free_tier" }));

  await pressButton("Call");

  expect(await screen.findByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
  expect(server.getRequests("call.invite")).toEqual([]);
});

test("a reported helper leaves the feed at once", async () => {
  const { server } = await openProfile();
  server.setHandler("POST /users/mali/reports", () => {
    server.setHandler("GET /feed", buildFeedPage(["Bua"]));
  });

  await pressButton("Report");
  await pressControl("radio", "Fraud");
  await pressButton("Submit report");
  await pressButton("Done");

  expect(await screen.findByText("Bua")).toBeOnTheScreen();
  expect(screen.queryByText("Mali")).toBeNull();
});

test("a blocked helper leaves the feed at once", async () => {
  const { server } = await openProfile();
  server.setHandler("PUT /blocks/mali", () => {
    server.setHandler("GET /feed", buildFeedPage(["Bua"]));
  });

  await pressButton("Report");
  await pressButton("Block");
  await pressButton("Block");

  expect(await screen.findByText("Bua")).toBeOnTheScreen();
  expect(screen.queryByText("Mali")).toBeNull();
});
