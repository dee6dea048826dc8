/** Sends the HTTP requests of every endpoint. */
import type { BaseQueryApi, QueryReturnValue } from "@reduxjs/toolkit/query";
import { isAxiosError } from "axios";

import type { Adapters } from "../adapters";
import { createApiError, NETWORK_ERROR } from "../adapters/apiErrors";
import { endSessionOnAuthError, type PaywallContext, showPaywall } from "./globalErrors";
import type { InputOf, ResponseOf, Route } from "./operations";
import type { ApiState } from "./thunk";
import type { ApiError } from "./types";

const MAX_PAGE_SIZE = 100;

type Result<Data> = QueryReturnValue<Data, ApiError, undefined>;

interface RequestOptions {
  timeout?: number;
  /**
   * On 402 a mutation shows the paywall and is repeated after a purchase, and a query fails.
   * A context shows the paywall for a query too; false never shows it.
   */
  paywall?: PaywallContext | false;
}

interface RequestInput extends RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** The input may be omitted if the operation requires none. */
type InputArguments<Name extends Route> =
  object extends InputOf<Name>
    ? [input?: InputOf<Name> & RequestOptions]
    : [input: InputOf<Name> & RequestOptions];

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

type PagedRoute = { [Name in Route]: ResponseOf<Name> extends Page ? Name : never }[Route];

/** The server expects a list in a query string as comma-separated items. */
function serializeQuery(query: object = {}) {
  const entries = Object.entries(query).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.join(",") : value,
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== ""));
}

function buildUrl(template: string, path: Record<string, string> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(path[name]!));
}

async function executeRequest<Data>(
  context: BaseQueryApi,
  route: Route,
  input: RequestInput = {},
): Promise<Result<Data>> {
  const { paywall = context.type === "mutation" && {} } = input;
  const [method, template] = route.split(" ");
  const getToken = () => (context.getState() as ApiState).session.token;
  const token = getToken();
  try {
    const { data } = await (context.extra as Adapters).httpClient.request<Data>({
      method,
      url: buildUrl(template!, input.path),
      params: serializeQuery(input.query),
      data: input.body,
      timeout: input.timeout,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: context.signal,
    });
    // A response for one account must not reach the next one's store.
    return getToken() === token ? { data } : { error: NETWORK_ERROR };
  } catch (cause) {
    if (!isAxiosError(cause)) throw cause;
    if (!cause.response || getToken() !== token) return { error: NETWORK_ERROR };

    const error = createApiError(cause.response.status, cause.response.data);
    context.dispatch(endSessionOnAuthError(error));
    if (error.status === 402 && paywall && (await context.dispatch(showPaywall(paywall)))) {
      return executeRequest(context, route, { ...input, paywall: false });
    }
    return { error };
  }
}

/** Sends one request from a `queryFn`, whose second argument is `context`. */
export function sendRequest<Name extends Route>(
  context: BaseQueryApi,
  route: Name,
  ...[input]: InputArguments<NoInfer<Name>>
): Promise<Result<ResponseOf<Name>>> {
  return executeRequest(context, route, input as RequestInput | undefined);
}

/** Loads a list that the app needs whole, as one page with the items of all. */
export async function fetchAllPages<Name extends PagedRoute>(
  context: BaseQueryApi,
  route: Name,
  ...[input]: InputArguments<NoInfer<Name>>
): Promise<Result<ResponseOf<Name>>> {
  const { query, ...otherInput } = (input ?? {}) as RequestInput;
  const items: unknown[] = [];
  let page: Page | undefined;
  do {
    const result: Result<Page> = await executeRequest(context, route, {
      ...otherInput,
      query: { ...query, limit: MAX_PAGE_SIZE, cursor: page?.nextCursor },
    });
    if (result.error) return { error: result.error };
    page = result.data;
    items.push(...page.items);
  } while (page.nextCursor !== null);
  return { data: { ...page, items } as ResponseOf<Name> };
}
