import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "../../test-utils/fakes";
import { renderApp } from "../../test-utils/renderApp";
import { buildAdmin, buildFamily, buildHelper } from "../../test-utils/users";

test.each([
  ["family", buildFamily(), ["Discover", "Shortlist", "Chats", "Tasks", "More"]],
  ["helper", buildHelper(), ["Jobs", "Chats", "Tasks", "Profile", "More"]],
  ["admin", buildAdmin(), ["Overview", "Reviews", "Reports", "Support", "More"]],
])("role %s sees its own tabs", async (_role, me, tabLabels) => {
  await renderApp(createFakeAdapters(), me);

  const tabs = await screen.findAllByRole("tab");

  expect(tabs).toEqual(tabLabels.map((name) => screen.getByRole("tab", { name })));
});

test("a stored token with an unreachable server shows the retry card", async () => {
  const adapters = createFakeAdapters();
  await adapters.tokenStorage.writeToken("token");

  await renderApp(adapters);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
