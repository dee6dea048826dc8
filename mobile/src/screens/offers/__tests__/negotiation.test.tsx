import { screen } from "@testing-library/react-native";

import type { Message } from "../../../api/types";
import type { Offer } from "../../../domain/offers";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton, typeText } from "../../../test-utils/controls";
import { buildApiError } from "../../../test-utils/fakes/server";
import {
  buildHire,
  buildOffer,
  buildPage,
  createHireAdapters,
  setUpMondayClock,
} from "../../../test-utils/hires";
import { buildAssessment } from "../../../test-utils/labourLaw";
import { openChat } from "../../../test-utils/openChat";

const RECEIVED_OFFER = buildOffer({ fromId: "helper-1" });

setUpMondayClock();

async function openChatWithOffer(
  offer: Offer,
  kind: Message["kind"] = "offer",
  hire = buildHire(),
) {
  const adapters = createHireAdapters(undefined, hire);
  serveChat(adapters, [buildMessage(1, { kind, offer })]);
  adapters.server.setHandler("GET /chats/chat-1/offers", buildPage([offer]));
  await openChat(adapters);
  return adapters.server;
}

describe("a received offer", () => {
  test("leads to the hire's tasks once its terms are accepted", async () => {
    const server = await openChatWithOffer(RECEIVED_OFFER);
    server.setHandler("POST /offers/offer-1/accept", buildHire());
    await pressButton("Accept");

    await pressButton("Accept these terms");

    expect(await screen.findByText("Cook dinner")).toBeOnTheScreen();
  });

  test("is declined after a confirmation", async () => {
    const server = await openChatWithOffer(RECEIVED_OFFER);
    await pressButton("Decline");

    await pressButton("Decline offer");

    expect(server.getRequests("POST /offers/offer-1/decline")).toHaveLength(1);
  });

  test("is countered with the changed salary", async () => {
    const server = await openChatWithOffer(RECEIVED_OFFER);
    await pressButton("Counter");
    await pressButton("Increase: Salary per month");

    await pressButton("Send counter-offer");

    expect(server.getRequests("POST /offers/offer-1/counter")).toMatchObject([
      { body: { salaryThb: 14_500, daysPerWeek: 5 } },
    ]);
  });

  test("closes its terms and shows its current status when the acceptance is stale", async () => {
    const server = await openChatWithOffer(RECEIVED_OFFER);
    await pressButton("Accept");
    server.setHandler("POST /offers/offer-1/accept", () =>
      Promise.reject(buildApiError(409, "offer_not_open")),
    );
    server.setHandler(
      "GET /chats/chat-1/offers",
      buildPage([{ ...RECEIVED_OFFER, status: "withdrawn" }]),
    );

    await pressButton("Accept these terms");

    expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
    expect(screen.queryByText("Check the terms")).toBeNull();
  });

  test("shows the previous value of each term that it changed", async () => {
    const counteredOffer = buildOffer();

    await openChatWithOffer({
      ...RECEIVED_OFFER,
      salaryThb: 15_000,
      daysPerWeek: 6,
      weekdays: [1, 2, 3, 4, 5, 6],
      counteredOffer,
    });

    const previousValues = await screen.findAllByLabelText(/^Was /);
    expect(previousValues.map(({ props }) => props["aria-label"])).toEqual([
      "Was ฿14,000",
      "Was Mon–Fri",
    ]);
  });
});

test("proposed new terms are compared with the hire's", async () => {
  await openChatWithOffer(buildOffer({ version: 2, isTermsChange: true, salaryThb: 16_500 }));

  expect(await screen.findByLabelText("Was ฿14,000")).toBeOnTheScreen();
});

