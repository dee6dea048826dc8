import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList, ScrollView } from "react-native";

import { NETWORK_ERROR } from "../../../adapters/apiErrors";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildShortlistItem } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

function createAdaptersWithShortlist() {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /shortlist", {
    items: [
      buildShortlistItem("Mali"),
      buildShortlistItem("Bua", { stage: "offer", note: "Kind" }),
    ],
    nextCursor: null,
    totalCount: 2,
  });
  return adapters;
}

async function openShortlist(adapters = createAdaptersWithShortlist()) {
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "Shortlist");
  await screen.findByText("Mali");
  return adapters;
}

async function removeMali() {
  await pressButton("Remove Mali");
  await pressButton("Remove");
}

test("removing a helper turns the like into a pass", async () => {
  const { server } = await openShortlist();
  server.setHandler("PUT /swipes/mali", undefined);

  await removeMali();

  await screen.findByText("1 helper");
  expect(server.getRequests("PUT /swipes/mali")).toMatchObject([{ body: { decision: "pass" } }]);
});

test("a removal without a network shows at once", async () => {
  await openShortlist();

  await removeMali();

  expect(await screen.findByText("1 helper")).toBeOnTheScreen();
});

test("a rejected removal keeps the helper", async () => {
  const { server } = await openShortlist();
  server.setHandler("PUT /swipes/mali", () => Promise.reject(buildApiError(422, "unknown")));

  await removeMali();

  await screen.findByText(/Something went wrong/);
  expect(await screen.findByText("2 helpers, newest first")).toBeOnTheScreen();
});

test("the shortlist opens offline, although its tab was never opened online", async () => {
  const adapters = createAdaptersWithShortlist();
  await renderApp(adapters, buildFamily());
  await waitFor(async () =>
    expect(await adapters.storage.getAllKeys()).toContainEqual(expect.stringMatching(/Shortlist/)),
  );
  screen.unmount();
  adapters.server.setHandler("GET /shortlist", () => Promise.reject(NETWORK_ERROR));

  await openShortlist(adapters);

  expect(screen.getByText("2 helpers, newest first")).toBeOnTheScreen();
});

test("the next page loads before the end of the list is visible", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /shortlist", ({ params }) =>
    params!.cursor
      ? { items: [buildShortlistItem("Bua")], nextCursor: null, totalCount: 2 }
      : { items: [buildShortlistItem("Mali")], nextCursor: "cursor-1", totalCount: 2 },
  );
  await openShortlist(adapters);
  const list = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);

  await act(async () => {
    fireEvent(list, "layout", { nativeEvent: { layout: { width: 390, height: 800 } } });
    fireEvent(list, "contentSizeChange", 390, 1100);
  });

  expect(await screen.findByText("Bua")).toBeOnTheScreen();
});

test("a card opens the helper's profile", async () => {
  const { server } = await openShortlist();

  await pressButton(/^Mali/);

  expect(server.getRequests("PUT /profile-views/mali")).toHaveLength(1);
});

test("the message button requests the helper's chat", async () => {
  const { server } = await openShortlist();

  await pressButton("Message Mali");

  expect(server.getRequests("POST /chats")).toMatchObject([{ body: { helperId: "mali" } }]);
});

test("the message button opens the profile after profile_view_required", async () => {
  const { server } = await openShortlist();
  server.setHandler("POST /chats", () =>
    Promise.reject(buildApiError(409, "profile_view_required")),
  );

  await pressButton("Message Mali");

  await waitFor(() => expect(server.getRequests("PUT /profile-views/mali")).toHaveLength(1));
});

test("an empty shortlist explains how to add a helper", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /shortlist", { items: [], nextCursor: null, totalCount: 0 });
  await renderApp(adapters, buildFamily());

  await pressControl("tab", "Shortlist");

  expect(await screen.findByText("Swipe right on helpers you like.")).toBeOnTheScreen();
});

test("a card shows the helper's stage", async () => {
  await openShortlist();

  expect(screen.getByText("Offer")).toBeOnTheScreen();
});

test("a note is saved for its helper", async () => {
  const { server } = await openShortlist();
  server.setHandler("PUT /shortlist/mali/note", undefined);
  await pressButton("Add a note");
  await typeText("Private note", "Call on Monday");

  await pressButton("Save");

  expect(server.getRequests("PUT /shortlist/mali/note")).toMatchObject([
    { body: { text: "Call on Monday" } },
  ]);
});

test("a note that fails to save keeps its text", async () => {
  await openShortlist();
  await pressButton("Kind");
  await typeText("Private note", "Kind and calm");

  await pressButton("Save");

  await screen.findByText(/We can’t reach Waijai/);
  expect(screen.getByDisplayValue("Kind and calm")).toBeOnTheScreen();
});
