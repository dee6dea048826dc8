import { catalogues } from "../../i18n/catalogues";
import { buildTask } from "../../test-utils/hires";
import { parseBangkokTime } from "../dates";
import { UI_LANGUAGES } from "../languages";
import { buildTaskFormValues, taskFormSchema } from "../taskForm";
import { TASK_CATEGORIES, TASK_TEMPLATES } from "../taskTemplates";

const NOW = parseBangkokTime("2027-01-11T09:20");

test.each([
  ["2027-01-11T09:20", "10:00"],
  ["2027-01-11T23:40", "23:00"],
])("a blank task at %s is due that day at %s", (now, dueTime) => {
  expect(buildTaskFormValues(parseBangkokTime(now))).toMatchObject({
    dueDate: "2027-01-11",
    dueTime,
  });
});

test("the form of a weekly task keeps its weekday", () => {
  const task = buildTask({ recurrence: "weekly", weekday: 4 });

  expect(buildTaskFormValues(NOW, task).weekday).toBe(4);
});

test("a task without a category is filed under other", () => {
  const values = { ...buildTaskFormValues(NOW), title: "Feed the fish" };

  expect(taskFormSchema.parse(values).category).toBe("other");
});

test.each(TASK_CATEGORIES)("%s has at least five templates", (category) => {
  const templates = TASK_TEMPLATES.filter((template) => template.category === category);

  expect(templates.length).toBeGreaterThanOrEqual(5);
});

test.each(UI_LANGUAGES)("each template has a title of its own in %s", (language) => {
  const titles = TASK_TEMPLATES.map(({ key }) => catalogues[language].tasks.templates[key]);

  expect(new Set(titles.filter(Boolean)).size).toBe(TASK_TEMPLATES.length);
});
