import { screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildPage, setUpMondayClock } from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

let adapters: FakeAdapters;

setUpMondayClock();

beforeEach(async () => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("PUT /me/family-profile", buildFamily());
  adapters.server.setHandler("GET /job-posts", buildPage([]));
  await renderApp(adapters, buildFamily({ displayName: null }));
  adapters.server.setHandler("GET /me", buildFamily());
  await typeText("Your name", "Emma");
  await pressButton("Continue");
  await pressControl("radio", "Live-in");
  await pressControl("checkbox", "Dog");
});

async function getFeedParameters() {
  await screen.findByRole("button", { name: "My posts" });
  return adapters.server.getRequests("GET /feed").at(-1)?.params;
}

test("the answers filter the feed", async () => {
  await pressButton("Meet helpers");

  expect(await getFeedParameters()).toMatchObject({
    roleType: "nanny",
    liveIn: "yes",
    availableBy: expect.stringMatching(/^2027-/),
  });
});

test("skipping sets no filter", async () => {
  await pressButton("Skip");

  expect(await getFeedParameters()).not.toHaveProperty("roleType");
});

test("the answers draft the first post", async () => {
  await pressButton("Meet helpers");
  await pressButton("My posts");

  await pressButton("Finish the post");

  expect(await screen.findByRole("checkbox", { name: "Dog" })).toBeChecked();
});
