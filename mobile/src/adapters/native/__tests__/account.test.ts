import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { accountAdapters, getDeviceName } from "../account";
import { createGoogleSignIn } from "../googleSignIn";

const mockPrompt = jest.fn();

jest.mock("expo-application", () => ({ applicationId: "app.waijai" }));
jest.mock("expo-auth-session", () => ({
  AuthRequest: jest.fn(() => ({ promptAsync: mockPrompt, codeVerifier: "verifier" })),
  exchangeCodeAsync: jest.fn(),
  Prompt: { SelectAccount: "select_account" },
}));
jest.mock("expo-auth-session/providers/google", () => ({ discovery: {} }));
jest.mock("expo-constants", () => ({ deviceName: "iPhone" }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: Object.assign(
    jest.fn((directory, name) => ({ uri: `${directory}/${name}` })),
    { downloadFileAsync: jest.fn() },
  ),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const googleSignIn = createGoogleSignIn("client-id");

test("Google sign-in is absent without a client id", () => {
  expect(accountAdapters.googleSignIn).toBeNull();
});

test("the authorization code is exchanged with its PKCE verifier", async () => {
  mockPrompt.mockResolvedValue({ type: "success", params: { code: "code" } });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: "id-token" });

  await expect(googleSignIn.requestIdToken()).resolves.toBe("id-token");

  const client = { clientId: "client-id", redirectUri: "app.waijai:/oauthredirect" };
  expect(AuthRequest).toHaveBeenLastCalledWith(expect.objectContaining(client));
  expect(exchangeCodeAsync).toHaveBeenLastCalledWith(
    { ...client, code: "code", extraParams: { code_verifier: "verifier" } },
    {},
  );
});

test.each([
  { type: "cancel" },
  { type: "dismiss" },
  { type: "error", params: { error: "access_denied" } },
])("result %j is a cancellation", async (result) => {
  mockPrompt.mockResolvedValue(result);

  await expect(googleSignIn.requestIdToken()).resolves.toBeNull();
});

test("an authorization error rejects", async () => {
  mockPrompt.mockResolvedValue({ type: "error", params: {}, error: { code: "state_mismatch" } });

  await expect(googleSignIn.requestIdToken()).rejects.toThrow("state_mismatch");
});

test("a token response without an ID token rejects", async () => {
  mockPrompt.mockResolvedValue({ type: "success", params: { code: "code" } });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({});

  await expect(googleSignIn.requestIdToken()).rejects.toThrow("id_token");
});

test("an archive is downloaded to the cache and shared", async () => {
  const headers = { Authorization: "Bearer token" };

  await accountAdapters.shareArchive("data.zip", "https://example.com/archive", headers);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    "https://example.com/archive",
    { uri: "file:///cache/data.zip" },
    { headers, idempotent: true },
  );
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/data.zip", {
    mimeType: "application/zip",
    UTI: "public.zip-archive",
  });
});

test("a web page opens in the in-app browser", async () => {
  await accountAdapters.openWebPage("https://example.com/legal/terms");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/legal/terms");
});

describe("the device name", () => {
  afterEach(() => jest.restoreAllMocks());

  test("is the system's on iOS", () => {
    expect(getDeviceName()).toBe("iPhone");
  });

  test.each([
    ["samsung", "SM-A045F", "Samsung SM-A045F"],
    ["vivo", "vivo 1906", "vivo 1906"],
  ])("of Android brand=%s model=%s is %s", (Brand, Model, expectedName) => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(Platform, "constants", "get").mockReturnValue({ Brand, Model } as never);

    expect(getDeviceName()).toBe(expectedName);
  });
});
