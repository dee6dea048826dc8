import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildPage } from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const FAMILY_LABEL = "Tell me when someone matches";
const NO_ALERT = { helperFilters: null, jobFilters: null };
const UNFILTERED_ALERT = { ...NO_ALERT, helperFilters: { roleType: null, districts: [] } };

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /feed", buildPage([]));
  adapters.server.setHandler("GET /job-board", buildPage([]));
  adapters.server.setHandler("GET /match-alert", NO_ALERT);
});

test("an empty feed turns the alert on", async () => {
  await renderApp(adapters, buildFamily());
  await screen.findByRole("switch", { name: FAMILY_LABEL });
  adapters.server.setHandler("PUT /match-alert/helpers", UNFILTERED_ALERT);
  adapters.server.setHandler("GET /match-alert", UNFILTERED_ALERT);

  await pressControl("switch", FAMILY_LABEL);

  expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
});

test("an alert for other filters is shown as one to replace", async () => {
  adapters.server.setHandler("GET /match-alert", {
    ...NO_ALERT,
    helperFilters: { roleType: "maid" },
  });

  await renderApp(adapters, buildFamily());

  expect(await screen.findByText("Replaces your alert for other filters")).toBeOnTheScreen();
});

test("a failed request is reported", async () => {
  await renderApp(adapters, buildFamily());

  await pressControl("switch", FAMILY_LABEL);

  expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
});

test("a helper's alert carries the board's filters", async () => {
  await renderApp(adapters, buildHelper());
  await pressControl("checkbox", "Live-in");

  await pressControl("switch", "Tell me about new jobs");

  expect(adapters.server.getRequests("PUT /match-alert/jobs")).toMatchObject([
    { body: { liveIn: "yes" } },
  ]);
});

test("Settings turns the alert off", async () => {
  adapters.server.setHandler("GET /match-alert", UNFILTERED_ALERT);
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "More");
  await pressButton("Settings");

  await pressControl("switch", FAMILY_LABEL);

  expect(adapters.server.getRequests("DELETE /match-alert")).toHaveLength(1);
});
