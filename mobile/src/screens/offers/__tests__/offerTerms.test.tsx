import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Offer } from "../../../domain/offers";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildOffer, buildPage, setUpMondayClock } from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

setUpMondayClock();

async function openChat(offers: Offer[]) {
  const adapters = createFakeAdapters();
  const messages = offers.map((offer) =>
    buildMessage(offer.version, { kind: "offer", senderId: offer.fromId, offer }),
  );
  serveChat(adapters, messages);
  adapters.server.setHandler("GET /chats/chat-1/offers", buildPage(offers));
  await renderApp(adapters, buildFamily());
  await pressControl("tab", /Chats/);
  await pressButton(/Mali/);
  return adapters;
}

test("an offer carries every term of the sheet", async () => {
  const { server, DateTimePicker } = await openChat([]);
  await pressButton("Send offer");

  await typeText("Salary per month", "16,500");
  await pressControl("checkbox", "Sat");
  await typeText("Pay per extra hour", "๑๒๐");
  await pressButton("Decrease: Hours per day");
  await pressControl("switch", "Live-in");
  const [datePicker, timePicker] = screen.UNSAFE_getAllByType(DateTimePicker);
  fireEvent(timePicker!, "change", "07:30");
  fireEvent(datePicker!, "change", "2027-03-01");
  await typeText("Notes", "Lunch is provided");
  // The chat's header has a button with the same name.
  const submitButton = screen.getAllByRole("button", { name: "Send offer" }).at(-1);
  await act(async () => fireEvent.press(submitButton!));

  expect(server.getRequests("POST /chats/chat-1/offers")[0]?.body).toEqual({
    id: expect.any(String),
    salaryThb: 16_500,
    daysPerWeek: 6,
    weekdays: [1, 2, 3, 4, 5, 6],
    startTime: "07:30",
    extraHourRateThb: 120,
    hoursPerDay: 7,
    liveIn: true,
    startDate: "2027-03-01",
    notes: "Lunch is provided",
  });
});

test("a first offer starts from the job post and the helper's profile", async () => {
  const { server } = await openChat([]);
  server.setHandler("GET /chats/chat-1/offer-defaults", {
    salaryThb: 17_000,
    liveIn: true,
    startDate: "2027-03-01",
    weekdays: [6, 7],
    startTime: "09:30",
    hoursPerDay: 4,
  });

  await pressButton("Send offer");

  expect(await screen.findByDisplayValue("฿17,000")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Live-in" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Sun" })).toBeChecked();
  expect(screen.getByText("9:30")).toBeOnTheScreen();
});

test("the sender is offered no answer to its own offer", async () => {
  await openChat([buildOffer()]);

  await screen.findByText("Waiting for Mali");

  expect(screen.queryAllByRole("button", { name: /^(Accept|Counter|Decline)$/ })).toEqual([]);
});

test("the sender withdraws its offer after a confirmation", async () => {
  const { server } = await openChat([buildOffer()]);

  await pressButton("Withdraw");
  await pressButton("Withdraw offer");

  expect(server.getRequests("POST /offers/offer-1/withdraw")).toHaveLength(1);
});

test("the notes of an offer are translated again after a failure", async () => {
  const { server } = await openChat([buildOffer({ fromId: "helper-1", notes: "หยุดวันอาทิตย์" })]);
  server.setHandler("POST /translations", { text: "Sundays off", language: "en" });

  await pressButton("Translation unavailable, tap to retry");

  expect(await screen.findByText("Sundays off")).toBeOnTheScreen();
  expect(server.getRequests("POST /translations").at(-1)).toMatchObject({
    body: { source: "offer_notes", id: "offer-1" },
  });
});

describe("before an offer is accepted", () => {
  beforeEach(async () => {
    await openChat([buildOffer({ fromId: "helper-1" })]);
    await pressButton("Accept");
  });

  test("the family reads that it pays the helper directly", () => {
    expect(screen.getByText(/^The family pays the helper directly/)).toBeOnTheScreen();
  });

  test("the family reads the helper's statutory rights", () => {
    expect(screen.getByText("A 1-hour break each day")).toBeOnTheScreen();
    expect(screen.getByText("13 public holidays a year")).toBeOnTheScreen();
    expect(screen.getByText("6 days of leave after one year")).toBeOnTheScreen();
    expect(screen.getByText("Up to 30 paid sick days a year")).toBeOnTheScreen();
  });
});
