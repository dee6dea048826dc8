import { API_URL } from "../support/environment";
import { openTab, pressButton } from "../support/navigation";
import { createHireWithTypedTask, FAMILY_TEXTS } from "../support/readerLanguage";
import { type Scenario, type ScenarioContext, signInAs } from "../support/scenarios";

const AS_HELPER = signInAs("helper", createHireWithTypedTask);
const { taskTitle, taskNotes } = FAMILY_TEXTS;

const TRANSLATED_OPTIONS: Scenario["options"] = {
  preparePage: (page) =>
    page.route(`${API_URL}/translations`, (route) => {
      const [, text] =
        route.request().postDataJSON().source === "task_title" ? taskTitle : taskNotes;
      return route.fulfill({ json: { text, language: "my" } });
    }),
};

async function openTask(context: ScenarioContext, title: string) {
  await openTab(context, "Tasks");
  await pressButton(context, title);
}

export const readerLanguageScenarios: Scenario[] = [
  {
    name: "translated-tasks",
    ...AS_HELPER,
    options: TRANSLATED_OPTIONS,
    open: (context) => openTab(context, "Tasks"),
  },
  {
    name: "translated-task-original",
    ...AS_HELPER,
    options: TRANSLATED_OPTIONS,
    async open(context) {
      await openTask(context, taskTitle[1]);
      await pressButton(context, context.t("translation.showOriginal"));
    },
  },
  {
    name: "translated-task-failed",
    ...AS_HELPER,
    options: {
      preparePage: (page) => page.route(`${API_URL}/translations`, (route) => route.abort()),
    },
    open: (context) => openTask(context, taskTitle[0]),
  },
];
