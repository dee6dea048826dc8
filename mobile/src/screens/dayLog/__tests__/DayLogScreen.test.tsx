import { act, screen } from "@testing-library/react-native";

import type { LogEntry } from "../../../domain/dayLogs";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { buildLogEntry } from "../../../test-utils/dayLogs";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildEntry } from "../../../test-utils/guides";
import { buildHire, createHireAdapters, setUpMondayClock } from "../../../test-utils/hires";
import { buildInboxNotification } from "../../../test-utils/notifications";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const LOG_ROUTE = "GET /hires/hire-1/log";
const SAVE_ROUTE = "PUT /hires/hire-1/log/log-1";
const PHOTO = { id: "photo-1", width: 4, height: 3, placeholder: "" };

setUpMondayClock();

/** A write without a handler stays in the outbox, as on a phone that is offline. */
async function openLog({
  entries = [] as LogEntry[],
  me = buildHelper(),
  hire = buildHire(),
  childNames = ["Leo"],
} = {}) {
  const adapters = createHireAdapters([], hire);
  const { server } = adapters;
  server.setHandler(LOG_ROUTE, { entries });
  server.setHandler("GET /hires/hire-1/guide", {
    entries: childNames.map((name) => buildEntry({ id: name, name })),
  });
  await renderApp(adapters, me);
  await pressControl("tab", "Tasks");
  await pressButton("Day log");
  await screen.findByRole("button", { name: "Previous week" });
  return server;
}

test("one tap records an entry, which shows as unsent without the server", async () => {
  await openLog();

  await pressButton("Record: Meal");

  expect(screen.getByText("Breakfast")).toBeVisible();
  expect(screen.getByLabelText("Not sent yet")).toBeVisible();
});

test("a double tap records one dose", async () => {
  await openLog();

  await pressButton("Record: Medicine");
  await pressButton("Record: Medicine");

  expect(screen.getByLabelText("Medicine: 1")).toBeVisible();
});

test("Woke up ends the running nap", async () => {
  const server = await openLog({ entries: [buildLogEntry({ kind: "nap" })] });

  await pressButton("Woke up");

  expect(screen.getByText("Nap · 1 h")).toBeVisible();
  expect(server.getRequests(SAVE_ROUTE)[0]?.body).toMatchObject({
    version: 2,
    endedAt: expect.stringContaining("2027-01-11T02:00"),
  });
});

test("an edit sends the detail and the note", async () => {
  const server = await openLog({ entries: [buildLogEntry()] });
  await pressButton(/Breakfast/);
  await pressControl("checkbox", "Ate it all");
  await typeText("Note", "Rice");

  await pressButton("Save");

  expect(server.getRequests(SAVE_ROUTE)[0]?.body).toMatchObject({
    detail: "ate_all",
    note: "Rice",
  });
});

test("a rejected edit shows its reason", async () => {
  const server = await openLog({ entries: [buildLogEntry({ kind: "nap" })] });
  server.setHandler(SAVE_ROUTE, () => Promise.reject(buildApiError(409, "log_entry_changed")));

  await pressButton("Woke up");

  expect(await screen.findByText("You changed this entry on another phone.")).toBeVisible();
});

describe("a refused entry", () => {
  async function refuseEntry(errorCode: string) {
    const server = await openLog({ entries: [buildLogEntry({ kind: "nap" })] });
    server.setHandler(SAVE_ROUTE, () => Promise.reject(buildApiError(409, errorCode)));
    await pressButton("Woke up");
    await screen.findByRole("button", { name: "Discard" });
  }

  test("offers no retry if the refusal is permanent", async () => {
    await refuseEntry("log_entry_changed");

    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });

  test("offers a retry if the cause can pass", async () => {
    await refuseEntry("log_full");

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});

test("a photo entry needs a photo", async () => {
  await openLog();
  await pressButton("Record: Photo");

  await pressButton("Save");

  expect(screen.getByText("Take or choose a photo.")).toBeVisible();
});

test("choosing a child hides the entries of the others", async () => {
  await openLog({ entries: [buildLogEntry({ childId: "Isla" })], childNames: ["Leo", "Isla"] });

  await pressControl("checkbox", "Leo");

  expect(screen.getByText("Leo’s day")).toBeVisible();
  expect(screen.queryByText("Breakfast")).toBeNull();
});

test("the family sees a new entry live", async () => {
  const server = await openLog({ me: buildFamily() });
  server.setHandler(LOG_ROUTE, { entries: [buildLogEntry()] });

  await act(async () => server.sendEvent("log.updated", { hireId: "hire-1" }));

  expect(await screen.findByText("Breakfast")).toBeVisible();
});

test("an entry that arrives during a refetch is not missed", async () => {
  const server = await openLog({ me: buildFamily() });
  let resolveRefetch = (_log: { entries: LogEntry[] }) => {};
  server.setHandler(LOG_ROUTE, () => new Promise((resolve) => (resolveRefetch = resolve)));
  await act(async () => server.sendEvent("log.updated", { hireId: "hire-1" }));
  server.setHandler(LOG_ROUTE, { entries: [buildLogEntry()] });

  await act(async () => server.sendEvent("log.updated", { hireId: "hire-1" }));
  await act(async () => resolveRefetch({ entries: [] }));

  expect(await screen.findByText("Breakfast")).toBeVisible();
});

test("a log that closes shows no entry", async () => {
  const server = await openLog({ entries: [buildLogEntry({ photo: PHOTO })] });
  server.setHandler(LOG_ROUTE, () => Promise.reject(buildApiError(403, "log_closed")));

  await act(async () => server.sendEvent("hire.updated", { hireId: "hire-1", status: "active" }));

  expect(await screen.findByText("This day log is closed")).toBeVisible();
  expect(screen.queryByText("Breakfast")).toBeNull();
});

test("a frozen log has no keypad", async () => {
  await openLog({ hire: buildHire({ visibility: "unavailable" }) });

  expect(await screen.findByText("Nothing can be added to this log now.")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Record: Meal" })).toBeNull();
});

test("a summary notification words the totals and opens its day", async () => {
  const adapters = createHireAdapters();
  const data = {
    hireId: "hire-1",
    date: "2027-01-10",
    occurredAt: "2027-01-10T10:00:00Z",
    totals: "meal=2,nap=95",
  };
  const items = [buildInboxNotification({ kind: "log_summary", data })];
  adapters.server.setHandler("GET /notifications", { items, nextCursor: null });
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "More");
  await pressButton(/Notifications/);

  await pressButton(/Left: 10 Jan, 17:00 · Meal: 2 · Nap: 1 h 35 min/);

  expect(await screen.findByRole("heading", { name: "Yesterday" })).toBeVisible();
});

test("a photo is not uploaded before its entry is stored", async () => {
  const server = await openLog({ entries: [buildLogEntry()] });
  await pressButton(/Breakfast/);
  await pressButton(/gallery/i);
  await pressButton("Save");

  expect(screen.getByTestId("photo-frame")).toBeVisible();
  expect(server.getRequests(`${SAVE_ROUTE}/photo`)).toEqual([]);
});
