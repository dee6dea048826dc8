import { act, screen } from "@testing-library/react-native";

import type { Me } from "../../api/types";
import type { Hire } from "../../domain/hires";
import { createFakeAdapters } from "../../test-utils/fakes";
import { buildHire, createHireAdapters } from "../../test-utils/hires";
import { renderApp } from "../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../test-utils/users";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Launches the app with `hire`, and again on the same storage without a server. */
async function relaunchOffline(me: Me, hire: Hire) {
  const adapters = createHireAdapters([], hire);
  const { unmount } = await renderApp(adapters, me);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  unmount();
  await renderApp({ ...createFakeAdapters(), storage: adapters.storage }, me);
}

test.each([
  ["family", buildFamily()],
  ["helper", buildHelper()],
])("a %s with an active hire starts on Tasks", async (_role, me) => {
  await relaunchOffline(me, buildHire());

  expect(await screen.findByRole("tab", { name: "Tasks" })).toBeSelected();
});

test("a helper whose hire has ended starts on Jobs", async () => {
  await relaunchOffline(buildHelper(), buildHire({ status: "ended" }));

  expect(await screen.findByRole("tab", { name: "Jobs" })).toBeSelected();
});
