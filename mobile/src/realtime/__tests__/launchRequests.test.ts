import { buildEntry } from "../../test-utils/guides";
import { buildPage, createHireAdapters, setUpMondayClock } from "../../test-utils/hires";
import { startSession } from "../../test-utils/startSession";
import { buildHelper } from "../../test-utils/users";

setUpMondayClock();

function createServingAdapters() {
  const adapters = createHireAdapters();
  adapters.server.setHandler("GET /hires/hire-1/guide", { entries: [buildEntry({})] });
  adapters.server.setHandler("GET /interviews", buildPage([]));
  return adapters;
}

async function fillStorage() {
  const adapters = createServingAdapters();
  const { stopApp } = await startSession(adapters, buildHelper());
  await jest.advanceTimersByTimeAsync(5000);
  stopApp();
  return adapters.storage;
}

const ROUTES = ["/hires", "/hires/hire-1/tasks", "/hires/hire-1/guide", "/interviews"] as const;

test.each(ROUTES)("a launch with a cached %s fetches it once", async (path) => {
  const adapters = { ...createServingAdapters(), storage: await fillStorage() };

  await startSession(adapters, buildHelper());
  await jest.advanceTimersByTimeAsync(5000);

  expect(adapters.server.getRequests(`GET ${path}`)).toHaveLength(1);
});
