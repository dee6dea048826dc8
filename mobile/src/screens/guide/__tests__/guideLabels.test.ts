import { createInstance } from "i18next";

import { catalogues } from "../../../i18n/catalogues";
import { buildEntry } from "../../../test-utils/guides";
import { formatChildAge } from "../guideLabels";

const i18n = createInstance();
void i18n.init({ lng: "en", resources: { en: { translation: catalogues.en } } });

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-04-05T05:00:00Z") }));
afterEach(() => jest.useRealTimers());

test.each([
  [{ birthMonth: "2027-04-01" }, "Newborn"],
  [{ birthMonth: "2026-02-01" }, "14 months old"],
  [{ birthMonth: "2025-04-01" }, "2 years old"],
  [{ ageYears: 1 }, "1 year old"],
  [{ ageYears: 0 }, "Under 1 year old"],
])("a child with %j reads as %p", (child, expectedAge) => {
  expect(formatChildAge(i18n.t, buildEntry(child))).toBe(expectedAge);
});
