import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../test-utils/fakes";
import { livePlayers } from "../../../test-utils/fakes/expoVideo";
import { createRefusal, type RecordedRequest } from "../../../test-utils/fakes/server";
import { buildFeedPage, buildHelperCard } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

async function openFeed(adapters = createFakeAdapters(), feedHandler?: unknown) {
  adapters.server.setHandler("GET /feed", feedHandler ?? buildFeedPage(["Mali", "Bua", "Dao"]));
  await renderApp(adapters, buildFamily());
  await screen.findByText("Mali");
  return adapters;
}

const pressControl = (label: string) => fireEvent.press(screen.getByLabelText(label));
const listPlayerSources = () =>
  [...livePlayers].map(({ uri }) => uri.replace("https://media.test/", "")).sort();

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

    act(() => getFirst("video").props.onFirstFrameRender());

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

    pressControl("Turn sound on");

    expect([...livePlayers][0]).toMatchObject({ muted: false });
  });

  test("a failed video can be retried", async () => {
    await openFeed();
    act(() => [...livePlayers][0].setStatus("error"));

    pressControl("The video didn’t load. Tap to retry.");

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

    pressControl("Like");

    expect(await screen.findByText("Bua")).toBeOnTheScreen();
  });

  test("a failed swipe brings the card back and says why", async () => {
    await openFeed();

    pressControl("Pass");

    expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
    expect(screen.getByText("Mali")).toBeOnTheScreen();
  });

  test("a helper who is no longer available does not come back", async () => {
    const { server } = await openFeed();
    server.setHandler("PUT /swipes/mali", () => Promise.reject(createRefusal(404, "not_found")));

    pressControl("Like");

    await screen.findByText("This is no longer available.");
    expect(screen.getByText("Bua")).toBeOnTheScreen();
  });

  test("an undo is sent only after its swipe is answered", async () => {
    const { server } = await openFeed();
    let answerSwipe = () => {};
    server.setHandler("PUT /swipes/mali", () => new Promise<void>((r) => (answerSwipe = r)));
    server.setHandler("DELETE /swipes/mali", null);
    pressControl("Pass");
    await screen.findByText("Bua");

    await act(async () => void pressControl("Undo last swipe"));
    expect(server.getRequests("DELETE /swipes/mali")).toHaveLength(0);
    await act(async () => answerSwipe());

    await waitFor(() => expect(server.getRequests("DELETE /swipes/mali")).toHaveLength(1));
  });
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
  pressControl("Filters");
  fireEvent.press(screen.getByText("Nanny"));
  await act(async () => pressControl("Show helpers"));
  screen.unmount();
  const requestCount = adapters.server.getRequests("GET /feed").length;

  await openFeed(adapters);

  const [firstRequest] = adapters.server.getRequests("GET /feed").slice(requestCount);
  expect(firstRequest.params).toMatchObject({ roleType: "nanny" });
});

test("a dismissed hint does not return at the next launch", async () => {
  const adapters = await openFeed();
  await act(async () => pressControl("Got it"));
  screen.unmount();

  await openFeed(adapters);

  expect(screen.queryByText("Swipe right to like")).toBeNull();
});
