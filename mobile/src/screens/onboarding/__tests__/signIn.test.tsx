import { screen, waitFor } from "@testing-library/react-native";

import { createJsonStorage } from "../../../offline/jsonStorage";
import { pressButton, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError, type FakeRoute } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin } from "../../../test-utils/users";

const EMAIL = "anna@example.com";
const SIGN_IN_RESULT = { token: "token", me: buildAdmin() };

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("POST /auth/email/request", undefined);
  await renderApp(adapters);
  await pressButton("I already have an account");
});

function setRouteError(route: FakeRoute, ...errorArguments: Parameters<typeof buildApiError>) {
  adapters.server.setHandler(route, () => Promise.reject(buildApiError(...errorArguments)));
}

async function submitEmail() {
  await typeText("Email address", EMAIL);
  await pressButton("Email me a code");
}

const typeCode = (code: string) => typeText("6-digit code", code);

const getBodies = (route: FakeRoute) => adapters.server.getRequests(route).map(({ body }) => body);

test("a code in Burmese digits is submitted once complete, in ASCII", async () => {
  await submitEmail();

  await typeCode("၀၄၂၉၁");
  await typeCode("၀၄၂၉၁၇");

  expect(getBodies("POST /auth/email/verify")).toEqual([{ email: EMAIL, code: "042917" }]);
});

test("a code pasted after a wrong one replaces it", async () => {
  setRouteError("POST /auth/email/verify", 401, "invalid_code");
  await submitEmail();
  await typeCode("111111");
  await screen.findByText(/That code is wrong/);

  await typeCode("111111042917");

  expect(getBodies("POST /auth/email/verify").at(-1)).toEqual({ email: EMAIL, code: "042917" });
});

test("an unreachable server shows a retry card that repeats the request", async () => {
  await submitEmail();
  await typeCode("042917");
  await screen.findByText(/We can’t reach Waijai/);
  adapters.server.setHandler("POST /auth/email/verify", SIGN_IN_RESULT);

  await pressButton("Try again");

  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen();
});

test("an email that the server rejects is marked in its field", async () => {
  setRouteError("POST /auth/email/request", 422, "invalid_input");

  await submitEmail();

  expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
});

describe("a request that sends no code, because one was just sent", () => {
  async function submitWithRetryDelay(retryAfterSeconds: number) {
    setRouteError("POST /auth/email/request", 429, "resend_too_soon", { retryAfterSeconds });
    await submitEmail();
  }

  test("asks for the earlier code", async () => {
    await submitWithRetryDelay(20);

    expect(
      await screen.findByText("Use the code that we already sent to this address:"),
    ).toBeOnTheScreen();
  });

  test("is not announced as a new code after a resend", async () => {
    await submitWithRetryDelay(0);

    await pressButton("Send a new code");

    expect(screen.queryByText("We sent a new code.")).toBeNull();
  });

  test("can be followed by a new code", async () => {
    await submitWithRetryDelay(0);
    adapters.server.setHandler("POST /auth/email/request", undefined);

    await pressButton("Send a new code");

    expect(await screen.findByText("We sent a new code.")).toBeOnTheScreen();
  });
});

test("a code without attempts left is not called wrong", async () => {
  setRouteError("POST /auth/email/verify", 401, "code_attempts_exhausted");
  await submitEmail();

  await typeCode("042917");

  expect(await screen.findByText(/^That code was tried too many times/)).toBeOnTheScreen();
});