describe("the offer form", () => {
  async function openForm() {
    const server = await openChatWithOffer(RECEIVED_OFFER);
    await pressButton("Counter");
    return server;
  }

  test("warns about a salary below the minimum wage", async () => {
    const server = await openForm();
    const assessment = buildAssessment([{ code: "belowMinimumWage", limit: 400 }]);
    server.setHandler("POST /terms-preview", { endTime: "17:00", assessment });

    await typeText("Salary per month", "9000");

    expect(
      await screen.findByText(/Below Bangkok’s minimum wage.*฿12,000 a month/),
    ).toBeOnTheScreen();
  });

  test("does not send an invalid salary", async () => {
    const server = await openForm();
    await typeText("Salary per month", "15,5");

    await pressButton("Send counter-offer");

    expect(screen.getByText("Enter whole baht, such as 15,000.")).toBeOnTheScreen();
    expect(server.getRequests("POST /offers/offer-1/counter")).toEqual([]);
  });

  test("asks before it discards a change", async () => {
    await openForm();
    await typeText("Notes", "Sundays off");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

test("Send offer shows the user's open offer instead of a form", async () => {
  await openChatWithOffer(buildOffer());
  await screen.findByText("Waiting for Mali");

  await pressButton("Send offer");

  expect(screen.getByText("Housing")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Salary per month")).toBeNull();
});

test.each([
  ["offer_answer", "declined", "Offer declined"],
  ["offer_answer", "withdrawn", "Offer withdrawn"],
  ["offer_answer", "accepted", "You have an agreement"],
  ["hire_ended", "accepted", "The hire has ended"],
] as const)(
  "a row of kind %s with an offer that is %s reads %s",
  async (kind, status, expected) => {
    await openChatWithOffer(buildOffer({ status }), kind);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test("an accepted offer links to the hire's terms", async () => {
  await openChatWithOffer(buildOffer({ status: "accepted" }), "offer_answer");

  await pressButton("Agreed terms");

  expect(await screen.findByRole("button", { name: "End hire" })).toBeOnTheScreen();
});

test("an accepted offer whose hire has ended claims no agreement", async () => {
  const hire = buildHire({ status: "ended", endedAt: "2027-01-10T04:00:00Z" });

  await openChatWithOffer(hire.offer, "offer_answer", hire);

  expect(await screen.findByText("Ended")).toBeOnTheScreen();
  expect(screen.queryByText("You have an agreement")).toBeNull();
});

describe("a counter-offer's notes", () => {
  function buildCounterOffer(previousNotes: string, notes: string) {
    const counteredOffer = buildOffer({ notes: previousNotes });
    return buildOffer({ version: 2, fromId: "helper-1", notes, counteredOffer });
  }

  test.each([
    ["Lunch. 13th-month bonus", "Lunch.", "The notes changed. Before:"],
    ["13th-month bonus", "", "These notes were removed:"],
    ["", "Lunch.", "The notes are new."],
  ])("are marked when %j becomes %j", async (previousNotes, notes, expected) => {
    await openChatWithOffer(buildCounterOffer(previousNotes, notes));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("come with the earlier notes in full", async () => {
    await openChatWithOffer(buildCounterOffer("Lunch. 13th-month bonus", "Lunch."));

    expect(await screen.findByText("Lunch. 13th-month bonus")).toBeOnTheScreen();
  });

  test("are not marked when they are unchanged", async () => {
    await openChatWithOffer(buildCounterOffer("Lunch.", "Lunch."));

    expect(await screen.findAllByText("Lunch.")).toHaveLength(1);
  });
});

test("a closed offer opens with its notes", async () => {
  await openChatWithOffer(buildOffer({ status: "countered", notes: "13th-month bonus" }));

  await pressButton(/Your offer · ฿14,000/);

  expect(screen.getByText("13th-month bonus")).toBeOnTheScreen();
});

test.each([
  ["2027-01-10", 2],
  ["2027-01-11", 0],
])("an offer from %s has %i past-start notices on acceptance", async (startDate, expectedCount) => {
  await openChatWithOffer({ ...RECEIVED_OFFER, startDate });

  await pressButton("Accept");

  const notices = screen.queryAllByText(/has passed/, { includeHiddenElements: true });
  expect(notices).toHaveLength(expectedCount);
});
