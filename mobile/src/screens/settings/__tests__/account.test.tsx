import { screen } from "@testing-library/react-native";

import {
  pressButton,
  pressControl,
  pressSheetButton,
  typeText,
} from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const NEW_EMAIL = "new@example.com";

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = createFakeAdapters();
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "More");
  await pressButton("Settings");
});

describe("a change of address", () => {
  async function requestCode() {
    await pressButton(/Change email/);
    await typeText("New email address", NEW_EMAIL);
    await pressButton("Email me a code");
  }

  test("shows an address in use at its field", async () => {
    adapters.server.setHandler("POST /me/email/request", () =>
      Promise.reject(buildApiError(409, "email_taken")),
    );

    await requestCode();

    expect(await screen.findByText(/^Another Waijai account uses this address/)).toBeOnTheScreen();
  });

  test("keeps the session after a wrong code", async () => {
    adapters.server.setHandler("POST /me/email/request", undefined);
    adapters.server.setHandler("PUT /me/email", () =>
      Promise.reject(buildApiError(401, "invalid_code")),
    );
    await requestCode();

    await typeText("6-digit code", "042917");

    expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
  });

  test("returns to Settings with the new address", async () => {
    adapters.server.setHandler("POST /me/email/request", undefined);
    adapters.server.setHandler("PUT /me/email", { ...buildFamily(), email: NEW_EMAIL });
    await requestCode();

    await typeText("6-digit code", "042917");

    expect(await screen.findByRole("button", { name: /Change email/ })).toHaveTextContent(
      /new@example.com/,
    );
  });
});

describe("the signed-in phones", () => {
  beforeEach(async () => {
    const lastUsedAt = "2025-01-03T00:00:00Z";
    adapters.server.setHandler("GET /me/sessions", {
      items: [
        { id: "session-1", deviceName: "iPhone", isCurrent: true, lastUsedAt },
        { id: "session-2", deviceName: null, isCurrent: false, lastUsedAt },
      ],
      nextCursor: null,
    });
    await pressButton("Signed-in phones");
  });

  test("another one is signed out by its id", async () => {
    await pressButton("Sign out Unnamed phone");

    await pressSheetButton("Sign out");

    expect(adapters.server.getRequests("DELETE /me/sessions/session-2")).toHaveLength(1);
  });

  test("this one signs out as it does from Settings", async () => {
    await pressButton("Sign out iPhone");

    await pressSheetButton("Sign out");

    expect(await screen.findByText("I already have an account")).toBeOnTheScreen();
  });
});
