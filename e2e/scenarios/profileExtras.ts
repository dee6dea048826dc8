import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createHelper } from "../support/api";
import { openTab, pressButton, pressExactButton } from "../support/navigation";
import { answerSteps } from "../support/profileEditor";
import type { Scenario, ScenarioContext, ScenarioStep } from "../support/scenarios";

const SECTIONS = ["availability", "bio", "languageLevels", "household", "travelDistricts"] as const;

/** Mali has added every fact, and Nok none. */
function buildExtrasScenario(name: string, user: "mali" | "nok", action?: ScenarioStep): Scenario {
  return {
    name: `extras-${name}`,
    user,
    role: "helper",
    async open(context) {
      await openTab(context, "Profile");
      await pressButton(context, context.t(user === "mali" ? "extras.title" : "extras.addNext"));
      await action?.(context);
    },
  };
}

/** Opens Mali's profile as a family, scrolled to the text of `getText`. */
function buildProfileScenario(
  name: string,
  getText: (t: TFunction) => string,
  action?: ScenarioStep,
): Scenario {
  return {
    name: `extras-${name}`,
    user: "claire",
    role: "family",
    async open(context) {
      await openShortlistedMali(context);
      await action?.(context);
      const element = context.page.getByText(getText(context.t)).last();
      await element.evaluate((node) => node.scrollIntoView({ block: "center" }));
    },
  };
}

async function openShortlistedMali(context: ScenarioContext) {
  await openTab(context, "Shortlist");
  const card = context.page.getByTestId("shortlist-card").filter({ hasText: "Mali" });
  await card.getByRole("button").first().click();
}

/** Headless Chromium has no voices, and the read-aloud button needs one. */
function addVoices(page: Page) {
  return page.addInitScript(() => {
    const languages = ["en", "th", "ja", "zh", "fr", "my", "lo"];
    speechSynthesis.getVoices = () =>
      languages.map((lang) => ({
        lang,
        name: lang,
        voiceURI: lang,
        default: false,
        localService: true,
      }));
  });
}

export const profileExtrasScenarios: Scenario[] = [
  buildExtrasScenario("empty", "nok"),
  {
    ...buildExtrasScenario("filled", "mali"),
    rows: {
      getAll({ page, t }) {
        const labels = SECTIONS.map((section) => t(`extras.sections.${section}`));
        return page.getByRole("button", { name: new RegExp(labels.join("|")) });
      },
    },
  },
  ...SECTIONS.map((section) =>
    buildExtrasScenario(section.replace(/[A-Z]/g, "-$&").toLowerCase(), "mali", (context) =>
      pressButton(context, context.t(`extras.sections.${section}`)),
    ),
  ),
  buildExtrasScenario("past-job", "mali", (context) =>
    pressButton(context, context.t("common.years", { count: 5 })),
  ),
  buildExtrasScenario("past-job-invalid", "nok", async (context) => {
    await pressButton(context, context.t("pastJobs.add"));
    await pressExactButton(context, context.t("common.save"));
  }),
  buildProfileScenario("profile-person", (t) => t("helperProfile.skills")),
  buildProfileScenario(
    "profile-checks",
    (t) => t("helperProfile.checkIdentity"),
    (context) => pressButton(context, context.t("helperProfile.checksPassed")),
  ),
  {
    name: "editor-read-aloud",
    user: () => createHelper({ verifyStatus: "draft" }),
    role: "helper",
    options: { preparePage: addVoices },
    open: (context) => answerSteps(context, "roleType"),
  },
  {
    name: "extras-availability-filter",
    user: "emma",
    role: "family",
    async open(context) {
      await openTab(context, "Discover");
      await pressExactButton(context, context.t("common.filters"));
      await context.page.getByRole("radio", { name: context.t("feedFilters.byDate") }).click();
    },
  },
];
