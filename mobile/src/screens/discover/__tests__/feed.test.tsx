import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { livePlayers } from "../../../test-utils/fakes/expoVideo";
import {
  buildApiError,
  type Handler,
  type RecordedRequest,
} from "../../../test-utils/fakes/server";
import { buildFeedPage, buildHelperCard } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

async function openFeed(adapters = createFakeAdapters(), feedHandler?: Handler<"GET /feed">) {
  adapters.server.setHandler("GET /feed", feedHandler ?? buildFeedPage(["Mali", "Bua", "Dao"]));
  await renderApp(adapters, buildFamily());
  await screen.findByText("Mali");
  return adapters;
}

/** Releases the current card at the given translation, in dp. */
function dragCard(translation: { translationX: number; translationY: number }) {
  act(() =>
    fireGestureHandler(getByGestureTestId("feed-drag-current"), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      translation,
      { state: State.END, ...translation, velocityX: 0, velocityY: 0 },
    ]),
  );
}

const listPlayerSources = () =>
  [...livePlayers].map(({ uri }) => uri.replace("https://media.test/", "")).sort();

async function pressFeedOption(label: string) {
  await pressButton("More options");
  await pressButton(label);
}

describe("players", () => {
  test("the current video plays and the next one is preloaded", async () => {
    await openFeed();

    expect([...livePlayers]).toMatchObject([
      { uri: "https://media.test/mali/720p", playing: true },
      { uri: "https://media.test/bua/720p", playing: false },
    ]);
  });

  test("the preloaded video buffers less than the playing one", async () => {
    await openFeed();

    expect([...livePlayers]).toMatchObject([
      { bufferOptions: { preferredForwardBufferDuration: 20 } },
      { bufferOptions: { preferredForwardBufferDuration: 3 } },
    ]);
  });

  test("a muted video lets other apps play audio", async () => {
    await openFeed();

    expect([...livePlayers][0]).toMatchObject({ muted: true, audioMixingMode: "auto" });
  });

  test("the poster covers the video until its first frame", async () => {
    await openFeed();
    const getFirst = (testId: string) =>
      screen.getAllByTestId(testId, { includeHiddenElements: true })[0];
    expect(getFirst("poster")).toHaveStyle({ opacity: 1 });

    act(() => getFirst("video")!.props.onFirstFrameRender());

    expect(getFirst("poster")).toHaveStyle({ opacity: 0 });
  });

  test("a cellular connection uses the 360p rendition", async () => {
    const adapters = await openFeed();

    act(() => adapters.network.setState({ isOnline: true, isCellular: true }));

    expect(listPlayerSources()).toEqual(["bua/360p", "mali/360p"]);
  });

  test("the data saver plays 360p and preloads no video", async () => {
    const adapters = createFakeAdapters();
    await adapters.storage.setItem("waijai:1:device:preferences", '{"isDataSaverOn":true}');

    await openFeed(adapters);

    expect(listPlayerSources()).toEqual(["mali/360p"]);
  });

  test("leaving the tab releases every player", async () => {
    await openFeed();

    fireEvent.press(screen.getByText("More"));

    await waitFor(() => expect(listPlayerSources()).toEqual([]));
  });

  test("the sound button unmutes the video", async () => {
    await openFeed();

    await pressButton("Turn sound on");

    expect([...livePlayers][0]).toMatchObject({ muted: false });
  });

  test("the pause button pauses the video", async () => {
    await openFeed();

    await pressFeedOption("Pause video");

    expect([...livePlayers][0]).toMatchObject({ playing: false });
  });

  test("a paused video resumes from its play button", async () => {
    await openFeed();
    await pressFeedOption("Pause video");

    await pressButton("Play video");

    expect([...livePlayers][0]).toMatchObject({ playing: true });
  });

  test("a failed video can be retried", async () => {
    await openFeed();
    act(() => [...livePlayers][0]!.setStatus("error"));

    await pressButton("The video didn’t load. Tap to retry.");

    expect([...livePlayers].at(-1)).toMatchObject({
      uri: "https://media.test/mali/720p",
      playing: true,
    });
  });
});

