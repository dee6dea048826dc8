import type { SocketEvents } from "../../adapters/platform";
import { feedApi } from "../../api/feed";
import { profileViewsApi } from "../../api/profileViews";
import { shortlistApi } from "../../api/shortlist";
import type { Schemas } from "../../api/types";
import { NO_FILTERS } from "../../domain/feedFilters";
import { createFakeAdapters, type FakeAdapters } from "../../test-utils/fakes";
import { buildApiError } from "../../test-utils/fakes/server";
import { buildFeedPage, buildHelperCard, buildHelperDetail } from "../../test-utils/helperCards";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";

const REASON_ROUTE = "GET /recommendations/mali/reason";
const VIEW_ROUTE = "PUT /profile-views/mali";
const REASON_QUERY = { helperId: "mali", language: "en" } as const;
const MALI = buildHelperCard("Mali");
const RAISED_MALI = { ...MALI, salaryThb: 21_000 };

const { getFeed, getRecommendationReason } = feedApi.endpoints;
const { getShortlist } = shortlistApi.endpoints;

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["queueMicrotask"], now: Date.parse("2027-01-10T00:00:00Z") }),
);
afterEach(() => jest.useRealTimers());

function serveCards(server: FakeAdapters["server"], cards: Schemas["HelperCard"][]) {
  const feedItems = cards.map((helper) => ({ helper, isRecommended: false }));
  server.setHandler("GET /feed", { ...buildFeedPage([]), items: feedItems });
  const likes = cards.map((card) => ({ ...card, stage: "liked" as const, note: "" }));
  server.setHandler("GET /shortlist", { items: likes, nextCursor: null, totalCount: cards.length });
}

/** Starts a subscriber's session in which the feed and the shortlist hold Mali's card. */
async function startFamilySession(adapters = createFakeAdapters()) {
  const { server } = adapters;
  serveCards(server, [MALI]);
  server.setHandler(REASON_ROUTE, { reason: "Near you" });
  const { store } = await startSession(adapters, buildFamily());
  store.dispatch(getFeed.initiate(NO_FILTERS));
  store.dispatch(getShortlist.initiate());
  store.dispatch(getRecommendationReason.initiate(REASON_QUERY));
  await jest.advanceTimersByTimeAsync(100);
  return {
    store,
    server,
    listFeedCards: () =>
      getFeed
        .select(NO_FILTERS)(store.getState())
        .data!.pages[0]!.items.map(({ helper }) => helper),
    listShortlistCards: () => getShortlist.select()(store.getState()).data!.pages[0]!.items,
    getEntitlement: () => store.getState().session.me!.family!.entitlement,
    async sendEvent<Name extends keyof SocketEvents>(
      eventName: Name,
      payload?: SocketEvents[Name],
    ) {
      server.sendEvent(eventName, payload);
      await jest.advanceTimersByTimeAsync(100);
    },
    async openProfile() {
      store.dispatch(profileViewsApi.endpoints.openHelperProfile.initiate({ helperId: "mali" }));
      await jest.advanceTimersByTimeAsync(100);
    },
  };
}

describe("helper.updated", () => {
  test.each(["listFeedCards", "listShortlistCards"] as const)("updates %s", async (listName) => {
    const session = await startFamilySession();
    serveCards(session.server, [RAISED_MALI]);

    await session.sendEvent("helper.updated", { helperId: "mali" });

    expect(session[listName]()).toMatchObject([{ salaryThb: 21_000 }]);
  });

  test("refetches no list that lacks the helper", async () => {
    const { server, sendEvent } = await startFamilySession();

    await sendEvent("helper.updated", { helperId: "bua" });

    expect(server.getRequests("GET /feed")).toHaveLength(1);
  });
});

describe("opening a profile", () => {
  test("updates a card that it contradicts", async () => {
    const { server, openProfile, listShortlistCards } = await startFamilySession();
    serveCards(server, [RAISED_MALI]);
    server.setHandler(VIEW_ROUTE, { helper: buildHelperDetail(RAISED_MALI), isLiked: true });

    await openProfile();

    expect(listShortlistCards()).toMatchObject([{ salaryThb: 21_000 }]);
  });

  test("removes the card of an unavailable helper", async () => {
    const { server, openProfile, listFeedCards } = await startFamilySession();
    serveCards(server, []);
    server.setHandler(VIEW_ROUTE, () => Promise.reject(buildApiError(404, "not_found")));

    await openProfile();

    expect(listFeedCards()).toEqual([]);
  });

  test("refetches no list whose card differs only in a signed URL", async () => {
    const { server, openProfile } = await startFamilySession();
    server.setHandler(VIEW_ROUTE, {
      helper: buildHelperDetail({ posterUrl: "new" }),
      isLiked: true,
    });

    await openProfile();

    expect(server.getRequests("GET /feed")).toHaveLength(1);
  });
});

test("a district change on any device refetches the reasons", async () => {
  const { store, server, sendEvent } = await startFamilySession();
  server.setHandler("GET /me", buildFamily({ district: "1004" }));
  server.setHandler(REASON_ROUTE, { reason: "Speaks English" });

  await sendEvent("me.updated", {});

  expect(getRecommendationReason.select(REASON_QUERY)(store.getState()).data).toEqual({
    reason: "Speaks English",
  });
});

describe("a subscription", () => {
  const END_TIME = "2027-01-10T02:00:00Z";
  const HOUR_MS = 3600 * 1000;

  function startWithSubscription(
    fields: Pick<Schemas["SubscriptionResponse"], "status"> &
      Partial<Schemas["SubscriptionResponse"]>,
  ) {
    const adapters = createFakeAdapters();
    adapters.server.setHandler("GET /subscription", {
      entitlement: "subscriber",
      periodEnd: END_TIME,
      gracePeriodEnd: null,
      isGrant: false,
      ...fields,
    });
    return startFamilySession(adapters);
  }

  test.each([
    { status: "cancelled" },
    { status: "active", isGrant: true },
    { status: "past_due", periodEnd: "2027-01-07T02:00:00Z", gracePeriodEnd: END_TIME },
  ] as const)("with %j lapses on time without an event", async (fields) => {
    const { server, getEntitlement } = await startWithSubscription(fields);
    server.setHandler("GET /me", buildFamily({ entitlement: "paywalled" }));

    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect(getEntitlement()).toBe("paywalled");
  });

  test("lapses although the phone's clock is ahead of the server's", async () => {
    const { server, getEntitlement } = await startWithSubscription({ status: "cancelled" });
    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
    server.setHandler("GET /me", buildFamily({ entitlement: "paywalled" }));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getEntitlement()).toBe("paywalled");
  });

  test("that renews is not polled", async () => {
    const { server } = await startWithSubscription({ status: "active" });
    const requestCount = server.getRequests("GET /me").length;

    await jest.advanceTimersByTimeAsync(3 * HOUR_MS);

    expect(server.getRequests("GET /me")).toHaveLength(requestCount);
  });

  test("is checked again after a 402", async () => {
    const { server, sendEvent, getEntitlement } = await startFamilySession();
    server.setHandler("GET /me", buildFamily({ entitlement: "paywalled" }));
    server.setHandler(REASON_ROUTE, () =>
      Promise.reject(buildApiError(402, "subscription_required")),
    );

    await sendEvent("helper.updated", { helperId: "mali" });

    expect(getEntitlement()).toBe("paywalled");
  });
});
