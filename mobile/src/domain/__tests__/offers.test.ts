import { buildOffer } from "../../test-utils/hires";
import { buildOfferFormValues, mergeOffers, type Offer } from "../offers";

const getStatuses = (offers: Offer[]) => mergeOffers(offers).map(({ status }) => status);

test("an older open copy does not reopen a closed offer", () => {
  expect(getStatuses([buildOffer({ status: "declined" }), buildOffer()])).toEqual(["declined"]);
});

test("a closed copy replaces an open one", () => {
  expect(getStatuses([buildOffer(), buildOffer({ status: "accepted" })])).toEqual(["accepted"]);
});

test("an offer that a counter-offer follows is countered", () => {
  const counterOffer = buildOffer({ version: 2, fromId: "helper-1", counteredOffer: buildOffer() });

  expect(getStatuses([counterOffer, buildOffer()])).toEqual(["countered", "sent"]);
});

test("a first offer starts in a week", () => {
  expect(buildOfferFormValues(undefined, "2027-01-11").startDate).toBe("2027-01-18");
});

test.each([
  ["2027-02-01", "2027-02-01"],
  ["2027-01-04", "2027-01-18"],
])("after an offer that starts on %s the form starts on %s", (startDate, expectedDate) => {
  expect(buildOfferFormValues(buildOffer({ startDate }), "2027-01-11")).toMatchObject({
    salaryThb: "฿14,000",
    startDate: expectedDate,
  });
});

test("an offer that its sender corrected is withdrawn", () => {
  const correction = buildOffer({ version: 2, counteredOffer: buildOffer() });

  expect(mergeOffers([buildOffer(), correction])[0]?.status).toBe("withdrawn");
});
