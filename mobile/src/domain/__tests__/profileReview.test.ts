import { APPROVAL_CHECKS, createApprovalSchema, rejectionSchema } from "../profileReview";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-06-01T00:00:00Z") }));
afterEach(() => jest.useRealTimers());

test.each([
  [{}, undefined],
  [{ workPermitExpiresOn: "2027-06-02" }, undefined],
  [{ backgroundCheckedOn: "2025-01-05", workPermitExpiresOn: "2027-05-01" }, undefined],
  [{ checks: ["isAdult"] }, "validation.checks"],
  [{ backgroundCheckedOn: "2027-06-02" }, "validation.backgroundDate"],
  [{ backgroundCheckedOn: "2026-05-31" }, "validation.backgroundDate"],
  [{ workPermitExpiresOn: "2027-06-01" }, "validation.permitDate"],
])("an approval with %j gives %s", (changes, expectedKey) => {
  const recorded = { backgroundCheckedOn: "2025-01-05", workPermitExpiresOn: "2027-05-01" };
  const result = createApprovalSchema(recorded).safeParse({
    checks: APPROVAL_CHECKS,
    backgroundCheckedOn: "2027-06-01",
    workPermitExpiresOn: null,
    ...changes,
  });

  expect(result.error?.issues[0]!.message).toBe(expectedKey);
});

test("a rejection needs a note", () => {
  expect(rejectionSchema.safeParse({ reason: "other", note: " " }).success).toBe(false);
});
