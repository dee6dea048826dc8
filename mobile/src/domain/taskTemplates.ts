import { hasWeekdays, type Hire } from "./hires";
import type { Task } from "./taskOccurrences";

export const TASK_CATEGORIES = [
  "cleaning",
  "childcare",
  "cooking",
  "laundry",
  "shopping",
  "other",
] as const satisfies Task["category"][];

/** Each title is `tasks.templates.<key>`. A key is stored with its tasks: never rename one. */
export const TASK_TEMPLATES = [
  { key: "cookDinner", category: "cooking", recurrence: "daily", dueTime: "17:00" },
  { key: "mopFloors", category: "cleaning", recurrence: "daily", dueTime: "14:00" },
  { key: "schoolPickUp", category: "childcare", recurrence: "daily", dueTime: "15:00" },
  { key: "washClothes", category: "laundry", recurrence: "daily", dueTime: "09:00" },
  { key: "buyGroceries", category: "shopping", recurrence: "weekly", dueTime: "10:00" },
  { key: "waterPlants", category: "other", recurrence: "daily", dueTime: "08:30" },
  { key: "vacuum", category: "cleaning", recurrence: "daily", dueTime: "10:00" },
  { key: "cleanBathrooms", category: "cleaning", recurrence: "weekly", dueTime: "11:00" },
  { key: "cleanKitchen", category: "cleaning", recurrence: "daily", dueTime: "13:00" },
  { key: "washDishes", category: "cleaning", recurrence: "daily", dueTime: "13:30" },
  { key: "takeOutRubbish", category: "cleaning", recurrence: "daily", dueTime: "17:00" },
  { key: "schoolDropOff", category: "childcare", recurrence: "daily", dueTime: "07:30" },
  { key: "bathTime", category: "childcare", recurrence: "daily", dueTime: "17:30" },
  { key: "napTime", category: "childcare", recurrence: "daily", dueTime: "13:00" },
  { key: "homework", category: "childcare", recurrence: "daily", dueTime: "16:00" },
  { key: "washBottles", category: "childcare", recurrence: "daily", dueTime: "10:00" },
  { key: "makeBreakfast", category: "cooking", recurrence: "daily", dueTime: "08:00" },
  { key: "packLunch", category: "cooking", recurrence: "daily", dueTime: "07:00" },
  { key: "cookLunch", category: "cooking", recurrence: "daily", dueTime: "11:30" },
  { key: "babyFood", category: "cooking", recurrence: "daily", dueTime: "11:00" },
  { key: "cutFruit", category: "cooking", recurrence: "daily", dueTime: "15:00" },
  { key: "ironClothes", category: "laundry", recurrence: "weekly", dueTime: "14:00" },
  { key: "foldClothes", category: "laundry", recurrence: "daily", dueTime: "15:00" },
  { key: "washUniforms", category: "laundry", recurrence: "weekly", dueTime: "09:30" },
  { key: "changeSheets", category: "laundry", recurrence: "weekly", dueTime: "10:00" },
  { key: "washTowels", category: "laundry", recurrence: "weekly", dueTime: "09:00" },
  { key: "freshMarket", category: "shopping", recurrence: "weekly", dueTime: "08:00" },
  { key: "buyWater", category: "shopping", recurrence: "weekly", dueTime: "11:00" },
  { key: "buyNappies", category: "shopping", recurrence: "once", dueTime: "11:00" },
  { key: "buySupplies", category: "shopping", recurrence: "once", dueTime: "11:00" },
  { key: "feedPets", category: "other", recurrence: "daily", dueTime: "08:00" },
  { key: "walkDog", category: "other", recurrence: "daily", dueTime: "17:00" },
  { key: "collectParcels", category: "other", recurrence: "once", dueTime: "16:00" },
  { key: "cleanAirFilters", category: "other", recurrence: "once", dueTime: "14:00" },
] as const satisfies ({ key: string } & Pick<Task, "category" | "recurrence" | "dueTime">)[];

export type TaskTemplate = (typeof TASK_TEMPLATES)[number];

/** A daily template follows the calendar once the hire has one. */
export function getTemplateRecurrence(
  { recurrence }: TaskTemplate,
  hire: Hire,
): Task["recurrence"] {
  return recurrence === "daily" && hasWeekdays(hire) ? "workdays" : recurrence;
}
