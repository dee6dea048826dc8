import { act, screen, waitFor } from "@testing-library/react-native";

import type { Me } from "../../api/types";
import { i18n } from "../../i18n";
import { writeQueued } from "../../store/outboxSlice";
import { meChanged } from "../../store/sessionSlice";
import { pressButton, pressControl } from "../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../test-utils/fakes";
import { renderApp } from "../../test-utils/renderApp";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

test("a language chosen on another phone is applied", async () => {
  await renderApp(adapters, buildFamily());
  adapters.server.setHandler("GET /me", { ...buildFamily(), uiLang: "fr" });

  await act(async () => adapters.server.sendEvent("me.updated", {}));

  expect(await screen.findByRole("tab", { name: "Plus" })).toBeOnTheScreen();
});

test("an unsent choice is not replaced by the account's language", async () => {
  const { store } = await startSession(adapters, buildFamily());
  store.dispatch(writeQueued({ kind: "languages", languages: { uiLang: "lo" } }));

  store.dispatch(meChanged({ ...buildFamily(), uiLang: "fr" }));

  expect(store.getState().preferences.uiLang).toBe("lo");
});

describe("a sign-in to an account in Thai", () => {
  beforeEach(async () => {
    const me: Me = { ...buildFamily(), uiLang: "th" };
    adapters.server.setHandler("POST /auth/google", { token: "token", me });
    adapters.server.setHandler("GET /me", me);
    await renderApp(adapters);
  });

  async function chooseFrench() {
    await pressButton("App language, English");
    await pressControl("radio", /Français/);
  }

  async function signIn() {
    await pressButton(i18n.t("welcome.haveAccount"));
    await pressButton(i18n.t("signIn.google"));
    await screen.findAllByRole("tab");
  }

  test("applies Thai if no language was chosen on Welcome", async () => {
    await signIn();

    expect(i18n.language).toBe("th");
  });

  test("keeps a language chosen on Welcome", async () => {
    await chooseFrench();

    await signIn();

    expect(i18n.language).toBe("fr");
  });

  test("saves a language chosen on Welcome to the account", async () => {
    await chooseFrench();

    await signIn();

    await waitFor(() =>
      expect(adapters.server.getRequests("PATCH /me")[0]?.body).toEqual({ uiLang: "fr" }),
    );
  });
});
