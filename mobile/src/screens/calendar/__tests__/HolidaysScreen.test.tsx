import { screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { createCalendarAdapters, openCalendar } from "../../../test-utils/calendars";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { setUpMondayClock } from "../../../test-utils/hires";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const SAVE_ROUTE = "PUT /hires/hire-1/holidays";
const HOLIDAYS: Schemas["HolidayList"] = {
  year: 2027,
  minCount: 2,
  items: [
    { date: "2027-04-06", key: "chakri", isChosen: true, isLocked: false },
    { date: "2027-05-01", key: "labour", isChosen: true, isLocked: true },
    { date: "2027-05-04", key: "coronation", isChosen: false, isLocked: false },
  ],
};

setUpMondayClock();

async function openHolidays(me = buildFamily()) {
  const adapters = createCalendarAdapters();
  adapters.server.setHandler("GET /hires/hire-1/holidays", HOLIDAYS);
  adapters.server.setHandler(SAVE_ROUTE, HOLIDAYS);
  await openCalendar(adapters, me);
  await pressButton(/Paid holidays/);
  await screen.findByText("Labour Day");
  return adapters.server;
}

test("the family swaps one holiday for another", async () => {
  const server = await openHolidays();
  await pressControl("checkbox", /Chakri Day/);
  await pressControl("checkbox", /Coronation Day/);

  await pressButton("Save");

  expect(server.getRequests(SAVE_ROUTE)[0]!.body).toEqual({
    year: 2027,
    dates: ["2027-05-01", "2027-05-04"],
  });
});

test("the family adds its own date", async () => {
  await openHolidays();
  await pressButton("Add your own date");

  await pressButton("Done");

  expect(screen.getByRole("checkbox", { name: /Tuesday 12 Jan/ })).toBeChecked();
});

test("too few holidays cannot be saved", async () => {
  await openHolidays();

  await pressControl("checkbox", /Chakri Day/);

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("1 May has no checkbox", async () => {
  await openHolidays();

  expect(screen.queryByRole("checkbox", { name: /Labour Day/ })).toBeNull();
});

test("the helper sees only the chosen holidays", async () => {
  await openHolidays(buildHelper());

  expect(screen.queryByText("Coronation Day")).toBeNull();
});
