import { screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { getBangkokToday } from "../../../domain/dates";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildHelperCard, buildHelperDetail } from "../../../test-utils/helperCards";
import { buildExtras, buildPastJob } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const CARD: Schemas["HelperCard"] = {
  ...buildHelperCard("Mali"),
  languages: ["th", "en", "lo", "my"],
  availableFrom: "2099-05-01",
};
const CHECKS = {
  reviewedAt: "2025-03-01T03:00:00Z",
  isNameMatched: false,
  backgroundCheckedOn: "2025-02-20",
  workPermitExpiresOn: "2025-06-01",
};

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /feed", {
    items: [{ helper: CARD, isRecommended: false }],
    nextCursor: null,
  });
});

async function openProfile(overrides: Partial<Schemas["HelperDetail"]>, family = buildFamily()) {
  const helper = buildHelperDetail({ ...CARD, ...overrides });
  adapters.server.setHandler("PUT /profile-views/mali", { helper, isLiked: false });
  await renderApp(adapters, family);
  await pressButton("Open profile");
  await screen.findByText("Work history");
}

function listMissingTexts(texts: string[]) {
  return texts.filter((text) => screen.queryByText(text) === null);
}

test("a feed card shows live-in, languages and availability", async () => {
  await renderApp(adapters, buildFamily());

  await screen.findByText("Mali");
  expect(listMissingTexts(["Live-out", "Thai, English, Lao +1", "From 1 May 2099"])).toEqual([]);
});

test("a Top 10 row shows live-in, languages and availability", async () => {
  const match = { score: 10, isSameDistrict: false, isWithinBudget: false, sharedLanguages: [] };
  adapters.server.setHandler("GET /recommendations", {
    items: [{ helper: { ...CARD, availableFrom: "2020-01-01" }, match }],
    referencePost: null,
  });
  await renderApp(adapters, buildFamily());

  await pressControl("radio", "Top 10");

  expect(await screen.findByTestId("recommendation")).toHaveTextContent(
    /Live-out.*Thai, English, Lao \+1 · Can start now/,
  );
});

test("the availability filter starts from today", async () => {
  await renderApp(adapters, buildFamily());
  await pressButton("Filters");
  await pressControl("radio", "By a date");

  await pressButton("Show helpers");

  expect(adapters.server.getRequests("GET /feed").at(-1)?.params).toMatchObject({
    availableBy: getBangkokToday(),
  });
});

test("the profile shows the optional facts", async () => {
  await openProfile({
    extras: buildExtras({
      availableFrom: "2099-05-01",
      languageLevels: { th: "native" },
      childAges: ["baby"],
      pets: ["dog"],
      travelDistricts: ["1028"],
    }),
  });

  expect(
    listMissingTexts([
      "1 May 2099",
      "Thai · native",
      "Babies",
      "Fine with dogs",
      "Also travels to Sathon",
    ]),
  ).toEqual([]);
});

test("a hire on Waijai is told apart from a stated job", async () => {
  await openProfile({
    completedHires: [{ workedDayCount: 420, endYear: 2026, rating: 5 }],
    extras: buildExtras({ pastJobs: [buildPastJob()] }),
  });

  expect(
    listMissingTexts([
      "Hired on Waijai · 14 months",
      "2026 · ★ 5 from the family",
      "Nanny · 5 years",
      "2020 to 2025 · In their own words",
    ]),
  ).toEqual([]);
});

test("the bio is translated without a tap", async () => {
  adapters.server.setHandler("POST /translations", { text: "I love children", language: "en" });

  await openProfile({ extras: buildExtras({ bio: "ฉันรักเด็ก" }) });

  expect(await screen.findByText("I love children")).toBeOnTheScreen();
});

test("Show original adds the original of the translated bio", async () => {
  await openProfile({
    extras: buildExtras({ bio: "ฉันรักเด็ก", bioTranslations: { en: "I love children" } }),
  });

  await pressButton(/Show original/);

  expect(screen.getByText("ฉันรักเด็ก")).toBeOnTheScreen();
  expect(screen.getByText("I love children")).toBeOnTheScreen();
});

test("a bio in the reader's language is not labelled as a translation", async () => {
  await openProfile({ extras: buildExtras({ bio: "Hello", bioTranslations: { en: "Hello" } }) });

  expect(screen.queryByText("Show original")).toBeNull();
});

test("a paywalled family's reopened profile requests no translation", async () => {
  const family = buildFamily({ entitlement: "paywalled", freeViewsLeft: 0 });

  await openProfile({ extras: buildExtras({ bio: "ฉันรักเด็ก" }) }, family);

  expect(adapters.server.getRequests("POST /translations")).toEqual([]);
});

test("the original bio shows while the translator is down", async () => {
  await openProfile({ extras: buildExtras({ bio: "ฉันรักเด็ก" }) });

  expect(screen.getByText("ฉันรักเด็ก")).toBeOnTheScreen();
});

test("the checks are folded into one row", async () => {
  await openProfile({ checks: CHECKS });

  expect(screen.getByText("4 checks, 1 Mar 2025")).toBeOnTheScreen();
  expect(screen.queryByText("ID matches the video")).toBeNull();
});

test("an expired permit shows while the checks are folded", async () => {
  await openProfile({ checks: CHECKS });

  expect(screen.getByText("Work permit expired on")).toBeOnTheScreen();
});
