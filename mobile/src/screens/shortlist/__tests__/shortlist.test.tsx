import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { NETWORK_ERROR } from "../../../adapters/apiErrors";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildHelperCard } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

function createAdaptersWithShortlist() {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /shortlist", {
    items: [buildHelperCard("Mali"), buildHelperCard("Bua")],
    nextCursor: null,
    totalCount: 2,
  });
  return adapters;
}

async function openShortlist(adapters = createAdaptersWithShortlist()) {
  await renderApp(adapters, buildFamily());
  fireEvent.press(await screen.findByText("Shortlist"));
  await screen.findByText("Mali");
  return adapters;
}

function removeMali() {
  fireEvent.press(screen.getByLabelText("Remove Mali"));
  fireEvent.press(screen.getByLabelText("Remove"));
}

test("removing a helper turns the like into a pass", async () => {
  const { server } = await openShortlist();
  server.setHandler("PUT /swipes/mali", null);

  removeMali();

  await screen.findByText("1 helper");
  expect(server.getRequests("PUT /swipes/mali")).toMatchObject([{ body: { decision: "pass" } }]);
});

test("a failed removal keeps the helper and says why", async () => {
  await openShortlist();

  removeMali();

  await screen.findByText(/We can’t reach Waijai/);
  expect(screen.getByText("Mali", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("the shortlist opens offline, although its tab was never opened online", async () => {
  const adapters = createAdaptersWithShortlist();
  await renderApp(adapters, buildFamily());
  await waitFor(async () =>
    expect(await adapters.storage.getAllKeys()).toContainEqual(expect.stringMatching(/Shortlist/)),
  );
  screen.unmount();
  adapters.server.setHandler("GET /shortlist", () => Promise.reject(NETWORK_ERROR));

  await openShortlist(adapters);

  expect(screen.getByText("2 helpers, newest first")).toBeOnTheScreen();
});
