import { act, fireEvent, screen } from "@testing-library/react-native";

import { createJsonStorage } from "../../../offline/jsonStorage";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

async function pressControl(role: "button" | "tab" | "switch", name: string) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

/** Every route that a test does not handle is a network error. */
async function openSettings(adapters = createFakeAdapters()) {
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "More");
  await pressControl("button", "Settings");
  return adapters;
}

test("the account card under More opens the family profile", async () => {
  const family = buildFamily();
  await renderApp(createFakeAdapters(), family);
  await pressControl("tab", "More");

  const email = await screen.findByText(family.email);
  await act(async () => void fireEvent.press(email));

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});

test("a toggle changes before the server answers", async () => {
  const { server } = await openSettings();
  server.setHandler("PATCH /me", () => new Promise(() => undefined));

  await pressControl("switch", "Task updates");

  expect(screen.getByRole("switch", { name: "Task updates" })).not.toBeChecked();
});

test("a toggle that cannot be saved reverts and says so", async () => {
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
  adapters.server.setHandler("GET /restricted-users", { items: [{}, {}], nextCursor });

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

  await pressControl("button", "Sign out");

  expect(await screen.findByText(/^1 message or task update is not sent/)).toBeOnTheScreen();
});

test("a failed profile save keeps the typed name", async () => {
  await openSettings();
  await pressControl("button", "Family profile");
  fireEvent.changeText(await screen.findByLabelText("Your name"), "Emily");

  await pressControl("button", "Save");

  expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Emily");
});

test("a failed deletion shows the error and reconnects the session", async () => {
  const { socket, tokenStorage } = await openSettings();
  await pressControl("button", "Delete account");
  await pressControl("button", "Delete account");
  jest.mocked(socket.connect).mockClear();

  await pressControl("button", "Delete for good");

  expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
  expect(socket.connect).toHaveBeenCalledWith(await tokenStorage.readToken());
});