test("a rate-limited code request states the delay and offers no retry", async () => {
  setRouteError("POST /auth/email/request", 429, "too_many_codes", { retryAfterSeconds: 3290 });

  await submitEmail();

  await screen.findByText("No code was sent: you asked for too many. Try again in 55 min.");
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

test("a Google sign-in that throws offers a retry", async () => {
  adapters.googleSignIn.requestIdToken.mockRejectedValue(new Error("browser unavailable"));

  await pressButton("Continue with Google");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("a cancelled Google sign-in sends nothing", async () => {
  adapters.googleSignIn.requestIdToken.mockResolvedValue(null);

  await pressButton("Continue with Google");

  expect(getBodies("POST /auth/google")).toEqual([]);
});

test("a Google address that needs confirmation is linked by code", async () => {
  setRouteError("POST /auth/google", 409, "email_confirmation_required", { email: EMAIL });

  await pressButton("Continue with Google");
  await typeCode("042917");

  expect(getBodies("POST /auth/email/verify")).toEqual([
    { email: EMAIL, code: "042917", googleIdToken: "id-token" },
  ]);
});

test("a sign-in sends the phone's name", async () => {
  adapters.deviceName = "Samsung SM-A045F";
  await submitEmail();

  await typeCode("042917");

  expect(getBodies("POST /auth/email/verify")).toMatchObject([{ deviceName: "Samsung SM-A045F" }]);
});

test.each([
  ["fraud", "Reason: Fraud"],
  ["other", "Reason: A breach of our terms"],
])("the suspended notice words reason=%s as %s", async (reason, expectedText) => {
  setRouteError("POST /auth/email/verify", 403, "account_suspended", { reason });
  await submitEmail();

  await typeCode("042917");

  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

describe("a suspended account", () => {
  beforeEach(async () => {
    setRouteError("POST /auth/email/verify", 403, "account_suspended");
    adapters.server.setHandler("POST /auth/deletion/request", undefined);
    adapters.server.setHandler("POST /auth/deletion/confirm", { userId: "helper-1" });
    await submitEmail();
    await typeCode("042917");
  });

  async function enterDeletionCode() {
    await pressButton("Delete account");
    await submitEmail();
    await typeCode("042917");
  }

  async function submitAppeal() {
    adapters.server.setHandler("POST /auth/appeal/request", undefined);
    await pressButton("Appeal");
    await typeText("Your message", "It was not me");
    await pressButton("Continue");
    await submitEmail();
    await typeCode("042917");
  }

  test("appeals with an emailed code", async () => {
    adapters.server.setHandler("POST /auth/appeal/confirm", undefined);

    await submitAppeal();

    expect(await screen.findByText("We have your appeal")).toBeOnTheScreen();
    expect(getBodies("POST /auth/appeal/confirm")).toMatchObject([
      { code: "042917", text: "It was not me" },
    ]);
  });

  test("retries a failed appeal with the same client id", async () => {
    await submitAppeal();

    await pressButton("Try again");

    await waitFor(() => expect(getBodies("POST /auth/appeal/confirm")).toHaveLength(2));
    const [firstBody, secondBody] = getBodies("POST /auth/appeal/confirm");
    expect(secondBody).toEqual(firstBody);
  });

  async function restartApp() {
    await screen.unmount();
    await renderApp(adapters);
  }

  test("returns to an unsent appeal after a restart", async () => {
    await pressButton("Appeal");
    await typeText("Your message", "It was not me");

    await restartApp();

    expect(await screen.findByDisplayValue("It was not me")).toBeOnTheScreen();
  });

  test("leaves no appeal on the phone after dismissing the notice", async () => {
    await pressButton("Appeal");
    await typeText("Your message", "It was not me");
    await pressButton("Back");

    await pressButton("Back to the start");

    const storage = createJsonStorage(adapters.storage, "device");
    expect(await storage.read("signIn")).toMatchObject({ appealText: "" });
  });

  test("cannot continue an appeal without a text", async () => {
    await pressButton("Appeal");

    await pressButton("Continue");

    expect(screen.getByText("Write a few words first.")).toBeOnTheScreen();
  });

  test("is not deleted by a complete code alone", async () => {
    await enterDeletionCode();

    expect(getBodies("POST /auth/deletion/confirm")).toEqual([]);
  });

  test("leaves no draft on the phone after deletion", async () => {
    const storage = createJsonStorage(adapters.storage, "helper-1");
    await storage.write("draft", { displayName: "Mali" });
    await enterDeletionCode();

    await pressButton("Delete for good");

    await waitFor(async () => expect(await storage.listNames("")).toEqual([]));
  });
});
