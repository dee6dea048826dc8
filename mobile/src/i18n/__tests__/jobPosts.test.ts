import { createInstance } from "i18next";

import { buildJobPost, buildStructuredPost } from "../../test-utils/jobPosts";
import { catalogues } from "../catalogues";
import { formatJobHeadline } from "../jobPosts";

const i18n = createInstance();
const t = i18n.getFixedT("en");

beforeAll(() => i18n.init({ lng: "en", resources: { en: { translation: catalogues.en } } }));

test.each<[Parameters<typeof buildStructuredPost>[0], string]>([
  [{ childAges: [0] }, "Nanny for a baby"],
  [{ childAges: [1] }, "Nanny for a 1-year-old"],
  [{ childAges: [8] }, "Nanny for a child aged 8"],
  [{ childAges: [3, 6], liveIn: "yes" }, "Live-in nanny for 2 children"],
  [{ childAges: [] }, "Nanny, 5 days a week"],
  [{ roleType: "maid", weekdays: [6] }, "Maid, 1 day a week"],
])("the headline of %j is “%s”", (values, expected) => {
  expect(formatJobHeadline(t, buildStructuredPost(values))).toBe(expected);
});

test("a post from release 1.0.0 keeps its title", () => {
  expect(formatJobHeadline(t, buildJobPost())).toBe("Nanny for twins");
});
