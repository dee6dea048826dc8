import { act, screen, waitFor } from "@testing-library/react-native";

import { NETWORK_ERROR } from "../../../adapters/apiErrors";
import type { Schemas } from "../../../api/types";
import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildFeedPage, buildHelperDetail } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const VIEW_ROUTE = "PUT /profile-views/mali";
const SWIPE_ROUTE = "PUT /swipes/mali";
const CHECKS = {
  reviewedAt: "2025-03-01T03:00:00Z",
  isNameMatched: false,
  backgroundCheckedOn: "2025-02-20",
  workPermitExpiresOn: null,
};

let adapters: FakeAdapters;

function setProfile(overrides: Partial<Schemas["HelperDetail"]> = {}, isLiked = false) {
  const helper = buildHelperDetail({ checks: CHECKS, ...overrides });
  adapters.server.setHandler(VIEW_ROUTE, { helper, isLiked });
}

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /feed", buildFeedPage(["Mali", "Bua"]));
  setProfile();
});

async function openProfile(family = buildFamily()) {
  await renderApp(adapters, family);
  await pressButton("Open profile");
}

test.each([
  ["2025-01-01", "Work permit expired on"],
  ["2999-01-01", "Work permit valid until"],
])("workPermitExpiresOn=%s reads “%s”", async (workPermitExpiresOn, expectedLabel) => {
  setProfile({ checks: { ...CHECKS, workPermitExpiresOn } });

  await openProfile();

  await pressButton(/ID and background checked/);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])("isNameMatched=%s lists %i name checks", async (isNameMatched, expectedCount) => {
  setProfile({ checks: { ...CHECKS, isNameMatched } });
  await openProfile();

  await pressButton(/ID and background checked/);

  expect(screen.queryAllByText("Name matches the ID")).toHaveLength(expectedCount);
});

test("a paused listing is marked", async () => {
  setProfile({ isPaused: true });

  await openProfile();

  expect(await screen.findByText("Not looking for work now")).toBeOnTheScreen();
});

test("a free-tier family sees its remaining views", async () => {
  await openProfile(buildFamily({ entitlement: "free_tier", freeViewsLeft: 1 }));

  await screen.findByText("ID and background checked");
  expect(screen.getByText("1 free profile left")).toBeOnTheScreen();
});

test("a free-tier family is told what the limit also locks", async () => {
  await openProfile(buildFamily({ entitlement: "free_tier", freeViewsLeft: 1 }));

  expect(await screen.findByText(/chats and likes also need a subscription/)).toBeOnTheScreen();
});

test("a like shows before the server answers", async () => {
  adapters.server.setHandler(SWIPE_ROUTE, () => new Promise(() => undefined));
  await openProfile();

  await pressButton("Like");

  expect(screen.getByRole("button", { name: "Liked" })).toBeOnTheScreen();
});

test("a rejected like is reverted", async () => {
  adapters.server.setHandler(SWIPE_ROUTE, () => Promise.reject(buildApiError(422, "unknown")));
  await openProfile();

  await pressButton("Like");

  await screen.findByText(/Something went wrong/);
  expect(await screen.findByRole("button", { name: "Like" })).toBeOnTheScreen();
});

test("an acknowledged like stays shown", async () => {
  adapters.server.setHandler(SWIPE_ROUTE, undefined);
  await openProfile();

  await pressButton("Like");

  await waitFor(() =>
    expect(adapters.server.getRequests("GET /shortlist").length).toBeGreaterThan(1),
  );
  expect(screen.getByRole("button", { name: "Liked" })).toBeOnTheScreen();
});

test("taking back a like leaves the helper undecided", async () => {
  setProfile({}, true);
  await openProfile();

  await pressButton("Liked");

  await waitFor(() => expect(adapters.server.getRequests("DELETE /swipes/mali")).toHaveLength(1));
  expect(adapters.server.getRequests(SWIPE_ROUTE)).toEqual([]);
});

test("undo takes back a like made on the profile, not the earlier one in the feed", async () => {
  adapters.server.setHandler("GET /feed", buildFeedPage(["Bua", "Mali", "Dao"]));
  adapters.server.setHandler("PUT /swipes/bua", undefined);
  adapters.server.setHandler(SWIPE_ROUTE, undefined);
  await renderApp(adapters, buildFamily());
  await pressButton("Like");
  await screen.findByText("Mali");
  await pressButton("Open profile");
  await screen.findByText("ID and background checked");
  await pressButton("Like");
  await pressButton("Back");

  await pressButton("Undo last swipe");

  await waitFor(() => expect(adapters.server.getRequests("DELETE /swipes/mali")).toHaveLength(1));
  expect(adapters.server.getRequests("DELETE /swipes/bua")).toEqual([]);
});

test("a profile opened offline loads after reconnecting", async () => {
  adapters.server.setHandler(VIEW_ROUTE, () => Promise.reject(NETWORK_ERROR));
  await openProfile();
  await screen.findByText(/We can’t reach Waijai/);
  setProfile();

  act(() => adapters.server.sendEvent("connected"));

  expect(await screen.findByText("ID and background checked")).toBeOnTheScreen();
});

test("a profile seen before opens offline after a restart", async () => {
  await openProfile();
  await screen.findByText("ID and background checked");
  screen.unmount();
  adapters.server.setHandler(VIEW_ROUTE, () => Promise.reject(NETWORK_ERROR));

  await openProfile();

  expect(await screen.findByText("ID and background checked")).toBeOnTheScreen();
});

test("reconnecting does not request a paywalled profile again", async () => {
  adapters.server.setHandler(VIEW_ROUTE, () =>
    Promise.reject(buildApiError(402, "subscription_required")),
  );
  await openProfile(buildFamily({ entitlement: "paywalled", freeViewsLeft: 0 }));
  await pressButton("Close");
  await screen.findByRole("button", { name: "Back" });

  await act(async () => adapters.server.sendEvent("connected"));

  expect(adapters.server.getRequests(VIEW_ROUTE)).toHaveLength(1);
});

test("a liked helper leaves the feed", async () => {
  adapters.server.setHandler(SWIPE_ROUTE, undefined);
  await openProfile();
  await pressButton("Like");

  await pressButton("Back");

  expect(await screen.findByText("Bua")).toBeOnTheScreen();
});

test("a 402 opens the paywall with the helper's name", async () => {
  adapters.server.setHandler(VIEW_ROUTE, () =>
    Promise.reject(buildApiError(402, "subscription_required")),
  );

  await openProfile(buildFamily({ entitlement: "paywalled", freeViewsLeft: 0 }));

  expect(await screen.findByText(/^Meet Mali, and every other/)).toBeOnTheScreen();
});

test("a helper who is no longer listed has no actions", async () => {
  adapters.server.setHandler(VIEW_ROUTE, () => Promise.reject(buildApiError(404, "not_found")));

  await openProfile();

  await screen.findByText("Not available");
  expect(screen.queryByRole("button", { name: "Message" })).toBeNull();
});

test("a suspended helper's profile offers no retry", async () => {
  adapters.server.setHandler(VIEW_ROUTE, () =>
    Promise.reject(buildApiError(403, "user_unavailable")),
  );

  await openProfile();

  await screen.findByText("This person is not available.");
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});
