/** Calls the real server, to arrange a test's data or to read its result. */
import { randomInt } from "node:crypto";

import type { Schemas } from "../../mobile/src/api/types";
import { API_URL } from "./environment";

export type Account = Schemas["SignInResult"];

/** Sends a request, as `account` if given, and returns the JSON body. Throws on an error response. */
export async function callApi<Body>(
  account: Account | null,
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  const isFile = body instanceof Blob;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(!isFile && { "Content-Type": "application/json" }),
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: isFile ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || "null");
}

export const signInSeededUser = (username: string) =>
  callApi<Account>(null, "POST", "/dev/logins", { username });
export const createFamily = (options: object = {}) =>
  callApi<Account>(null, "POST", "/dev/families", options);
export const createHelper = (options: object = {}) =>
  callApi<Account>(null, "POST", "/dev/helpers", options);

export function setSubscriptionStatus(family: Account, status: string) {
  const receipt = `test-receipt:${status}:${family.me.id}`;
  return callApi(family, "PUT", "/subscription", { receipt });
}

/**
 * Returns a name that is unique in a list that all tests share. It has no digits, which the server
 * could mask as a phone number.
 */
export function createUniqueName(prefix: string): string {
  const letters = Array.from({ length: 8 }, () => "bcdfghjklmnpqrstvwxz"[randomInt(20)]);
  return `${prefix} ${letters.join("")}`;
}
