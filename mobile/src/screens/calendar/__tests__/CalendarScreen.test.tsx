import { act, screen } from "@testing-library/react-native";

import { i18n } from "../../../i18n";
import { describeNotification } from "../../../notifications/describeNotification";
import {
  buildCalendar,
  buildEntry,
  buildLeaveCost,
  createCalendarAdapters,
  openCalendar,
  serveCalendar,
} from "../../../test-utils/calendars";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildAgreement, buildHire, buildPage, setUpMondayClock } from "../../../test-utils/hires";
import { buildInboxNotification } from "../../../test-utils/notifications";
import { openChat } from "../../../test-utils/openChat";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

const ACTION_ROUTE = "POST /hires/hire-1/entries/entry-1/actions";

setUpMondayClock();

async function openWithRequest(entry = buildEntry(), hire = buildHire()) {
  const adapters = createCalendarAdapters(buildCalendar({ requests: [entry] }), hire);
  adapters.server.setHandler(ACTION_ROUTE, entry);
  await openCalendar(adapters);
  return adapters;
}

test("shows a balance in half days", async () => {
  await openCalendar(createCalendarAdapters());

  expect(await screen.findByLabelText("Sick leave: 29.5")).toBeOnTheScreen();
});

test("pages to the next month", async () => {
  await openCalendar(createCalendarAdapters());

  await pressButton("Next month");

  expect(
    await screen.findByRole("button", { name: "Monday 1 Feb, Working day" }),
  ).toBeOnTheScreen();
});

test("a notification moves an open calendar to its month", async () => {
  const adapters = createCalendarAdapters();
  await openCalendar(adapters);
  const target = { screen: "HireCalendar", hireId: "hire-1", date: "2027-02-10" } as const;

  await act(async () => adapters.localNotifications.press({ target, action: null }));

  expect(
    await screen.findByRole("button", { name: "Monday 1 Feb, Working day" }),
  ).toBeOnTheScreen();
});

test("does not page to a month before the hire", async () => {
  await openCalendar(createCalendarAdapters());

  expect(await screen.findByRole("button", { name: "Previous month" })).toBeDisabled();
});

test("names a moved holiday", async () => {
  const days = [
    { date: "2027-01-04", type: "holiday", holidayDate: "2027-01-01", holidayKey: "new_year" },
  ] as const;
  await openCalendar(createCalendarAdapters(buildCalendar({ days: [...days] })));

  await pressButton("Monday 4 Jan, Holiday");

  expect(screen.getByText("Moved from 1 Jan, which is a rest day.")).toBeOnTheScreen();
});

test("explains a hire without weekdays", async () => {
  await openCalendar(createCalendarAdapters(null));

  expect(await screen.findByText("No working days agreed")).toBeOnTheScreen();
});

test("shows a request that arrives while it is open", async () => {
  const adapters = createCalendarAdapters();
  await openCalendar(adapters);
  serveCalendar(adapters, buildCalendar({ requests: [buildEntry()] }));

  await act(async () =>
    adapters.server.sendEvent("hire.updated", { hireId: "hire-1", status: "active" }),
  );

  expect(await screen.findByText("Emma asks you to agree")).toBeOnTheScreen();
});

test("words the notification of a request", () => {
  const data = {
    hireId: "hire-1",
    event: "requested",
    entryKind: "annual_leave",
    firstDate: "2027-04-12",
    lastDate: "2027-04-16",
  };

  const { body } = describeNotification(
    i18n.t,
    buildInboxNotification({ kind: "hire_entry", data }),
  );

  expect(body).toBe("Requested: Annual leave, 12 Apr – 16 Apr");
});

test("opens from Agreements while a report hides the hire", async () => {
  const adapters = createCalendarAdapters();
  adapters.server.setHandler("GET /hires", buildPage([]));
  adapters.server.setHandler(
    "GET /agreements",
    buildPage([buildAgreement({ weekdays: [1, 2, 3, 4, 5] })]),
  );
  await renderApp(adapters, buildHelper());
  await pressControl("tab", /More/);
  await pressButton(/Agreements/);
  await pressButton(/^Emma$/);

  await pressButton("Calendar");

  expect(await screen.findByText(/kept as a record/)).toBeOnTheScreen();
});

describe("a request", () => {
  test("shows its unpaid days", async () => {
    await openWithRequest(
      buildEntry({ cost: buildLeaveCost({ excessDays: 2, deductionThb: 1_000 }) }),
    );

    expect(await screen.findByText("2 unpaid days: −฿1,000")).toBeOnTheScreen();
  });

  test("is accepted at the version on screen", async () => {
    const { server } = await openWithRequest(buildEntry({ version: 3 }));

    await pressButton("Approve");

    expect(server.getRequests(ACTION_ROUTE)[0]!.body).toEqual({ action: "accept", version: 3 });
  });

  test("says so if it changed before the answer", async () => {
    const { server } = await openWithRequest();
    server.setHandler(ACTION_ROUTE, () => Promise.reject(buildApiError(409, "entry_changed")));

    await pressButton("Approve");

    expect(await screen.findByText(/already saved or answered/)).toBeOnTheScreen();
  });

  test("has no buttons during a block", async () => {
    await openWithRequest(buildEntry(), buildHire({ visibility: "blocked" }));

    await screen.findByText("Request not answered");

    expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
  });
});

test("asks before it cancels an entry", async () => {
  const entry = buildEntry({
    kind: "bonus",
    status: "accepted",
    amountThb: 500,
    cost: null,
    actions: ["cancel"],
  });
  const adapters = createCalendarAdapters(buildCalendar({ entries: [entry] }));
  await openCalendar(adapters);
  await pressButton(/Bonus/);

  await pressButton("Cancel this entry");

  expect(screen.getByText(/no longer count in the pay/)).toBeOnTheScreen();
  expect(adapters.server.getRequests(ACTION_ROUTE)).toEqual([]);
});

describe("in the chat", () => {
  async function openChatWithRequestRow(requests = [buildEntry()]) {
    const adapters = createCalendarAdapters(buildCalendar({ requests }));
    serveChat(adapters, [
      buildMessage(1, { kind: "hire_entry", hireEntry: buildEntry(), hireEntryEvent: "requested" }),
    ]);
    await openChat(adapters);
  }

  test("an open request shows its cost", async () => {
    await openChatWithRequestRow();

    expect(await screen.findByText("Uses 2 days, leaving 1")).toBeOnTheScreen();
  });

  test("an answered request is one line that opens the calendar", async () => {
    await openChatWithRequestRow([]);

    await pressButton(/Personal leave · 14 Jan – 15 Jan/);

    expect(await screen.findByRole("heading", { name: "January 2027" })).toBeOnTheScreen();
  });
});
