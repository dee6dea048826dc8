import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildFeedPage } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

async function openFailingScreen(status: number, code: string) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /feed", buildFeedPage(["Mali"]));
  adapters.server.setHandler("PUT /profile-views/mali", () =>
    Promise.reject(buildApiError(status, code)),
  );
  await renderApp(adapters, buildFamily());
  await pressButton("Open profile");
}

test.each([
  [403, "user_unavailable", "This person is not available."],
  [404, "not_found", "This is no longer available."],
  [409, "hire_ended", "This hire has ended, so its tasks are read-only."],
])("a %d %s gives its reason without a retry", async (status, code, expectedMessage) => {
  await openFailingScreen(status, code);

  await screen.findByText(expectedMessage);
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

test("a refused screen leads back to the previous one", async () => {
  await openFailingScreen(403, "user_unavailable");

  await pressButton("Go back");

  expect(screen.queryByText("This person is not available.")).toBeNull();
});

test("a server error offers a retry", async () => {
  await openFailingScreen(500, "internal_error");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