describe("swipes", () => {
  test("the next card shows before the server answers", async () => {
    const { server } = await openFeed();
    server.setHandler("PUT /swipes/mali", () => new Promise(() => undefined));

    await pressButton("Like");

    expect(await screen.findByText("Bua")).toBeOnTheScreen();
  });

  test("a rejected swipe brings the card back", async () => {
    const { server } = await openFeed();
    server.setHandler("PUT /swipes/mali", () => Promise.reject(buildApiError(422, "unknown")));

    await pressButton("Pass");

    await screen.findByText(/Something went wrong/);
    expect(await screen.findByText("Mali")).toBeOnTheScreen();
  });

  test("a like on a stalled connection is sent at the next launch", async () => {
    const adapters = await openFeed();
    adapters.server.setHandler("PUT /swipes/mali", () => new Promise(() => undefined));
    await pressButton("Like");
    await screen.findByText("Bua");
    screen.unmount();

    await renderApp(adapters, buildFamily());

    await screen.findByText("Bua");
    expect(adapters.server.getRequests("PUT /swipes/mali")).toMatchObject([
      { body: { decision: "like" } },
      { body: { decision: "like" } },
    ]);
  });

  test("a change of filters ends the offer to undo", async () => {
    await openFeed();
    await pressButton("Like");
    await screen.findByText("Bua");

    await pressButton("Filters");
    fireEvent.press(screen.getByText("Nanny"));
    await pressButton("Show helpers");

    await screen.findByText("Bua");
    expect(screen.queryByRole("button", { name: "Undo last swipe", disabled: false })).toBeNull();
  });

  test("a helper who is no longer available does not come back", async () => {
    const { server } = await openFeed();
    server.setHandler("PUT /swipes/mali", () => Promise.reject(buildApiError(404, "not_found")));

    await pressButton("Like");

    await screen.findByText("This is no longer available.");
    expect(screen.getByText("Bua")).toBeOnTheScreen();
  });

  test("an undo is sent only after its swipe is answered", async () => {
    const { server } = await openFeed();
    let resolveSwipe = () => {};
    server.setHandler(
      "PUT /swipes/mali",
      () => new Promise<void>((resolve) => (resolveSwipe = resolve)),
    );
    server.setHandler("DELETE /swipes/mali", undefined);
    await pressButton("Pass");
    await screen.findByText("Bua");

    await pressButton("Undo last swipe");
    expect(server.getRequests("DELETE /swipes/mali")).toHaveLength(0);
    await act(async () => resolveSwipe());

    await waitFor(() => expect(server.getRequests("DELETE /swipes/mali")).toHaveLength(1));
  });

  test("a skipped card can be shown again", async () => {
    await openFeed();
    await pressFeedOption("Next helper");

    await pressFeedOption("Previous helper");

    expect(await screen.findByText("Mali")).toBeOnTheScreen();
  });

  test("an undo without a network shows the card", async () => {
    const { server } = await openFeed();
    server.setHandler("PUT /swipes/mali", undefined);
    await pressButton("Pass");
    await screen.findByText("Bua");

    await pressButton("Undo last swipe");

    expect(await screen.findByText("Mali")).toBeOnTheScreen();
  });
});

describe("gestures", () => {
  test.each([
    [150, "like"],
    [-150, "pass"],
  ])("a horizontal drag of %i dp sends a %s", async (translationX, decision) => {
    const { server } = await openFeed();
    server.setHandler("PUT /swipes/mali", undefined);

    dragCard({ translationX, translationY: 0 });

    await screen.findByText("Bua");
    expect(server.getRequests("PUT /swipes/mali")).toMatchObject([{ body: { decision } }]);
  });

  test.each([
    ["a short drag", { translationX: 40, translationY: 0 }],
    ["a downward drag on the first card", { translationX: 0, translationY: 150 }],
  ])("%s does not block the next decision", async (_description, translation) => {
    const { server } = await openFeed();
    server.setHandler("PUT /swipes/mali", undefined);
    dragCard(translation);

    await pressButton("Pass");

    await screen.findByText("Bua");
    expect(server.getRequests("PUT /swipes/mali")).toMatchObject([{ body: { decision: "pass" } }]);
  });

  test("an upward drag shows the next card without a decision", async () => {
    const { server } = await openFeed();

    dragCard({ translationX: 0, translationY: -150 });

    await screen.findByText("Bua");
    expect(server.getRequests("PUT /swipes/mali")).toEqual([]);
  });
});

test("a refetch that reorders the feed keeps the card on screen", async () => {
  const { server } = await openFeed();
  server.setHandler("GET /feed", buildFeedPage(["Dao", "Bua", "Mali"]));

  await act(async () => server.sendEvent("helper.updated", { helperId: "dao" }));

  await waitFor(() => expect(listPlayerSources()).toEqual(["dao/720p", "mali/720p"]));
  expect(screen.getByText("Mali")).toBeOnTheScreen();
});

test("the next page loads before the last card is reached", async () => {
  await openFeed(createFakeAdapters(), ({ params }: RecordedRequest) =>
    params?.cursor === "page-2" ? buildFeedPage(["Bua"]) : buildFeedPage(["Mali"], "page-2"),
  );

  expect(await screen.findByText("Bua", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a recommended helper shows while the reason is still loading", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /recommendations/mali/reason", () => new Promise(() => {}));

  await openFeed(adapters, {
    items: [{ helper: buildHelperCard("Mali"), isRecommended: true }],
    nextCursor: null,
  });

  expect(screen.getByText("Recommended")).toBeOnTheScreen();
});

test("the offline card replaces the video", async () => {
  const adapters = await openFeed();

  act(() => adapters.network.setState({ isOnline: false, isCellular: false }));

  expect(screen.getByText(/Videos need a connection/)).toBeOnTheScreen();
  expect(listPlayerSources()).toEqual([]);
});

test("filters are kept between launches", async () => {
  const adapters = await openFeed();
  await pressButton("Filters");
  fireEvent.press(screen.getByText("Nanny"));
  await pressButton("Show helpers");
  screen.unmount();
  const requestCount = adapters.server.getRequests("GET /feed").length;

  await openFeed(adapters);

  const [firstRequest] = adapters.server.getRequests("GET /feed").slice(requestCount);
  expect(firstRequest?.params).toMatchObject({ roleType: "nanny" });
});

test("a dismissed hint does not return at the next launch", async () => {
  const adapters = await openFeed();
  await pressButton("Got it");
  screen.unmount();

  await openFeed(adapters);

  expect(screen.queryByText("Swipe right to like")).toBeNull();
});
