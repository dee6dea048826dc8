import { AxiosError, create, type InternalAxiosRequestConfig } from "axios";

import { NETWORK_ERROR, toApiError } from "../../adapters/apiErrors";
import type {
  ClientEventPayloads,
  ClientEventReplies,
  RealtimeSocket,
  SocketEvents,
} from "../../adapters/platform";
import type { InputOf, ResponseOf, Route } from "../../api/operations";
import type { ApiError } from "../../api/types";

export interface RecordedRequest<Body = unknown> {
  /** "GET /me" for HTTP, or the event name for the socket. */
  route: string;
  body: Body;
  params?: Record<string, unknown>;
}

/** "GET /chats/{chat_id}" becomes `GET /chats/${string}`. */
type UrlPattern<Template> = Template extends `${infer Start}{${string}}${infer End}`
  ? `${Start}${string}${UrlPattern<End>}`
  : Template & string;

/** The operation that `Request` names. A path parameter cannot contain a slash. */
type MatchingRoute<Request> = {
  [Name in Route]: Request extends `${UrlPattern<Name>}/${string}`
    ? never
    : Request extends UrlPattern<Name>
      ? Name
      : never;
}[Route];

export type FakeRoute = UrlPattern<Route> | keyof ClientEventReplies;

type RequestBody<Request> = Request extends keyof ClientEventPayloads
  ? ClientEventPayloads[Request]
  : InputOf<MatchingRoute<Request>>["body"];

type Reply<Request> = Request extends keyof ClientEventReplies
  ? ClientEventReplies[Request]
  : ResponseOf<MatchingRoute<Request>>;

/** The response body, or a function that returns it or throws an `ApiError`. */
export type Handler<Request> =
  | Reply<Request>
  | ((request: RecordedRequest<RequestBody<Request>>) => Reply<Request> | Promise<Reply<Request>>);

export function buildApiError(status: number, code: string, details = {}): ApiError {
  return { status, code, details };
}

/** Answers HTTP requests and socket events. A route without a handler is a network error. */
export function createFakeServer() {
  const handlers = new Map<string, unknown>();
  const requests: RecordedRequest[] = [];
  const subscriptions = new Set<{ eventName: string; listener: (payload: never) => void }>();

  async function handleRequest(request: RecordedRequest) {
    requests.push(request);
    if (!handlers.has(request.route)) throw NETWORK_ERROR;
    const handler = handlers.get(request.route);
    return typeof handler === "function" ? handler(request) : handler;
  }

  async function handleHttpRequest(config: InternalAxiosRequestConfig) {
    const response = { config, status: 200, statusText: "", headers: {} };
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request = { route, body: JSON.parse(config.data ?? "null"), params: config.params };
    try {
      const data = await handleRequest(request);
      // axios reports an empty body as "".
      return { ...response, data: data === undefined ? "" : data };
    } catch (cause) {
      const { status, ...error } = toApiError(cause) ?? NETWORK_ERROR;
      throw new AxiosError(
        route,
        undefined,
        config,
        undefined,
        status ? { ...response, status, data: { error } } : undefined,
      );
    }
  }

  function sendEvent<Name extends keyof SocketEvents>(
    eventName: Name,
    payload?: SocketEvents[Name],
  ) {
    for (const subscription of [...subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload as never);
    }
  }

  const socket: RealtimeSocket = {
    connect: jest.fn(() => sendEvent("connected")),
    disconnect: jest.fn(),
    subscribe(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    emit: (eventName, payload) => handleRequest({ route: eventName, body: payload }),
  };

  return {
    httpClient: create({ adapter: handleHttpRequest }),
    socket,
    sendEvent,
    setHandler: <Request extends FakeRoute>(route: Request, handler: Handler<NoInfer<Request>>) =>
      void handlers.set(route, handler),
    getRequests: <Request extends FakeRoute>(route: Request) =>
      requests.filter((request) => request.route === route) as RecordedRequest<
        RequestBody<Request>
      >[],
  };
}
