import type { Page } from "@playwright/test";

import { callApi, createFamily, createHelper, createUniqueName } from "../support/api";
import { expect, type OpenApp, SHARED_LIST_OPTIONS, test } from "../support/fixtures";
import { closeJobPost, createJobPost, NANNY_POST_FACTS } from "../support/jobPosts";
import { openMoreItem, pressButton } from "../support/navigation";

const getBoardPost = (page: Page, title: string) =>
  page.getByTestId("board-job-post").filter({ hasText: title });

async function openJobBoard(openApp: OpenApp) {
  return openApp(await createHelper(), SHARED_LIST_OPTIONS);
}

async function openOwnPosts(openApp: OpenApp, { isSubscriber = true } = {}) {
  const family = await createFamily({ isSubscriber });
  await createJobPost(family, NANNY_POST_FACTS);
  const page = await openApp(family);
  await openMoreItem({ page }, "JobPosts");
  return page;
}

async function fillNewPost(page: Page, description: string) {
  await pressButton({ page }, "New post");
  await page.getByRole("radio", { name: "Maid", exact: true }).click();
  await page.getByLabel("About the job").fill(description);
  await page.getByLabel("Lowest salary").fill("15,000");
  await page.getByLabel("Highest salary").fill("๑๘๐๐๐");
}

test("a helper answers a new post, and the family finds her under it", async ({ openApp }) => {
  const displayName = createUniqueName("Anna");
  const family = await createFamily({ isSubscriber: true });
  await callApi(family, "PUT", "/me/family-profile", { displayName, district: "1039" });
  const familyPage = await openApp(family);
  await pressButton({ page: familyPage }, "My posts");
  await fillNewPost(familyPage, "Two bedrooms");
  await pressButton({ page: familyPage }, "Post job");
  await expect(familyPage.getByTestId("own-job-post")).toContainText("Maid, 5 days a week");

  const helperPage = await openJobBoard(openApp);
  await expect(getBoardPost(helperPage, displayName)).toContainText("฿15,000–18,000");
  await getBoardPost(helperPage, displayName).click();
  await pressButton({ page: helperPage }, "Message family");
  await helperPage.getByRole("textbox").fill("I am free");
  await helperPage.getByRole("button", { name: "Send", exact: true }).click();
  await pressButton({ page: familyPage }, "1 helper answered");
  await pressButton({ page: familyPage }, /^Message /);

  await expect(familyPage.getByText("I am free").last()).toBeVisible();
});

test("the job board shows two whole cards in Burmese on a small phone", async ({ openApp }) => {
  const family = await createFamily({ isSubscriber: true });
  for (const liveIn of ["yes", "no"] as const) {
    await createJobPost(family, { ...NANNY_POST_FACTS, liveIn });
  }
  const viewport = { width: 360, height: 640 };

  const page = await openApp(await createHelper(), { language: "my", viewport });

  await expect(page.getByTestId("board-job-post").nth(1)).toBeInViewport({ ratio: 1 });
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
  await expect(page.getByLabel("About the job")).toHaveValue("Weekend cook");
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

  await getBoardPost(page, post.title).click();
  await pressButton({ page }, "Message family");

  await expect(page.getByRole("textbox")).toBeEditable();
});

test("a post that has closed leaves the board when Message family is rejected", async ({
  openApp,
}) => {
  const family = await createFamily({ isSubscriber: true });
  const post = await createJobPost(family);
  const page = await openJobBoard(openApp);
  await getBoardPost(page, post.title).click();
  await expect(page.getByRole("button", { name: "Message family" })).toBeVisible();
  await closeJobPost(family, post);

  await pressButton({ page }, "Message family");
  await pressButton({ page }, "Back");

  await expect(getBoardPost(page, post.title)).toBeHidden();
});
