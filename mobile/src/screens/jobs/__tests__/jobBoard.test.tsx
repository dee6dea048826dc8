import { screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError, type RecordedRequest } from "../../../test-utils/fakes/server";
import { buildJobPost, buildStructuredPost } from "../../../test-utils/jobPosts";
import { buildOwnProfile, buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /job-board", ({ params }: RecordedRequest) => ({
    items: params?.liveIn === "yes" ? [] : [buildJobPost()],
    nextCursor: null,
  }));
  adapters.server.setHandler("GET /job-board/post-1", buildJobPost());
});

async function openJobBoard(helper = buildHelper()) {
  await renderApp(adapters, helper);
  await pressControl("tab", "Jobs");
  await screen.findByText("Nanny for twins");
}

async function applySheetFilters() {
  await pressButton("Filters");
  await pressControl("checkbox", "Laundry");
  await pressControl("checkbox", "฿15,000");
  await pressButton("Show jobs");
}

const getLatestParameters = () => adapters.server.getRequests("GET /job-board").at(-1)?.params;

test("“Message family” requests the post's chat", async () => {
  await openJobBoard();
  await pressButton(/Nanny for twins/);

  await pressButton("Message family");

  expect(adapters.server.getRequests("POST /chats")).toMatchObject([
    { body: { jobPostId: "post-1" } },
  ]);
});

test("a pending helper gets a notice instead of “Message family”", async () => {
  await openJobBoard(buildHelper({ verifyStatus: "pending" }));
  await pressButton(/Nanny for twins/);
  await screen.findByText("Two children and a cat.");

  expect(screen.getByText(/once your profile is approved/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Message family" })).toBeNull();
});

test("the salary chip removes only the salary filter", async () => {
  await openJobBoard();
  await applySheetFilters();

  await pressButton("฿15,000+");

  expect(getLatestParameters()).toMatchObject({ tasks: "laundry", salaryMin: null });
});

test("“Near me” filters by the helper's own district", async () => {
  const submission = buildSubmission({ district: "1028" });
  adapters.server.setHandler("GET /me/helper-profile", buildOwnProfile({ submission }));
  await openJobBoard();

  await pressControl("checkbox", "Near me");

  expect(getLatestParameters()).toMatchObject({ districts: "1028" });
});

test("a helper without a district has no “Near me”", async () => {
  adapters.server.setHandler("GET /me/helper-profile", buildOwnProfile({ submission: null }));

  await openJobBoard();

  expect(screen.queryByRole("checkbox", { name: "Near me" })).toBeNull();
});

test("filters that match no post can be reset", async () => {
  await openJobBoard();
  await pressControl("checkbox", "Live-in");
  await screen.findByText("No jobs match your filters");

  await pressButton("Reset filters");

  expect(await screen.findByText("Nanny for twins")).toBeOnTheScreen();
});

test("returning to the tab shows a post published meanwhile", async () => {
  await openJobBoard();
  await pressControl("tab", "More");
  const items = [buildJobPost({ id: "post-2", title: "Weekend cook" })];
  adapters.server.setHandler("GET /job-board", { items, nextCursor: null });

  await pressControl("tab", "Jobs");

  expect(await screen.findByText("Weekend cook")).toBeOnTheScreen();
});

test("a post's detail shows the household note", async () => {
  await openJobBoard();

  await pressButton(/Nanny for twins/);

  expect(await screen.findByText("Two children and a cat.")).toBeOnTheScreen();
});

test("the detail of a post that has closed has no actions", async () => {
  adapters.server.setHandler("GET /job-board/post-1", () =>
    Promise.reject(buildApiError(404, "not_found")),
  );
  await openJobBoard();

  await pressButton(/Nanny for twins/);

  await screen.findByText("Not available");
  expect(screen.queryByRole("button", { name: /^(Message family|Report)$/ })).toBeNull();
});

test("switching to cached filters resets the scroll offset", async () => {
  await openJobBoard();
  await pressControl("checkbox", "Live-out");
  await screen.findByText("Nanny for twins");
  const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");

  await pressControl("checkbox", "Live-out");

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});

test("switching to cached filters keeps a row mounted, so that a press on it completes", async () => {
  await openJobBoard();
  await pressControl("checkbox", "Live-out");
  const filteredRow = await screen.findByText("Nanny for twins");

  await pressControl("checkbox", "Live-out");

  expect(filteredRow).toBeOnTheScreen();
});

test.each(["Nanny for 2 children", /^Mon.+Fri 8:30–17:30$/, "Ages 3, 6", "Dog", "Replied"])(
  "a card shows “%s”",
  async (text) => {
    const items = [buildStructuredPost({ isAnswered: true })];
    adapters.server.setHandler("GET /job-board", { items, nextCursor: null });

    await renderApp(adapters, buildHelper());

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);
