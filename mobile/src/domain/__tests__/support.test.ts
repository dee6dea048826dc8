import { buildChat } from "../../test-utils/chats";
import { insertSupportChat } from "../support";

const CHATS = [
  buildChat({ id: "newer", lastMessageAt: "2027-01-10T00:00:00Z" }),
  buildChat({ id: "older", lastMessageAt: "2027-01-05T00:00:00Z" }),
];

test.each([
  ["2027-01-11", false, ["support", "newer", "older"]],
  ["2027-01-07", true, ["newer", "support", "older"]],
  ["2027-01-01", false, ["newer", "older", "support"]],
  ["2027-01-01", true, ["newer", "older"]],
])("a support chat of %s with hasNextPage=%s is listed as %j", (date, hasNextPage, expectedIds) => {
  const support = buildChat({ id: "support", lastMessageAt: `${date}T00:00:00Z` });

  expect(insertSupportChat(CHATS, support, hasNextPage).map(({ id }) => id)).toEqual(expectedIds);
});
