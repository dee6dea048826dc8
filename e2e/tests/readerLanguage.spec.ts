import type { Locator } from "@playwright/test";

import { getBangkokToday } from "../../mobile/src/domain/dates";
import { callApi } from "../support/api";
import { sendText } from "../support/chats";
import { API_URL } from "../support/environment";
import {
  expect,
  type OpenApp,
  type OpenAppOptions,
  readLocalStorage,
  SHARED_LIST_OPTIONS,
  test,
} from "../support/fixtures";
import { addTask, sendOffer } from "../support/hires";
import { createJobPost } from "../support/jobPosts";
import {
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { createChat } from "../support/pairs";
import {
  createBurmeseHelper,
  createHireWithTypedTask,
  createJapaneseFamily,
  FAMILY_TEXTS,
} from "../support/readerLanguage";
import { createTranslator } from "../support/translation";
import { routeToTranslatorStub, startTranslatorStub } from "../support/translatorStub";

type TextName = keyof typeof FAMILY_TEXTS;
type Texts = Record<TextName, string>;
type ScreenCheck = (scope: Locator, textNames: TextName[]) => Promise<void>;

const JAPANESE_LETTER = /[\u3040-\u30ff\u4e00-\u9fff]/;
const t = createTranslator("my");

/** The suffix keeps these texts apart from other tests', since the stub is chosen by text. */
function buildOriginals(suffix: string): Texts {
  const entries = Object.entries(FAMILY_TEXTS).map(([name, [text]]) => [name, text + suffix]);
  return Object.fromEntries(entries);
}

/** Goes from the Job Board to the task list, and calls `checkScreen` with each screen's texts. */
async function goFromJobBoardToTasks(
  openApp: OpenApp,
  texts: Texts,
  checkScreen: ScreenCheck,
  options: OpenAppOptions = {},
) {
  const { family, displayName } = await createJapaneseFamily(texts.householdNote);
  await createJobPost(family, {
    title: texts.postTitle,
    schedule: texts.postSchedule,
    description: texts.postDescription,
  });
  const helper = await createBurmeseHelper();
  const page = await openApp(helper, { ...SHARED_LIST_OPTIONS, language: "my", ...options });

  const postCard = page.getByTestId("board-job-post").filter({ hasText: displayName });
  await checkScreen(postCard, ["postTitle", "postSchedule"]);
  await postCard.click();
  await checkScreen(page.locator("body"), ["postTitle", "postDescription", "householdNote"]);

  await pressButton({ page }, t("jobs.messageFamily"));
  await sendText({ page, t }, "မင်္ဂလာပါ");
  const pair = await createChat(family, helper);
  const offer = await sendOffer(pair, { notes: texts.offerNotes, startDate: getBangkokToday() });
  await checkScreen(page.locator("body"), ["postTitle", "offerNotes"]);
  await pressExactButton({ page }, t("offers.actions.accept"));
  await checkScreen(page.locator("body"), ["offerNotes"]);

  const hire = await callApi<{ id: string }>(helper, "POST", `/offers/${offer.id}/accept`);
  await addTask(
    { ...pair, hireId: hire.id },
    { title: texts.taskTitle, notes: texts.taskNotes, templateKey: null },
  );
  await page.reload();
  await openTab({ page, t }, "Tasks");
  await checkScreen(page.locator("body"), ["taskTitle", "taskNotes"]);
  await openMoreItem({ page, t }, "Notifications");
  await checkScreen(page.locator("body"), ["taskTitle"]);
}

const findVisibleText = (scope: Locator, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

// The tests share the Job Board, where the others' Japanese posts must not appear.
test.describe.configure({ mode: "default" });

test("a Burmese helper meets no Japanese from the Job Board to her tasks", async ({ openApp }) => {
  const originals = buildOriginals("。");
  await Promise.all(Object.values(originals).map(routeToTranslatorStub));
  const stopStub = await startTranslatorStub(
    (prompt) => Object.values(FAMILY_TEXTS).find(([text]) => prompt.includes(text))![1],
  );
  const checkScreen: ScreenCheck = async (scope, textNames) => {
    for (const name of textNames) {
      await expect(findVisibleText(scope, FAMILY_TEXTS[name][1]).last()).toBeVisible();
    }
    await expect(findVisibleText(scope, JAPANESE_LETTER)).toHaveCount(0);
  };

  await goFromJobBoardToTasks(openApp, originals, checkScreen).finally(stopStub);
});

function expectOriginals(originals: Texts): ScreenCheck {
  return async (scope, textNames) => {
    for (const name of textNames) {
      await expect(findVisibleText(scope, originals[name]).last()).toBeVisible();
    }
  };
}

test("every screen shows the original while the translator is down", async ({ openApp }) => {
  const originals = buildOriginals("！");
  await Promise.all(Object.values(originals).map(routeToTranslatorStub));

  await goFromJobBoardToTasks(openApp, originals, expectOriginals(originals));
});

test("no screen waits for a translation that never arrives", async ({ openApp }) => {
  const originals = buildOriginals("？");

  await goFromJobBoardToTasks(openApp, originals, expectOriginals(originals), {
    preparePage: (page) => page.route(`${API_URL}/translations`, () => undefined),
  });
});

test("a translated task opens after a restart without the server", async ({ openApp }) => {
  const { helper } = await createHireWithTypedTask();
  const page = await openApp(helper, { language: "my" });
  const translatedTitle = `[my] ${FAMILY_TEXTS.taskTitle[0]}`;
  await expect.poll(() => readLocalStorage(page)).toContain(translatedTitle);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await openTab({ page, t }, "Tasks");

  await expect(getVisibleText(page, translatedTitle)).toBeVisible();
});
