/** A family that writes in Japanese, and a helper who reads Burmese. */
import { type Account, callApi, createFamily, createHelper, createUniqueName } from "./api";
import { addTask, createHiredPair } from "./hires";
import { createChat } from "./pairs";

/** Each value is a Japanese text and its model-written Burmese translation. */
export const FAMILY_TEXTS = {
  postTitle: ["夕食づくりのお手伝い", "ညစာချက်ရန် အကူ"],
  postSchedule: ["平日のゆうがた", "ကြားရက် ညနေပိုင်း"],
  postDescription: ["子どもがふたりいます", "ကလေးနှစ်ယောက် ရှိသည်"],
  householdNote: ["ねこを飼っています", "ကြောင် မွေးထားသည်"],
  offerNotes: ["お昼ごはん付きです", "နေ့လယ်စာ ကျွေးပါမည်"],
  taskTitle: ["レオに吸入薬をあげる", "လီယိုကို ရှူဆေးပေးပါ"],
  taskNotes: ["青いほうを使ってください", "အပြာရောင်ကို သုံးပါ"],
} as const;

export async function createBurmeseHelper(): Promise<Account> {
  const helper = await createHelper({ displayName: "Noi", isPaused: true });
  await callApi(helper, "PATCH", "/me", { uiLang: "my", chatLang: "my" });
  return helper;
}

export async function createJapaneseFamily(householdNote: string) {
  const family = await createFamily({ isSubscriber: true });
  const displayName = createUniqueName("Aiko");
  const profile = { displayName, district: "1039", householdNote };
  await callApi(family, "PUT", "/me/family-profile", profile);
  return { family, displayName };
}

export async function createHireWithTypedTask() {
  const family = await createFamily({ isSubscriber: true });
  const pair = await createHiredPair(await createChat(family, await createBurmeseHelper()));
  const { taskTitle, taskNotes } = FAMILY_TEXTS;
  await addTask(pair, { title: taskTitle[0], notes: taskNotes[0], templateKey: null });
  return pair;
}
