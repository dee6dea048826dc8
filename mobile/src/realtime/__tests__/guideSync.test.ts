import { guidesApi } from "../../api/guides";
import { translationsApi } from "../../api/translations";
import type { Hire } from "../../domain/hires";
import type { FakeAdapters } from "../../test-utils/fakes";
import { buildApiError, type FakeRoute } from "../../test-utils/fakes/server";
import { buildEntry } from "../../test-utils/guides";
import { buildHire, buildPage, createHireAdapters, setUpMondayClock } from "../../test-utils/hires";
import { startSession } from "../../test-utils/startSession";
import { buildHelper } from "../../test-utils/users";

const GUIDE_ROUTE = "GET /hires/hire-1/guide";
const GUIDE = { entries: [buildEntry({ allergies: "Peanuts" })] };

setUpMondayClock();

function createGuideAdapters() {
  const adapters = createHireAdapters();
  adapters.server.setHandler(GUIDE_ROUTE, GUIDE);
  return adapters;
}

/** Runs one session of the helper, and returns the guide that it ends with. */
async function runSession(adapters: FakeAdapters) {
  const { store, stopApp } = await startSession(adapters, buildHelper());
  await jest.advanceTimersByTimeAsync(100);
  const { data } = guidesApi.endpoints.getGuide.select("hire-1")(store.getState());
  stopApp();
  return data;
}

async function changeVisibility({ server }: FakeAdapters, visibility: Hire["visibility"]) {
  server.setHandler("GET /hires", buildPage([buildHire({ visibility })]));
  server.sendEvent("visibility.updated", { userId: "family-1" });
  await jest.advanceTimersByTimeAsync(100);
}

function failRoutes({ server }: FakeAdapters, ...routes: FakeRoute[]) {
  routes.forEach((route) => server.setHandler(route, () => Promise.reject({ status: 0 })));
}

test("a guide that was never opened is available after a restart without a network", async () => {
  const adapters = createGuideAdapters();
  await runSession(adapters);
  failRoutes(adapters, "GET /hires", GUIDE_ROUTE);

  expect(await runSession(adapters)).toEqual(GUIDE);
});

test("the stored guide is erased when the server closes it", async () => {
  const adapters = createGuideAdapters();
  await runSession(adapters);
  adapters.server.setHandler(GUIDE_ROUTE, () => Promise.reject(buildApiError(403, "guide_closed")));
  await runSession(adapters);
  failRoutes(adapters, "GET /hires", GUIDE_ROUTE);

  expect(await runSession(adapters)).toBeNull();
});

test("the stored guide is erased when the list of hires shows that the hire ended", async () => {
  const adapters = createGuideAdapters();
  await runSession(adapters);
  adapters.server.setHandler("GET /hires", buildPage([buildHire({ status: "ended" })]));
  failRoutes(adapters, GUIDE_ROUTE);

  expect(await runSession(adapters)).toBeNull();
});

test("the stored guide is erased when its hire is no longer listed", async () => {
  const adapters = createGuideAdapters();
  await runSession(adapters);
  adapters.server.setHandler("GET /hires", buildPage([]));
  failRoutes(adapters, GUIDE_ROUTE);

  expect(await runSession(adapters)).toBeNull();
});

test("the guide is stored again after an unblock", async () => {
  const adapters = createGuideAdapters();
  const { store, stopApp } = await startSession(adapters, buildHelper());
  await jest.advanceTimersByTimeAsync(100);
  await changeVisibility(adapters, "blocked");

  await changeVisibility(adapters, "visible");

  expect(guidesApi.endpoints.getGuide.select("hire-1")(store.getState()).data).toEqual(GUIDE);
  stopApp();
});

test("a translation fetched by a retry is available after a restart without a network", async () => {
  const adapters = createHireAdapters();
  const entry = buildEntry({ allergies: "Peanuts" });
  adapters.server.setHandler(GUIDE_ROUTE, { entries: [entry] });
  adapters.server.setHandler("POST /translations", { language: "th", text: "ถั่วลิสง" });
  const { store, stopApp } = await startSession(adapters, buildHelper());
  await jest.advanceTimersByTimeAsync(100);
  store.dispatch(
    translationsApi.endpoints.getTranslation.initiate({
      source: "guide_allergies",
      id: "entry-1",
      text: "Peanuts",
      language: "th",
    }),
  );
  await jest.advanceTimersByTimeAsync(100);
  stopApp();
  failRoutes(adapters, "GET /hires", GUIDE_ROUTE);

  const guide = await runSession(adapters);

  expect(guide!.entries[0]!.allergiesTranslations).toEqual({ th: "ถั่วลิสง" });
});
