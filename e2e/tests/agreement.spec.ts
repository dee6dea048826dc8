import type { Page } from "@playwright/test";

import type { Me, UiLanguage } from "../../mobile/src/api/types";
import { type Account, callApi, createFamily, createHelper } from "../support/api";
import { expect, type OpenApp, test } from "../support/fixtures";
import { createHiredPair, sendOffer } from "../support/hires";
import { openHire, openMoreItem, pressButton } from "../support/navigation";
import { createChat } from "../support/pairs";
import { reportUser } from "../support/reports";
import { createTranslator } from "../support/translation";

interface Party {
  displayName: string;
  language: UiLanguage;
}

const ANNA: Party = { displayName: "Anna", language: "en" };
const THIDA: Party = { displayName: "သီတာ", language: "my" };
const YUKI: Party = { displayName: "佐藤ゆき", language: "ja" };
const CHAMPA: Party = { displayName: "ຈຳປາ", language: "lo" };

async function createHireWithNotes(familyParty: Party, helperParty: Party, notes: string) {
  const family = await createFamily({ ...familyParty, isSubscriber: true });
  const helper = await createHelper({ ...helperParty, isPaused: true });
  await callApi(family, "PATCH", "/me", { uiLang: familyParty.language });
  await callApi(helper, "PATCH", "/me", { uiLang: helperParty.language });
  const offer = await sendOffer(await createChat(family, helper), { notes });
  const hire = await callApi<{ id: string }>(helper, "POST", `/offers/${offer.id}/accept`);
  // A background job translates the notes.
  const translatedParty = { notesTranslation: expect.any(String) };
  await expect
    .poll(() => callApi(family, "GET", `/hires/${hire.id}/agreement`))
    .toMatchObject({ family: translatedParty, helper: translatedParty });
  return { family, helper };
}

/** Shares the agreement in the app, and returns a page with the document that went to print. */
async function printAgreement(openApp: OpenApp, account: Account, other: Party): Promise<Page> {
  const { uiLang: language } = await callApi<Me>(account, "GET", "/me");
  const t = createTranslator(language);
  const page = await openApp(account, { language });
  await openHire({ page, t }, other.displayName);
  await pressButton({ page }, t("agreement.share"));

  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html ?? "");
  await documentPage.evaluate(() => document.fonts.ready);
  return documentPage;
}

for (const [familyParty, helperParty, notes] of [
  [ANNA, THIDA, "Lunch is included.\nBTS อโศก, exit 3."],
  [YUKI, CHAMPA, "昼食付き。交通費は月500バーツまで支給します。"],
] as const) {
  const languages = [familyParty.language, helperParty.language];

  test(`both parties get the same agreement in ${languages.join(" and ")}`, async ({ openApp }) => {
    const { family, helper } = await createHireWithNotes(familyParty, helperParty, notes);

    const familyCopy = await printAgreement(openApp, family, helperParty);
    const helperCopy = await printAgreement(openApp, helper, familyParty);

    const translators = languages.map(createTranslator);
    await expect(familyCopy.getByRole("heading", { level: 1 })).toHaveText(
      translators.map((t) => t("agreement.document.title")),
    );
    await expect(familyCopy.getByText("฿14,000")).toHaveCount(2);
    expect(await helperCopy.innerText("body")).toBe(await familyCopy.innerText("body"));
    const path = test.info().outputPath(`agreement-${languages.join("-")}.pdf`);
    await familyCopy.pdf({ path, preferCSSPageSize: true });
  });
}

test("markup in a name or the notes prints as text", async ({ openApp }) => {
  const helperParty: Party = { displayName: "<i>Noi</i>", language: "th" };
  const notes = '<img src="x"> & <u>lunch</u>';
  const { family } = await createHireWithNotes(ANNA, helperParty, notes);

  const copy = await printAgreement(openApp, family, helperParty);

  await expect(copy.getByText(notes, { exact: true })).toBeVisible();
  await expect(copy.locator("i, u, img")).toHaveCount(0);
});

test("a helper keeps the agreement after her report and the family's deletion", async ({
  openApp,
}) => {
  const { family, helper } = await createHiredPair();
  await reportUser(helper, family);
  await callApi(family, "DELETE", "/me");
  const page = await openApp(helper);

  await openMoreItem({ page }, "Agreements");
  await pressButton({ page }, /Anna.*฿/);
  await pressButton({ page }, "Share or print");

  await expect(page.locator("#print-frame")).toHaveAttribute("srcdoc", />Anna</);
});
