import { reportFormSchema } from "../reports";

test.each([
  [{ details: "" }, "validation.reportReason"],
  [{ reason: "other", details: " \u200b" }, "validation.reportDetails"],
  [{ reason: "fraud", details: "x".repeat(1001) }, "validation.tooLong"],
])("invalid report form %# names its error", (values, expectedMessage) => {
  expect(reportFormSchema.safeParse(values).error?.issues[0]?.message).toBe(expectedMessage);
});

test("a listed reason needs no details", () => {
  expect(reportFormSchema.safeParse({ reason: "fraud", details: "" }).success).toBe(true);
});
