import { getWorkedDuration, referenceFormSchema } from "../references";

test.each([
  [14, 2, "weeks"],
  [59, 8, "weeks"],
  [60, 2, "months"],
  [730, 2, "years"],
])("%i days are %i %s", (dayCount, count, unit) => {
  expect(getWorkedDuration(dayCount)).toEqual({ count, unit });
});

test("a reference needs a rating", () => {
  const { error } = referenceFormSchema.safeParse({ rating: 0, text: "Kind" });

  expect(error!.issues.map(({ message }) => message)).toEqual(["validation.rating"]);
});
