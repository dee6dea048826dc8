/** Names for the generated types. Every layer may import this module, which imports no other. */
import type { components, operations } from "./schema";

export type Schemas = components["schemas"];

/** The query string of an operation, by its OpenAPI id. */
export type QueryOf<Id extends keyof operations> = NonNullable<
  operations[Id]["parameters"]["query"]
>;

export type Me = Schemas["Me"];
export type UserSummary = Schemas["UserSummary"];
export type Role = Me["role"];
export type Language = Me["chatLang"];
export type UiLanguage = Me["uiLang"];
export type ChatSummary = Schemas["ChatSummary"];
export type ChatDetail = Schemas["ChatDetail"];
export type Message = Schemas["MessagePage"]["items"][number];
export type Subscription = Schemas["SubscriptionResponse"];
export type JobPost = Schemas["JobPostResponse"];
export type JobBoardPost = Schemas["JobBoardPost"];
export type JobBoardFilters = Required<
  Pick<QueryOf<"list_job_board">, "districts" | "tasks" | "liveIn" | "salaryMin">
>;
export type SwipeDecision = Schemas["SwipeInput"]["decision"];

/** A rejected or failed request, over HTTP or the socket. `status` is 0 for a network error. */
export interface ApiError {
  status: number;
  code: string;
  details: Record<string, unknown>;
}
