import { screen } from "@testing-library/react-native";

import {
  pressButton,
  pressControl,
  pressSheetButton,
  typeText,
} from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError, type FakeRoute } from "../../../test-utils/fakes/server";
import { buildJobPost, buildStructuredPost } from "../../../test-utils/jobPosts";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildUserSummary } from "../../../test-utils/users";

const CREATE_ROUTE = "POST /job-posts";
const STATUS_ROUTE = "PUT /job-posts/post-1/status";
const PAYWALLED_FAMILY = buildFamily({ entitlement: "paywalled", freeViewsLeft: 0 });

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

async function openJobPosts(items = [buildJobPost()], family = buildFamily()) {
  adapters.server.setHandler("GET /job-posts", { items, nextCursor: null });
  await renderApp(adapters, family);
  await pressControl("tab", "More");
  await pressButton("Job posts");
}

async function fillNewPost() {
  await openJobPosts([]);
  await pressButton("New post");
  await typeText("About the job", "Cook");
  await typeText("Lowest salary", "12,000");
  await typeText("Highest salary", "14,000");
}

const getBodies = (route: FakeRoute) => adapters.server.getRequests(route).map(({ body }) => body);

describe("the form", () => {
  test("a new post is sent with the family's district", async () => {
    adapters.server.setHandler(CREATE_ROUTE, buildJobPost());
    await fillNewPost();

    await pressButton("Post job");

    await screen.findByText("Job post saved");
    expect(getBodies(CREATE_ROUTE)).toMatchObject([
      {
        description: "Cook",
        tasks: ["childcare"],
        salaryMin: 12_000,
        salaryMax: 14_000,
        district: "1039",
      },
    ]);
  });

  test("a retry sends the same id", async () => {
    await fillNewPost();
    await pressButton("Post job");
    await screen.findByText(/We can’t reach Waijai/);

    await pressButton("Post job");

    const [firstBody, secondBody] = getBodies(CREATE_ROUTE);
    expect(secondBody).toEqual(firstBody);
  });

  test("a usage limit is explained, and the form keeps its text", async () => {
    adapters.server.setHandler(CREATE_ROUTE, () =>
      Promise.reject(buildApiError(429, "daily_post_limit")),
    );
    await fillNewPost();

    await pressButton("Post job");

    expect(await screen.findByText(/today’s limit of new posts/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Cook")).toBeOnTheScreen();
  });

  test("a salaryMax below salaryMin is a field error", async () => {
    await fillNewPost();
    await typeText("Highest salary", "9,000");

    await pressButton("Post job");

    expect(await screen.findByText("This is below the lowest salary.")).toBeOnTheScreen();
  });

  test("the tasks follow the role", async () => {
    await fillNewPost();

    await pressControl("radio", "Maid");

    expect(screen.getByRole("checkbox", { name: "Laundry" })).toBeChecked();
  });

  test("tasks that the family chose stay when the role changes", async () => {
    await fillNewPost();
    await pressControl("checkbox", "Cooking");

    await pressControl("radio", "Maid");

    expect(screen.getByRole("checkbox", { name: "Cooking" })).toBeChecked();
  });

  test("the salary hint states the full-time minimum", async () => {
    await openJobPosts([]);

    await pressButton("New post");

    expect(await screen.findByText(/at least ฿12,000/)).toBeOnTheScreen();
  });

  test("a post without tasks is a field error", async () => {
    await fillNewPost();
    await pressControl("checkbox", "Childcare");

    await pressButton("Post job");

    expect(await screen.findByText("Choose at least one.")).toBeOnTheScreen();
  });

  test("leaving with changes asks for a confirmation", async () => {
    await fillNewPost();

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("an edit keeps the unchanged fields", async () => {
    await openJobPosts([buildStructuredPost()]);
    await pressButton("Edit");
    await typeText("About the job", "Swimming");

    await pressButton("Save");

    expect(getBodies("PUT /job-posts/post-1")).toMatchObject([
      { description: "Swimming", childAges: [3, 6], startTime: "08:30", salaryMax: 18_000 },
    ]);
  });

  test("a paywalled family gets the paywall instead", async () => {
    await openJobPosts([], PAYWALLED_FAMILY);

    await pressButton("New post");

    expect(await screen.findByRole("button", { name: "Restore purchase" })).toBeOnTheScreen();
  });
});

describe("the list", () => {
  test("opens from Discover", async () => {
    adapters.server.setHandler("GET /job-posts", {
      items: [buildStructuredPost()],
      nextCursor: null,
    });
    await renderApp(adapters, buildFamily());

    await pressButton("My posts");

    expect(await screen.findByText("Nanny for 2 children")).toBeOnTheScreen();
  });

  test("a post leads to the helpers who answered it", async () => {
    const helper = buildUserSummary({ displayName: "Dao" });
    const items = [{ chatId: "chat-1", helper, lastMessageAt: "2025-01-02T00:00:00Z" }];
    adapters.server.setHandler("GET /job-posts/post-1/answers", { items, nextCursor: null });
    await openJobPosts([buildJobPost({ answerCount: 1 })]);

    await pressButton("1 helper answered");

    expect(await screen.findByRole("button", { name: "Message Dao" })).toBeOnTheScreen();
  });

  test("a non-subscriber's open post is marked as hidden", async () => {
    await openJobPosts([buildJobPost()], buildFamily({ entitlement: "free_tier" }));

    expect(await screen.findByText("Hidden")).toBeOnTheScreen();
  });

  test.each([
    ["open", "Close post", "closed"],
    ["closed", "Reopen", "open"],
  ] as const)("with status=%s, “%s” sends status=%s", async (status, label, expectedStatus) => {
    await openJobPosts([buildJobPost({ status })]);

    await pressButton(label);

    expect(getBodies(STATUS_ROUTE)).toEqual([{ status: expectedStatus }]);
  });

  test("dismissing the paywall of a rejected reopening shows no error", async () => {
    adapters.server.setHandler(STATUS_ROUTE, () =>
      Promise.reject(buildApiError(402, "subscription_required")),
    );
    await openJobPosts([buildJobPost({ status: "closed" })], PAYWALLED_FAMILY);
    await pressButton("Reopen");

    await pressButton("Close");

    await screen.findByRole("button", { name: "Reopen", busy: false });
    expect(screen.queryByText("This needs a subscription.")).toBeNull();
  });

  test("a confirmed deletion removes the post", async () => {
    await openJobPosts();
    await pressButton("Delete post");
    adapters.server.setHandler("DELETE /job-posts/post-1", undefined);
    adapters.server.setHandler("GET /job-posts", { items: [], nextCursor: null });

    await pressSheetButton("Delete post");

    expect(await screen.findByText("Let helpers come to you")).toBeOnTheScreen();
  });
});
