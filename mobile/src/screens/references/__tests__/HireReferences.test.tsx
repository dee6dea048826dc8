import { screen } from "@testing-library/react-native";

import type { HireReferences } from "../../../api/references";
import type { Reference } from "../../../domain/references";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildHire, createHireAdapters, setUpMondayClock } from "../../../test-utils/hires";
import { openHire } from "../../../test-utils/openHire";

const RECEIVED_REFERENCE: Reference = {
  id: "reference-1",
  subjectId: "helper-1",
  rating: 4,
  text: "Kind and punctual",
  reply: "",
  repliedAt: null,
  workedDayCount: 90,
  createdAt: "2027-01-06T03:00:00Z",
  publishedAt: "2027-01-20T03:00:00Z",
};
const WRITTEN_REFERENCE = { ...RECEIVED_REFERENCE, id: "reference-2", subjectId: "family-1" };

setUpMondayClock();

async function openReferences(state: Partial<HireReferences> = {}, hire = buildHire()) {
  const adapters = createHireAdapters([], hire);
  adapters.server.setHandler("GET /hires/hire-1/references", {
    status: "open",
    opensAt: "2027-01-18T00:00:00Z",
    written: null,
    received: null,
    receivedHiddenUntil: null,
    ...state,
  });
  await openHire(adapters);
  return adapters.server;
}

test.each([
  [/You can rate each other from 18 Jan 2027/, { status: "too_early" }],
  [/Write yours by 20 Jan 2027/, { receivedHiddenUntil: "2027-01-20T03:00:00Z" }],
  [
    /Hidden until Emma writes one too, or until 20 Jan 2027/,
    { status: "hidden", written: WRITTEN_REFERENCE },
  ],
  [/You can’t write a reference/, { status: "unavailable" }],
  [
    /time to write this reference has passed/,
    { status: "unavailable", received: RECEIVED_REFERENCE },
  ],
] as const)("the status reads %s", async (expected, state) => {
  await openReferences(state);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("an open reference can still be written after a block", async () => {
  await openReferences({}, buildHire({ visibility: "blocked" }));

  expect(await screen.findByRole("button", { name: "Write a reference" })).toBeOnTheScreen();
});

test("a reference is sent with its rating and text", async () => {
  const server = await openReferences();
  await pressButton("Write a reference");
  await pressControl("radio", "5 out of 5");
  await typeText("What should others know?", "A fair family that pays on time.");

  await pressButton("Send reference");

  expect(server.getRequests("POST /hires/hire-1/references")).toMatchObject([
    { body: { rating: 5, text: "A fair family that pays on time." } },
  ]);
});

async function sendMaskedReference() {
  const server = await openReferences();
  server.setHandler("POST /hires/hire-1/references", () => {
    throw buildApiError(409, "text_masked", { publishedText: "Call •••" });
  });
  await pressButton("Write a reference");
  await pressControl("radio", "5 out of 5");
  await typeText("What should others know?", "Call 0800000000");
  await pressButton("Send reference");
  return server;
}

test("the writer sees the masked text before it is published", async () => {
  await sendMaskedReference();

  expect(await screen.findByText("Call •••")).toBeOnTheScreen();
});

test("confirming the preview sends the original and the masked text", async () => {
  const server = await sendMaskedReference();

  await pressButton("Send it like this");

  expect(server.getRequests("POST /hires/hire-1/references")).toMatchObject([
    { body: { text: "Call 0800000000", expectedText: "Call 0800000000" } },
    { body: { text: "Call 0800000000", expectedText: "Call •••" } },
  ]);
});

test("leaving the preview keeps the typed text", async () => {
  await sendMaskedReference();

  await pressButton("Edit");

  expect(screen.getByDisplayValue("Call 0800000000")).toBeOnTheScreen();
});

test("the form says that the other party learns the author", async () => {
  await openReferences();

  await pressButton("Write a reference");

  expect(screen.getByText(/Emma sees that it is from you/)).toBeOnTheScreen();
});

test("a reference needs a rating", async () => {
  await openReferences();
  await pressButton("Write a reference");

  await pressButton("Send reference");

  expect(screen.getByText("Choose 1 to 5 stars.")).toBeOnTheScreen();
});

test("the subject replies to a reference", async () => {
  const server = await openReferences({ status: "published", received: RECEIVED_REFERENCE });
  await pressButton("Write a reply");
  await typeText("Your reply", "Thank you");

  await pressButton("Send reply");

  expect(server.getRequests("PUT /references/reference-1/reply")).toMatchObject([
    { body: { text: "Thank you" } },
  ]);
});

test("a reference with a reply accepts no second one", async () => {
  const received = { ...RECEIVED_REFERENCE, reply: "Thank you", repliedAt: "2027-01-07T03:00:00Z" };

  await openReferences({ status: "published", received });

  expect(await screen.findByText("Thank you")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Write a reply" })).toBeNull();
});

test("a report names the reported part and the reason", async () => {
  const server = await openReferences({ status: "published", received: RECEIVED_REFERENCE });
  await pressButton("Report this reference");
  await pressControl("radio", /Harassment/);

  await pressButton("Submit report");

  expect(server.getRequests("POST /references/reference-1/reports")).toMatchObject([
    { body: { part: "text", reason: "harassment" } },
  ]);
});

test("a reference that a report withholds says how to read it", async () => {
  await openReferences({ received: { ...RECEIVED_REFERENCE, text: "", withheldPart: "text" } });

  expect(await screen.findByText(/Hidden by your report. Others can read it/)).toBeOnTheScreen();
});
