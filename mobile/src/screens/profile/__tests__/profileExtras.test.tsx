import { screen } from "@testing-library/react-native";

import type { ProfileExtras } from "../../../domain/profileExtras";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import {
  buildExtras,
  buildOwnProfile,
  buildPastJob,
  buildSubmission,
} from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

const EXTRAS_ROUTE = "PATCH /me/helper-profile/extras";
const BIO_LABEL = "Write in your own language";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler(EXTRAS_ROUTE, buildOwnProfile());
});

async function openPendingProfile(overrides: Parameters<typeof buildOwnProfile>[0]) {
  adapters.server.setHandler("GET /me/helper-profile", buildOwnProfile(overrides));
  await renderApp(adapters, buildHelper({ verifyStatus: "pending" }));
}

async function openExtras(extras: Partial<ProfileExtras> = {}) {
  await openPendingProfile({ extras: buildExtras(extras) });
  await pressButton(/Add next/);
}

async function saveSection() {
  await pressButton("Save");
  return adapters.server.getRequests(EXTRAS_ROUTE).at(-1)?.body;
}

test("the Profile tab suggests the first missing fact", async () => {
  await openPendingProfile({ extras: buildExtras({ weekdays: [1] }) });

  expect(await screen.findByText("A few words about you")).toBeOnTheScreen();
});

test.each([
  [5, "Lately, approval takes about 5 hours."],
  [50, "Lately, approval takes about 2 days."],
])("typicalWaitHours=%i reads “%s”", async (typicalWaitHours, expectedText) => {
  await openPendingProfile({ typicalWaitHours });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a helper sees that only her background check remains", async () => {
  const submission = buildSubmission({ backgroundCheckStartedAt: "2020-01-08T03:00:00Z" });

  await openPendingProfile({ submission });

  expect(await screen.findByText("Your video and ID are accepted")).toBeOnTheScreen();
  expect(screen.getByText(/^Started 8 Jan 2020/)).toBeOnTheScreen();
});

test("the availability sheet sends only its own fields", async () => {
  await openExtras({ availableFrom: "2020-01-01", bio: "Hello" });
  await pressButton(/When you can work/);
  await pressControl("radio", "Not sure");
  await pressControl("checkbox", "Sat");

  expect(await saveSection()).toEqual({ availableFrom: null, weekdays: [6] });
});

test("a language has one level", async () => {
  await openExtras({ languageLevels: { th: "basic" } });
  await pressButton(/Language levels/);
  await pressControl("checkbox", "native");

  expect(await saveSection()).toEqual({ languageLevels: { th: "native" } });
});

test("child ages and pets are saved together", async () => {
  await openExtras();
  await pressButton(/Children and pets/);
  await pressControl("checkbox", "Babies");
  await pressControl("checkbox", "Fine with cats");

  expect(await saveSection()).toEqual({ childAges: ["baby"], pets: ["cat"] });
});

test("a bio with contact details is shown masked before it is published", async () => {
  const error = buildApiError(409, "text_masked", { publishedText: "Call •••" });
  adapters.server.setHandler(EXTRAS_ROUTE, () => Promise.reject(error));
  await openExtras();
  await pressButton(/A few words about you/);
  await typeText(BIO_LABEL, "Call 081 234 5678");

  await pressButton("Save");

  expect(await screen.findByText("Call •••")).toBeOnTheScreen();
});

test("a failed save keeps the typed bio", async () => {
  adapters.server.setHandler(EXTRAS_ROUTE, () => Promise.reject(buildApiError(500, "unknown")));
  await openExtras();
  await pressButton(/A few words about you/);
  await typeText(BIO_LABEL, "I love cooking");

  await pressButton("Save");

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText(BIO_LABEL)).toHaveDisplayValue("I love cooking");
});

test("five past jobs leave no button to add one", async () => {
  await openExtras({ pastJobs: ["1", "2", "3", "4", "5"].map((id) => buildPastJob({ id })) });

  await screen.findByText("Past jobs");
  expect(screen.queryByText("Add a past job")).toBeNull();
});

test("an edit replaces the job under its id", async () => {
  await openExtras({ pastJobs: [buildPastJob()] });
  await pressButton(/Nanny · 5 years/);
  await typeText("To year", "2024");

  await pressButton("Save");

  expect(adapters.server.getRequests("PUT /me/past-jobs/job-1")).toMatchObject([
    { body: { startYear: 2020, endYear: 2024 } },
  ]);
});
