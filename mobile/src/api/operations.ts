/** The types of each HTTP operation, derived from the OpenAPI file. */
import type { paths } from "./schema";

type Method = "get" | "post" | "put" | "patch" | "delete";

/** A method and a path template, such as "GET /chats/{chat_id}". */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> = Name extends `${infer Verb} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Verb> & Method]
  : never;

type JsonOf<Message> = Message extends { content: { "application/json": infer Body } }
  ? Body
  : void;

/** The body of a successful response; void for 204. */
export type ResponseOf<Name extends Route> =
  Operation<Name> extends { responses: infer Responses }
    ? JsonOf<Responses[Exclude<keyof Responses, "default">]>
    : never;

type BodyInput<Body> = [Body] extends [undefined]
  ? { body?: never }
  : { body: JsonOf<NonNullable<Body>> };

/** The path parameters, query string and body that an operation requires or allows. */
export type InputOf<Name extends Route> =
  Operation<Name> extends { parameters: infer Parameters; requestBody?: infer Body }
    ? Pick<Parameters, keyof Parameters & ("path" | "query")> & BodyInput<Body>
    : never;
