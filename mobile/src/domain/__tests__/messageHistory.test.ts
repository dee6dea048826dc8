import { buildMessage, buildMessages } from "../../test-utils/chats";
import { buildOffer } from "../../test-utils/hires";
import {
  collectOffers,
  getContiguousEnd,
  hasGap,
  hasOlderMessages,
  mergeMessages,
  messageField,
} from "../messageHistory";

test("merging orders messages and removes duplicates", () => {
  const merged = mergeMessages(buildMessages(2, 3), [buildMessage(3), buildMessage(1)]);

  expect(merged).toEqual(buildMessages(1, 3));
});

test("merging keeps a cached translation", () => {
  const translated = buildMessage(1, { translations: { en: "Hello" } });

  expect(mergeMessages([translated], [buildMessage(1)])).toEqual([translated]);
});

test.each([
  [[], 0, false],
  [[4, 5, 6], 6, false],
  [[4, 5, 8], 5, true],
])("history %j is contiguous through %i", (numbers, expectedEnd, expectedHasGap) => {
  const messages = numbers.map((number) => buildMessage(number));

  expect(getContiguousEnd(messages)).toBe(expectedEnd);
  expect(hasGap(messages)).toBe(expectedHasGap);
});

test("merging an empty page keeps the history's reference", () => {
  const messages = buildMessages(1, 2);

  expect(mergeMessages(messages, [])).toBe(messages);
});

test.each([
  [[], false],
  [[1, 2], false],
  [[2, 3], true],
])("history %j has hasOlderMessages=%s", (numbers, expected) => {
  expect(hasOlderMessages(numbers.map((number) => buildMessage(number)))).toBe(expected);
});

test("each offer has its latest state", () => {
  const messages = [
    buildMessage(1, { kind: "offer", offer: buildOffer() }),
    buildMessage(2),
    buildMessage(3, {
      kind: "offer_answer",
      offer: buildOffer({ version: 2, fromId: "helper-1", counteredOffer: buildOffer() }),
    }),
    buildMessage(4, {
      kind: "offer_answer",
      offer: buildOffer({
        version: 2,
        fromId: "helper-1",
        counteredOffer: buildOffer(),
        status: "declined",
      }),
    }),
    buildMessage(5, { kind: "offer", offer: buildOffer({ version: 3 }) }),
  ];

  expect(collectOffers(messages).map(({ status }) => status)).toEqual([
    "countered",
    "declined",
    "sent",
  ]);
});

test.each([
  ["2,000 emoji", "😀".repeat(2000), true],
  ["2,001 emoji", "😀".repeat(2001), false],
  ["spaces and U+200B", " \u200b ", false],
])("validity of a message of %s", (_name, text, expectedValidity) => {
  expect(messageField.safeParse(text).success).toBe(expectedValidity);
});
