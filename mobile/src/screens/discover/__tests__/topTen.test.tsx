import { screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildHelperCard } from "../../../test-utils/helperCards";
import { buildJobPost } from "../../../test-utils/jobPosts";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const RECOMMENDATION: Schemas["Recommendation"] = {
  helper: buildHelperCard("Mali"),
  match: { score: 68, isSameDistrict: true, isWithinBudget: false, sharedLanguages: ["en"] },
};

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /recommendations", {
    items: [RECOMMENDATION],
    referencePost: null,
  });
});

async function openTopTen() {
  await renderApp(adapters, buildFamily());
  await pressControl("radio", "Top 10");
}

test("a row lists only the criteria that match", async () => {
  await openTopTen();

  expect(await screen.findByText(/Your district/)).toBeOnTheScreen();
  expect(screen.queryByText(/In your budget/)).toBeNull();
});

test("a row shows its reason", async () => {
  adapters.server.setHandler("GET /recommendations/mali/reason", { reason: "Lives nearby." });

  await openTopTen();

  expect(await screen.findByText("Lives nearby.")).toBeOnTheScreen();
});

test("a row opens the helper's profile", async () => {
  await openTopTen();

  await pressButton(/Your district/);

  expect(adapters.server.getRequests("PUT /profile-views/mali")).toHaveLength(1);
});

test("a family without a budget is offered the job post form", async () => {
  await openTopTen();

  await pressButton("Post a job");

  expect(await screen.findByText("New job post")).toBeOnTheScreen();
});

test("the list names the post that it is ranked for", async () => {
  const referencePost = buildJobPost();
  adapters.server.setHandler("GET /recommendations", { items: [RECOMMENDATION], referencePost });

  await openTopTen();

  expect(await screen.findByText("For your post “Nanny for twins”")).toBeOnTheScreen();
});

test("no recommendations show the empty state", async () => {
  adapters.server.setHandler("GET /recommendations", { items: [], referencePost: null });

  await openTopTen();

  expect(await screen.findByText("You’ve seen everyone for now")).toBeOnTheScreen();
});

test("a list that the feed's filters empty offers to reset them", async () => {
  adapters.server.setHandler("GET /recommendations", ({ params }) => ({
    items: params!.roleType === "nanny" ? [] : [RECOMMENDATION],
    referencePost: null,
  }));
  await openTopTen();
  await pressButton("Filters");
  await pressControl("radio", "Nanny");
  await pressButton("Show helpers");
  await screen.findByText("No more helpers match your filters");

  await pressButton("Reset filters");

  expect(await screen.findByText(/Your district/)).toBeOnTheScreen();
});
