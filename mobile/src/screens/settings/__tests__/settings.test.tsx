import { act, screen, waitFor } from "@testing-library/react-native";

import type { Me } from "../../../api/types";
import { createJsonStorage } from "../../../offline/jsonStorage";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildUserSummary } from "../../../test-utils/users";

/** Every route that a test does not handle is a network error. */
async function openSettings(adapters = createFakeAdapters()) {
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "More");
  await pressButton("Settings");
  return adapters;
}

test("the account card under More opens the family profile", async () => {
  const family = buildFamily();
  await renderApp(createFakeAdapters(), family);
  await pressControl("tab", "More");

  await pressButton(new RegExp(family.email!));

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});

test("a toggle changes before the server answers", async () => {
  const { server } = await openSettings();
  server.setHandler("PATCH /me", () => new Promise(() => undefined));

  await pressControl("switch", "Task updates");

  expect(screen.getByRole("switch", { name: "Task updates" })).not.toBeChecked();
});

test.each([
  ["Messages", "notifyMessages"],
  ["Task updates", "notifyTasks"],
  ["Matches and offers", "notifyMatches"],
  ["Email me what I missed", "notifyByMail"],
])("turning “%s” off sends %s=false", async (label, fieldName) => {
  const { server } = await openSettings();

  await pressControl("switch", label);

  expect(server.getRequests("PATCH /me").at(-1)?.body).toEqual({ [fieldName]: false });
});

test("a toggle that cannot be saved is reverted", async () => {
  await openSettings();

  await pressControl("switch", "Task updates");

  expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Task updates" })).toBeChecked();
});

test.each([
  [null, "2"],
  ["cursor-1", "2+"],
])("with nextCursor=%s the blocked users row shows %s", async (nextCursor, expectedCount) => {
  const adapters = createFakeAdapters();
  const restriction = {
    user: buildUserSummary(),
    isBlocked: true,
    isHidden: false,
    restrictedAt: "2027-01-10T02:00:00Z",
  };
  adapters.server.setHandler("GET /restricted-users", {
    items: [restriction, restriction],
    nextCursor,
  });

  await openSettings(adapters);

  expect(await screen.findByText(expectedCount)).toBeOnTheScreen();
});

test("sign-out warns about unsent writes", async () => {
  const adapters = createFakeAdapters();
  await createJsonStorage(adapters.storage, "family-1").write("outbox", [
    {
      kind: "message",
      chatId: "chat-1",
      text: "Hello",
      id: "client-1",
      createdAt: "2027-01-01T00:00:00Z",
      errorCode: "blocked",
    },
  ]);
  await openSettings(adapters);

  await pressButton("Sign out");

  expect(await screen.findByText(/^1 message or change is not sent/)).toBeOnTheScreen();
});

test("a failed profile save keeps the typed name", async () => {
  await openSettings();
  await pressButton("Family profile");
  await typeText("Your name", "Emily");

  await pressButton("Save");

  expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Emily");
});

test("a failed deletion reconnects the session", async () => {
  const { socket, tokenStorage } = await openSettings();
  await pressButton("Delete account");
  await pressButton("Delete account");
  jest.mocked(socket.connect).mockClear();

  await pressButton("Delete for good");

  expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
  expect(socket.connect).toHaveBeenCalledWith(await tokenStorage.readToken());
});

test("a confirmed deletion returns to the welcome screen", async () => {
  const { server } = await openSettings();
  server.setHandler("DELETE /me", undefined);
  await pressButton("Delete account");
  await pressButton("Delete account");

  await pressButton("Delete for good");

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
});

test("a saved profile returns to the settings", async () => {
  const { server } = await openSettings();
  server.setHandler("PUT /me/family-profile", buildFamily({ displayName: "Emily" }));
  await pressButton("Family profile");
  await typeText("Your name", "Emily");

  await pressButton("Save");

  expect(await screen.findByText("Language and display")).toBeOnTheScreen();
});

test.each([
  ["name_reserved", "Choose another name. This one could be mistaken for a Waijai label."],
  ["name_has_contact_details", "Leave phone numbers, links and chat ids out of your name."],
])("a name rejected as %s is marked in its field", async (code, message) => {
  const { server } = await openSettings();
  server.setHandler("PUT /me/family-profile", () => Promise.reject(buildApiError(422, code)));
  await pressButton("Family profile");

  await pressButton("Save");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText("A first name or nickname is enough.")).toBeNull();
});

test("a new chat language is sent to the server", async () => {
  const { server } = await openSettings();
  await pressButton(/^Chat language/);

  await pressControl("radio", /Korean/);

  expect(server.getRequests("PATCH /me").at(-1)?.body).toEqual({ chatLang: "ko" });
});

test("a language chosen offline is sent after reconnecting", async () => {
  const { server } = await openSettings();
  await pressButton(/^Chat language/);
  await pressControl("radio", /Korean/);
  const handleUpdate = jest.fn((): Me => ({ ...buildFamily(), chatLang: "ko" }));
  server.setHandler("PATCH /me", handleUpdate);

  await act(async () => server.sendEvent("connected"));

  await waitFor(() =>
    expect(handleUpdate).toHaveBeenCalledWith(
      expect.objectContaining({ body: { chatLang: "ko" } }),
    ),
  );
});

test("a phone number in the household note shows a warning", async () => {
  await openSettings();
  await pressButton("Family profile");

  await typeText("About your household (optional)", "Call 081 234 5678");

  expect(screen.getByText(/^This looks like a phone number/)).toBeOnTheScreen();
});

test("the theme row shows the chosen theme", async () => {
  await openSettings();
  await pressButton(/^Theme/);

  await pressControl("radio", "Dark");

  expect(screen.getByRole("button", { name: /^Theme/ })).toHaveTextContent(/Dark/);
});

test("without exact alarms, a row opens the phone's setting", async () => {
  const adapters = createFakeAdapters();
  adapters.localNotifications.hasExactAlarms.mockResolvedValue(false);
  await openSettings(adapters);

  await pressButton(/Get reminders on time/);

  expect(adapters.localNotifications.openExactAlarmSettings).toHaveBeenCalled();
});
