import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import type { RecordedRequest } from "../../../test-utils/fakes/server";
import { buildFeedPage } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

let adapters: FakeAdapters;

async function applyFilters() {
  await pressButton("Show helpers");
  return adapters.server.getRequests("GET /feed").at(-1)?.params;
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /feed", ({ params }: RecordedRequest) =>
    buildFeedPage(params?.roleType === "maid" ? [] : ["Mali"]),
  );
  await renderApp(adapters, buildFamily());
  await screen.findByText("Mali");
  await pressButton("Filters");
});

test.each([
  ["radio", "Maid", { roleType: "maid" }],
  ["radio", "Live-in", { liveIn: "yes" }],
  ["checkbox", "Driving", { skills: "driving" }],
  ["checkbox", "Burmese", { languages: "my" }],
] as const)("the %s %s filters the feed by %j", async (role, name, expectedParameters) => {
  await pressControl(role, name);

  expect(await applyFilters()).toMatchObject(expectedParameters);
});

test("the chosen districts filter the feed", async () => {
  await pressButton(/^District/);
  await typeText("District or neighbourhood", "Sathorn");
  await pressControl("checkbox", "Bang Rak");
  await pressControl("checkbox", "Sathon");
  await pressButton("Done");

  expect(await applyFilters()).toMatchObject({ districts: "1004,1028" });
});

test("the salary range filters the feed", async () => {
  await typeText("Lowest salary", "12,000");
  await typeText("Highest salary", "18,000");

  expect(await applyFilters()).toMatchObject({ salaryMin: 12_000, salaryMax: 18_000 });
});

test("the empty state's reset button brings the helpers back", async () => {
  await pressControl("radio", "Maid");
  await applyFilters();
  await screen.findByText("No more helpers match your filters");

  await pressButton("Reset filters");

  expect(await screen.findByText("Mali")).toBeOnTheScreen();
});
