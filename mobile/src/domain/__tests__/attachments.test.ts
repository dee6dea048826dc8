import { buildMessage } from "../../test-utils/chats";
import { buildPhotoMessage } from "../../test-utils/photos";
import { getThumbnailAspectRatio } from "../attachments";
import { applyAttachmentDeletions, hasAnswered } from "../messageAttachments";
import { countInitialRows } from "../timelineRows";

const INCOMING = buildMessage(1);
const OWN = buildMessage(2, { senderId: "family-1", clientId: "client-1" });
const OWN_EVENT = buildMessage(3, { senderId: "family-1" });

test.each([
  ["a reply", [INCOMING, OWN], true],
  ["no own message", [INCOMING], false],
  ["only the opening message", [OWN, INCOMING], false],
  ["no incoming message", [OWN], false],
  ["a row that the user did not write", [INCOMING, OWN_EVENT], false],
])("hasAnswered with %s", (_description, messages, expected) => {
  expect(hasAnswered(messages, "family-1")).toBe(expected);
});

test.each([
  [1000, 1000, 1],
  [100, 4000, 0.75],
  [4000, 100, 16 / 9],
])("the thumbnail of %i x %i has the aspect ratio %f", (width, height, expected) => {
  expect(getThumbnailAspectRatio({ width, height })).toBe(expected);
});

test("a deletion blanks the attachment, the caption and its translations", () => {
  const message = buildPhotoMessage(1, { text: "ข้าว", translations: { en: "Rice" } });

  expect(applyAttachmentDeletions([message], ["message-1"])).toEqual([
    { ...message, attachment: null, text: "", translations: {} },
  ]);
});

test("deletions that change nothing keep the list's identity", () => {
  const messages = [buildPhotoMessage(1, { attachment: null }), buildPhotoMessage(2)];

  expect(applyAttachmentDeletions(messages, ["message-1"])).toBe(messages);
});

test.each([
  ["texts", 20, INCOMING, 14],
  ["photos", 20, buildPhotoMessage(1), 4],
  ["few photos", 2, buildPhotoMessage(1), 14],
])(
  "a chat of %s with %i rows limits its first render",
  (_description, length, message, expected) => {
    const row = { type: "message", key: "key", message, isGrouped: false } as const;

    expect(countInitialRows(Array.from({ length }, () => row))).toBe(expected);
  },
);
