import { screen } from "@testing-library/react-native";

import {
  buildEntry,
  buildLeaveCost,
  createCalendarAdapters,
  openCalendar,
} from "../../../test-utils/calendars";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { buildApiError } from "../../../test-utils/fakes/server";
import { setUpMondayClock } from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const CREATE_ROUTE = "POST /hires/hire-1/entries";
const PREVIEW_ROUTE = "POST /hires/hire-1/entry-previews";

setUpMondayClock();

function createAdapters() {
  const adapters = createCalendarAdapters();
  adapters.server.setHandler(CREATE_ROUTE, buildEntry());
  adapters.server.setHandler(PREVIEW_ROUTE, { cost: null });
  return adapters;
}

async function openForm(kindName: RegExp) {
  const adapters = createAdapters();
  await openCalendar(adapters);
  await pressButton("New entry");
  await pressButton(kindName);
  return adapters.server;
}

describe("leave", () => {
  test("takes a range from two taps", async () => {
    const server = await openForm(/Personal leave/);
    await pressButton(/Tuesday 12 Jan/);
    await pressButton(/Friday 15 Jan/);

    await pressButton("Ask Emma");

    expect(server.getRequests(CREATE_ROUTE)[0]!.body).toMatchObject({
      kind: "personal_leave",
      firstDate: "2027-01-12",
      lastDate: "2027-01-15",
    });
  });

  test("takes half a day", async () => {
    const server = await openForm(/Sick leave/);
    await pressButton(/Tuesday 12 Jan/);
    await pressControl("radio", "Half day");

    await pressButton("Tell Emma");

    expect(server.getRequests(CREATE_ROUTE)[0]!.body).toMatchObject({ isHalfDay: true });
  });

  test("shows its cost before it is sent", async () => {
    const server = await openForm(/Personal leave/);
    server.setHandler(PREVIEW_ROUTE, { cost: buildLeaveCost() });

    await pressButton(/Tuesday 12 Jan/);

    expect(await screen.findByText("Uses 2 days, leaving 1")).toBeOnTheScreen();
  });

  test("shows an overlap before it is sent", async () => {
    const server = await openForm(/Personal leave/);
    server.setHandler(PREVIEW_ROUTE, () => Promise.reject(buildApiError(409, "dates_overlap")));

    await pressButton(/Tuesday 12 Jan/);

    expect(await screen.findByText(/already taken or requested/)).toBeOnTheScreen();
  });

  test("is not sent without a date", async () => {
    await openForm(/Personal leave/);

    await pressButton("Ask Emma");

    expect(screen.getByText("Choose a day first.")).toBeOnTheScreen();
  });
});

test("an expense needs no typing", async () => {
  const server = await openForm(/Expense/);
  for (const label of ["+฿100", "+฿100", "+฿20"]) await pressButton(label);
  await pressControl("checkbox", "Food");

  await pressButton("Ask Emma");

  expect(server.getRequests(CREATE_ROUTE)[0]!.body).toMatchObject({
    amountThb: 220,
    expenseCategory: "food",
    firstDate: "2027-01-11",
  });
});

test("a zero amount gets a field error", async () => {
  await openForm(/Advance/);
  await typeText("Amount", "0");

  await pressButton("Ask Emma");

  expect(screen.getByText(/Enter whole baht/)).toBeOnTheScreen();
});

test("a retry after a failure has the same id", async () => {
  const server = await openForm(/Extra hours/);
  server.setHandler(CREATE_ROUTE, () => Promise.reject(buildApiError(503, "service_unavailable")));
  await pressButton("Ask Emma");

  await pressButton("Ask Emma");

  const [first, second] = server.getRequests(CREATE_ROUTE);
  expect(second!.body).toEqual(first!.body);
});

test("a corrected retry withdraws the first request", async () => {
  const server = await openForm(/Extra hours/);
  server.setHandler(CREATE_ROUTE, () => Promise.reject(buildApiError(409, "already_created")));
  await pressButton("Ask Emma");
  const route =
    `POST /hires/hire-1/entries/${server.getRequests(CREATE_ROUTE)[0]!.body.id}/actions` as const;

  await pressButton("Change it to this");

  expect(server.getRequests(route)[0]!.body).toEqual({ action: "withdraw", version: 1 });
});

describe("I am sick today", () => {
  test("is two taps from Tasks", async () => {
    const adapters = createAdapters();
    await renderApp(adapters, buildHelper());
    await pressControl("tab", "Tasks");

    await pressButton("I am sick today");
    await pressButton("Tell Emma");

    expect(adapters.server.getRequests(CREATE_ROUTE)[0]!.body).toMatchObject({
      kind: "sick_leave",
      firstDate: "2027-01-11",
    });
  });

  test("is not offered to the family", async () => {
    await renderApp(createAdapters(), buildFamily());
    await pressControl("tab", "Tasks");

    await screen.findByRole("button", { name: "Calendar" });

    expect(screen.queryByRole("button", { name: "I am sick today" })).toBeNull();
  });
});
