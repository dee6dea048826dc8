import { screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildOwnProfile } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const VERIFY_ROUTE = "POST /auth/email/verify";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("POST /auth/email/request", undefined);
});

async function submitEmailAndCode() {
  await typeText("Email address", "anna@example.com");
  await pressButton("Email me a code");
  await typeText("6-digit code", "042917");
}

const getVerifyBody = () => adapters.server.getRequests(VERIFY_ROUTE).at(-1)?.body;

test("a sign-up sends the chosen role and chat language", async () => {
  await renderApp(adapters);
  await pressControl("radio", /I’m looking for work/);
  await pressButton("Continue");
  await pressButton("More languages");
  await pressControl("radio", /Korean/);
  await pressButton("Continue");
  await pressButton("Agree and continue");

  await submitEmailAndCode();

  expect(getVerifyBody()).toMatchObject({
    signUp: { role: "helper", uiLang: "en", chatLang: "ko", hasAcceptedTerms: true },
  });
});

test("the app language sheet names the seven languages in their own scripts", async () => {
  await renderApp(adapters);

  await pressButton("App language, English");

  const options = within(screen.UNSAFE_getByType(Modal)).getAllByRole("radio");
  const labels = options.map((option) => within(option).getAllByText(/./)[0]!.props.children);
  expect(labels).toEqual(["English", "ไทย", "日本語", "中文", "Français", "မြန်မာ", "ລາວ"]);
});

describe("a sign-in that finds no account", () => {
  beforeEach(async () => {
    adapters.server.setHandler(VERIFY_ROUTE, () =>
      Promise.reject(buildApiError(409, "sign_up_required")),
    );
    await renderApp(adapters);
    await pressButton("I already have an account");
    await submitEmailAndCode();
  });

  async function acceptTerms() {
    await pressButton("Create an account");
    await pressButton("Continue");
    await pressButton("Agree and continue");
  }

  test("continues as a sign-up with the same code", async () => {
    await acceptTerms();

    expect(getVerifyBody()).toMatchObject({ code: "042917", signUp: { role: "family" } });
  });

  test("asks for the email again once the code has expired", async () => {
    adapters.server.setHandler(VERIFY_ROUTE, () =>
      Promise.reject(buildApiError(401, "invalid_code")),
    );

    await acceptTerms();

    expect(await screen.findByText("What’s your email?")).toBeOnTheScreen();
  });

  test("can return to the email field", async () => {
    await pressButton("Use another email");

    expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
  });
});

async function openHelperCodeScreen() {
  await pressControl("radio", /I’m looking for work/);
  await pressButton("Continue");
  await pressButton("Continue");
  await pressButton("Agree and continue");
  await typeText("Email address", "anna@example.com");
  await pressButton("Email me a code");
}

describe("a restart on the code screen", () => {
  beforeEach(async () => {
    await renderApp(adapters);
    await openHelperCodeScreen();
  });

  afterEach(() => jest.restoreAllMocks());

  async function restartApp() {
    screen.unmount();
    await renderApp(adapters);
  }

  test("keeps the address, the role and the accepted terms", async () => {
    await restartApp();

    await typeText("6-digit code", "042917");

    expect(getVerifyBody()).toMatchObject({
      email: "anna@example.com",
      signUp: { role: "helper", hasAcceptedTerms: true },
    });
  });

  test("leads back to the typed address", async () => {
    await restartApp();

    await pressButton("Back");

    expect(await screen.findByLabelText("Email address")).toHaveDisplayValue("anna@example.com");
  });

  test("opens Welcome if the user had left that screen", async () => {
    await pressButton("Back");

    await restartApp();

    expect(
      await screen.findByRole("button", { name: "I already have an account" }),
    ).toBeOnTheScreen();
  });

  test("opens Welcome two hours later", async () => {
    const laterTimeMs = Date.now() + 2 * 3_600_000;
    jest.spyOn(Date, "now").mockReturnValue(laterTimeMs);

    await restartApp();

    expect(
      await screen.findByRole("button", { name: "I already have an account" }),
    ).toBeOnTheScreen();
  });
});

describe("a helper's sign-up with a family's address", () => {
  beforeEach(async () => {
    adapters.server.setHandler(VERIFY_ROUTE, { token: "token", me: buildFamily() });
    await renderApp(adapters);
    await openHelperCodeScreen();
    await typeText("6-digit code", "042917");
  });

  test("is explained before any sign-in", async () => {
    expect(await screen.findByText("This email already has an account")).toBeOnTheScreen();
    expect(await adapters.tokenStorage.readToken()).toBeNull();
  });

  test("can open the family's account", async () => {
    await pressButton("Open this account");

    expect(await screen.findByRole("tab", { name: "Discover" })).toBeOnTheScreen();
    expect(adapters.server.getRequests("DELETE /auth/session")).toEqual([]);
  });

  test("can continue with another address", async () => {
    await pressButton("Use another email");

    expect(await screen.findByText("What’s your email?")).toBeOnTheScreen();
  });

  test("revokes the unused session when the user leaves", async () => {
    await pressButton("Use another email");

    expect(adapters.server.getRequests("DELETE /auth/session")).toHaveLength(1);
  });
});

test("a new family reaches the tabs after saving its name", async () => {
  adapters.server.setHandler("PUT /me/family-profile", buildFamily());
  await renderApp(adapters, buildFamily({ displayName: null }));
  await typeText("Your name", "Emma");

  await pressButton("Continue");
  await pressButton("Skip");

  expect(await screen.findByRole("tab", { name: "Discover" })).toBeOnTheScreen();
});

test("a new helper starts in the profile editor", async () => {
  const profile = buildOwnProfile({ verifyStatus: "draft", submission: null });
  adapters.server.setHandler("GET /me/helper-profile", profile);

  await renderApp(adapters, buildHelper({ verifyStatus: "draft" }));

  expect(await screen.findByText("What’s your name?")).toBeOnTheScreen();
});
