/** The cache tags. A tag with an id covers one entity; one without covers all of its type. */
export const ALL_TAGS = [
  "AuditLog",
  "Blocks",
  "Calendar", // by hire id
  "Chat", // by chat id
  "ChatList",
  "DayLog", // by hire id
  "Feed",
  "Guide", // by hire id
  "Helper", // by helper id: the full profile
  "HelperCard", // by helper id: each list that holds the card
  "HireReferences", // by hire id
  "Hires",
  "Interviews",
  "JobAnswers",
  "JobBoard",
  "JobPosts",
  "MatchAlert",
  "Me",
  "Notifications",
  "Offers", // by chat id
  "Passes",
  "PayStatements", // by hire id
  "Recommendations",
  "References",
  "Reports",
  "Reviews",
  "Sessions",
  "Shortlist",
  "Tasks", // by hire id
  "Users",
] as const;

type TagType = (typeof ALL_TAGS)[number];

export type Tag = TagType | { type: TagType; id: string | undefined };

/** Covers the list of chats and one chat, or every chat if `chatId` is undefined. */
export function getChatTags(chatId: string | undefined): Tag[] {
  return ["ChatList", { type: "Chat", id: chatId }];
}

export function getHelperCardTags(helpers: { id: string }[] = []): Tag[] {
  return helpers.map(({ id }) => ({ type: "HelperCard", id }));
}
