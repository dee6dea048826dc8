import { createFakeAdapters } from "../../test-utils/fakes";
import { openBoundedCache } from "../boundedCache";
import { createJsonStorage } from "../jsonStorage";

/** Opens the query cache, which holds 24 values and 450,000 characters. */
async function openCache() {
  const storage = createJsonStorage(createFakeAdapters().storage, "family-1");
  const cache = await openBoundedCache<{ timeMs: number }>(
    storage,
    "query",
    ({ timeMs }) => timeMs,
  );
  return { cache, listStoredNames: () => storage.listNames("") };
}

const buildValue = (timeMs: number, characterCount = 1) => ({
  timeMs,
  text: "x".repeat(characterCount),
});

test("a write beyond the size limit evicts the oldest value", async () => {
  const { cache, listStoredNames } = await openCache();
  cache.setValue("first", buildValue(1, 200_000));
  cache.setValue("second", buildValue(2, 200_000));

  cache.setValue("third", buildValue(3, 200_000));

  expect(await listStoredNames()).toEqual(["cache:query:second", "cache:query:third"]);
});

test("a write beyond the entry limit evicts a value without a restart", async () => {
  const { cache, listStoredNames } = await openCache();

  for (let index = 0; index < 25; index++) cache.setValue(`key-${index}`, buildValue(index));

  expect(await listStoredNames()).toHaveLength(24);
});

test("a value larger than the cache evicts no other", async () => {
  const { cache, listStoredNames } = await openCache();
  cache.setValue("small", buildValue(1));

  cache.setValue("large", buildValue(2, 450_000));

  expect(await listStoredNames()).toEqual(["cache:query:small"]);
});

test("a value that outgrows the cache leaves no outdated copy", async () => {
  const { cache, listStoredNames } = await openCache();
  cache.setValue("tasks", buildValue(1));

  cache.setValue("tasks", buildValue(2, 450_000));

  expect(await listStoredNames()).toEqual([]);
});
