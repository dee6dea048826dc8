import type { InboxNotification } from "../../api/notifications";
import { i18n } from "../../i18n";
import { buildInboxNotification } from "../../test-utils/notifications";
import { describeNotification, KIND_STYLES } from "../describeNotification";

const DATA = {
  chatId: "chat-1",
  hireId: "hire-1",
  text: "Hello",
  title: "Buy rice",
  reason: "fraud",
  expiresOn: "2027-07-01",
  firstDate: "2027-04-12",
  year: "2028",
};

function describeKind(kind: InboxNotification["kind"], overrides?: Partial<InboxNotification>) {
  return describeNotification(i18n.t, buildInboxNotification({ kind, data: DATA, ...overrides }));
}

test.each(Object.keys(KIND_STYLES) as InboxNotification["kind"][])("%s has a wording", (kind) => {
  expect(describeKind(kind).body).not.toMatch(/^$|notifications\.|\{\{/);
});

test.each([
  ["missed_call", { screen: "Chat", chatId: "chat-1" }],
  ["offer_received", { screen: "Chat", chatId: "chat-1" }],
  ["hire_started", { screen: "Hire", hireId: "hire-1" }],
  ["reference_received", { screen: "Hire", hireId: "hire-1" }],
  ["guide_updated", { screen: "Guide", hireId: "hire-1" }],
  ["interview_proposed", { screen: "Chat", chatId: "chat-1" }],
  ["task_added", { screen: "Tasks", hireId: "hire-1" }],
  ["profile_rejected", { screen: "MyProfile" }],
  ["warning", { screen: "Safety", warningReason: "fraud" }],
  ["reinstated", { screen: "Chats" }],
  ["liked", { screen: "ProfileLike", familyId: "family-1", familyName: "Emma" }],
  ["hire_entry", { screen: "HireCalendar", hireId: "hire-1", date: "2027-04-12" }],
  ["holidays_changed", { screen: "HireHolidays", hireId: "hire-1", year: 2028 }],
] as const)("%s opens %j", (kind, expected) => {
  expect(describeKind(kind).target).toEqual(expected);
});

test("a task notification names the actor and the task", () => {
  expect(describeKind("task_added")).toMatchObject({ title: "Emma", body: "New task: Buy rice" });
});

test("a notification without an actor comes from the app", () => {
  expect(describeKind("profile_approved", { actor: null }).title).toBe("Waijai");
});

test("messages of one chat replace each other", () => {
  expect(describeKind("message", { id: "a" }).id).toBe(describeKind("message", { id: "b" }).id);
});

test.each([
  ["message", "Sent you a message. Subscribe to read it."],
  ["task_added", "Updated the task list"],
] as const)("%s without its text reads “%s”", (kind, expected) => {
  expect(describeKind(kind, { data: {} }).body).toBe(expected);
});

test.each([
  ["profile_approved", { outcome: "listed" }, /Families can now see you/],
  ["profile_approved", { outcome: "paused" }, /It is paused/],
  ["profile_rejected", { outcome: "unchanged" }, /Your approved profile stays/],
  ["profile_rejected", { rejectionReason: "background_check_failed" }, /didn’t pass/],
] as const)("%s with %j reads %s", (kind, data, expectedText) => {
  expect(describeKind(kind, { data }).body).toMatch(expectedText);
});

test("a message with an attachment names its kind", () => {
  expect(describeKind("message", { data: { text: "📷", messageKind: "photo" } }).body).toBe(
    "📷 Photo",
  );
});
