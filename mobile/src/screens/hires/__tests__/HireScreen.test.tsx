import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test-utils/controls";
import {
  buildAgreement,
  buildHire,
  buildOffer,
  buildPage,
  createHireAdapters,
  setUpMondayClock,
} from "../../../test-utils/hires";
import { openHire } from "../../../test-utils/openHire";
import { buildHelper, buildUserSummary } from "../../../test-utils/users";

const ENDED_HIRE = buildHire({ status: "ended", endedAt: "2027-01-11T02:00:00Z" });

setUpMondayClock();

test("a hire ends after a confirmation", async () => {
  const adapters = createHireAdapters();
  adapters.server.setHandler("POST /hires/hire-1/end", () => {
    adapters.server.setHandler("GET /hires", buildPage([ENDED_HIRE]));
    return ENDED_HIRE;
  });
  await openHire(adapters);
  await pressButton("End hire");

  await pressButton("Yes, end the hire");

  expect(await screen.findByText("Ended on 11 Jan 2027")).toBeOnTheScreen();
});

test("a helper can resume her paused listing from an ended hire", async () => {
  const adapters = createHireAdapters([], ENDED_HIRE);
  await openHire(adapters, buildHelper({ isPaused: true }));

  await pressButton("Turn it on");

  expect(adapters.server.getRequests("PUT /me/helper-profile/pause")).toMatchObject([
    { body: { isPaused: false } },
  ]);
});

test("the negotiation lists each version of the offer, oldest first", async () => {
  const adapters = createHireAdapters();
  const counterOffer = buildOffer({ version: 2, fromId: "helper-1", counteredOffer: buildOffer() });
  adapters.server.setHandler("GET /hires/hire-1/offers", buildPage([counterOffer, buildOffer()]));

  await openHire(adapters);

  const titles = await screen.findAllByText(/offer$/);
  expect(titles.map(({ props }) => props.children)).toEqual(["Emma’s offer", "Your counter-offer"]);
});

test("the negotiation marks the acceptance of the first offer and of new terms", async () => {
  const adapters = createHireAdapters();
  const offers = [
    buildOffer({ id: "offer-2", version: 2, status: "accepted", isTermsChange: true }),
    buildOffer({ status: "accepted" }),
  ];
  adapters.server.setHandler("GET /hires/hire-1/offers", buildPage(offers));

  await openHire(adapters);

  expect(await screen.findAllByText("Accepted")).toHaveLength(2);
});

test("the negotiation shows the notes of an earlier version", async () => {
  const adapters = createHireAdapters();
  const firstOffer = buildOffer({ notes: "13th-month bonus" });
  adapters.server.setHandler("GET /hires/hire-1/offers", buildPage([firstOffer]));

  await openHire(adapters);

  expect(await screen.findByText("13th-month bonus")).toBeOnTheScreen();
});

test("ending a hire with a reported user leads to its agreement", async () => {
  const adapters = createHireAdapters([], buildHire({ visibility: "hidden" }));
  adapters.server.setHandler("GET /agreements", buildPage([buildAgreement()]));
  adapters.server.setHandler("POST /hires/hire-1/end", () => {
    adapters.server.setHandler("GET /hires", buildPage([]));
    return { ...ENDED_HIRE, visibility: "hidden" };
  });
  await openHire(adapters);
  await pressButton("End hire");
  await pressButton("Yes, end the hire");

  await pressButton("Agreements");

  expect(await screen.findByText(/^฿14,000 · /)).toBeOnTheScreen();
});

test("a past hire opens from the current one", async () => {
  const adapters = createHireAdapters();
  const otherUser = buildUserSummary({ id: "family-2", role: "family", displayName: "Yuki" });
  const pastHire = {
    ...ENDED_HIRE,
    id: "hire-2",
    otherUser,
    terms: buildOffer({ salaryThb: 13_000 }),
  };
  adapters.server.setHandler("GET /hires", buildPage([buildHire(), pastHire]));
  await openHire(adapters);

  await pressButton(/Yuki/);

  expect(await screen.findByText("฿13,000")).toBeOnTheScreen();
});

test("a hire with a reported user has no link to the chat", async () => {
  await openHire(createHireAdapters([], buildHire({ visibility: "hidden" })));

  expect(screen.queryByRole("button", { name: "Message" })).toBeNull();
});

test("the agreement is shared as a PDF named for the hire's date", async () => {
  const adapters = createHireAdapters();
  adapters.server.setHandler("GET /hires/hire-1/agreement", buildAgreement());
  await openHire(adapters);

  await pressButton("Share or print");

  expect(adapters.sharePdf).toHaveBeenCalledWith(
    "waijai-agreement-2027-01-01.pdf",
    expect.stringContaining("฿14,000"),
  );
});
