import type { Page } from "@playwright/test";

import { callApi, createFamily, createHelper, createUniqueName } from "../support/api";
import { expect, type OpenApp, SHARED_LIST_OPTIONS, test } from "../support/fixtures";
import { closeJobPost, createJobPost } from "../support/jobPosts";
import { openMoreItem, pressButton } from "../support/navigation";

const getBoardPost = (page: Page, title: string) =>
  page.getByTestId("board-job-post").filter({ hasText: title });

async function openJobBoard(openApp: OpenApp) {
  return openApp(await createHelper(), SHARED_LIST_OPTIONS);
}

async function openOwnPosts(openApp: OpenApp, { isSubscriber = true } = {}) {
  const family = await createFamily({ isSubscriber });
  await createJobPost(family);
  const page = await openApp(family);
  await openMoreItem({ page }, "JobPosts");
  return page;
}

async function fillNewPost(page: Page, title: string) {
  await pressButton({ page }, "New post");
  await page.getByLabel("Title").fill(title);
  await page.getByRole("checkbox", { name: "Cooking" }).click();
  await page.getByLabel("Schedule").fill("Weekdays");
  await page.getByLabel("Lowest salary").fill("15,000");
  await page.getByLabel("Highest salary").fill("๑๘๐๐๐");
}

test("a subscriber's post reaches the job board", async ({ openApp }) => {
  const title = createUniqueName("Cook");
  const familyPage = await openOwnPosts(openApp);
  await fillNewPost(familyPage, title);
  await pressButton({ page: familyPage }, "Post job");
  await expect(familyPage.getByTestId("own-job-post").getByText(title)).toBeVisible();

  const helperPage = await openJobBoard(openApp);

  await expect(getBoardPost(helperPage, title)).toContainText("฿15,000–18,000");
});

test("a free-tier family is told that its post is hidden", async ({ openApp }) => {
  const page = await openOwnPosts(openApp, { isSubscriber: false });

  await expect(
    page.getByText("Helpers see your posts only while you are subscribed."),
  ).toBeVisible();
  await expect(page.getByTestId("own-job-post")).toContainText("Hidden");
});

test("a failed save keeps the form", async ({ openApp }) => {
  const page = await openOwnPosts(openApp);
  await fillNewPost(page, "Weekend cook");
  await page.route("**/job-posts", (route) => route.abort());

  await pressButton({ page }, "Post job");

  await expect(page.getByRole("alert")).toContainText("We can’t reach Waijai");
  await expect(page.getByLabel("Title")).toHaveValue("Weekend cook");
});

test("leaving a changed form asks first", async ({ openApp }) => {
  const page = await openOwnPosts(openApp);
  await fillNewPost(page, "Weekend cook");

  await pressButton({ page }, "Back");

  await expect(page.getByText("Discard your changes?")).toBeVisible();
});

test("an edit shows in the list", async ({ openApp }) => {
  const page = await openOwnPosts(openApp);
  await pressButton({ page }, "Edit");
  await page.getByLabel("Highest salary").fill("17000");

  await pressButton({ page }, "Save");

  await expect(page.getByTestId("own-job-post")).toContainText("฿14,000–17,000");
});

test("a closed post is marked", async ({ openApp }) => {
  const page = await openOwnPosts(openApp);

  await pressButton({ page }, "Close post");

  await expect(page.getByTestId("own-job-post")).toContainText("Closed");
});

test("a post is deleted after a confirmation", async ({ openApp }) => {
  const page = await openOwnPosts(openApp);
  await pressButton({ page }, "Delete post");

  await page.getByRole("dialog").getByRole("button", { name: "Delete post" }).click();

  await expect(page.getByText("Let helpers come to you")).toBeVisible();
});

test("a filter narrows the job board", async ({ openApp }) => {
  const family = await createFamily({ isSubscriber: true });
  const liveInPost = await createJobPost(family, { liveIn: "yes" });
  const liveOutPost = await createJobPost(family, { liveIn: "no" });
  const page = await openJobBoard(openApp);
  await expect(getBoardPost(page, liveOutPost.title)).toBeVisible();

  await page.getByRole("checkbox", { name: "Live-in" }).click();

  await expect(getBoardPost(page, liveOutPost.title)).toBeHidden();
  await expect(getBoardPost(page, liveInPost.title)).toBeVisible();
});

test("a post's detail shows the household note", async ({ openApp }) => {
  const family = await createFamily({ isSubscriber: true });
  const profile = { displayName: "Anna", district: "1039", householdNote: "Twins and a dog" };
  await callApi(family, "PUT", "/me/family-profile", profile);
  const post = await createJobPost(family);
  const page = await openJobBoard(openApp);

  await pressButton({ page }, post.title);

  await expect(page.getByText("Twins and a dog")).toBeVisible();
});

test("Message family opens a chat with the post's family", async ({ openApp }) => {
  const post = await createJobPost(await createFamily({ isSubscriber: true }));
  const page = await openJobBoard(openApp);

  await getBoardPost(page, post.title).getByRole("button", { name: "Message family" }).click();

  await expect(page.getByRole("textbox")).toBeEditable();
});

test("a post that has closed leaves the board when Message family is rejected", async ({
  openApp,
}) => {
  const family = await createFamily({ isSubscriber: true });
  const post = await createJobPost(family);
  const page = await openJobBoard(openApp);
  await expect(getBoardPost(page, post.title)).toBeVisible();
  await closeJobPost(family, post);

  await getBoardPost(page, post.title).getByRole("button", { name: "Message family" }).click();

  await expect(getBoardPost(page, post.title)).toBeHidden();
});
