import { createFakeAdapters } from "../../test-utils/fakes";
import { createJsonStorage } from "../jsonStorage";
import { migrateStorage } from "../storageMigrations";

const appendFirst = { draft: (text: string) => `${text}, first` };
const appendSecond = { draft: (text: string) => `${text}, second` };

async function createStorageWithDraft() {
  const { storage } = createFakeAdapters();
  const userStorage = createJsonStorage(storage, "family-1");
  await userStorage.write("draft", "stored");
  return { storage, userStorage };
}

test("migrations convert a signed-out user's value in order", async () => {
  const { storage, userStorage } = await createStorageWithDraft();

  await migrateStorage(storage, [appendFirst, appendSecond]);

  expect(await userStorage.read("draft")).toBe("stored, first, second");
});

test("a later release runs only its new migration", async () => {
  const { storage, userStorage } = await createStorageWithDraft();
  await migrateStorage(storage, [appendFirst]);

  await migrateStorage(storage, [appendFirst, appendSecond]);

  expect(await userStorage.read("draft")).toBe("stored, first, second");
});

test("a migration creates no value that was absent", async () => {
  const { storage, userStorage } = await createStorageWithDraft();

  await migrateStorage(storage, [{ outbox: () => [] }]);

  expect(await userStorage.read("outbox")).toBeNull();
});

test("the caches of another version are deleted and the durable values kept", async () => {
  const { storage, userStorage } = await createStorageWithDraft();
  await userStorage.write("cache:query:listChats", []);

  await migrateStorage(storage);

  expect(await userStorage.listNames("")).toEqual(["draft"]);
});

test("the caches of the current version are kept", async () => {
  const { storage, userStorage } = await createStorageWithDraft();
  await migrateStorage(storage);
  await userStorage.write("cache:query:listChats", []);

  await migrateStorage(storage);

  expect(await userStorage.read("cache:query:listChats")).toEqual([]);
});
