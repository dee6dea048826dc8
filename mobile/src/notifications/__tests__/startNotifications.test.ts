import { waitFor } from "@testing-library/react-native";

import { i18n } from "../../i18n";
import { createFakeAdapters } from "../../test-utils/fakes";
import { startSession } from "../../test-utils/startSession";
import { buildHelper } from "../../test-utils/users";

afterEach(() => i18n.changeLanguage("en"));

test("the device's push token is registered with the server", async () => {
  const adapters = createFakeAdapters();
  adapters.pushGateway.getDeviceToken.mockResolvedValue("device-token");

  await startSession(adapters, buildHelper());

  await waitFor(() =>
    expect(adapters.server.getRequests("PUT /me/push-token")[0]?.body).toEqual({
      token: "device-token",
    }),
  );
});

test("sign-in does not wait for a push token", async () => {
  const adapters = createFakeAdapters();
  adapters.pushGateway.getDeviceToken.mockReturnValue(new Promise(() => undefined));

  const { store } = await startSession(adapters, buildHelper());

  expect(store.getState().session.status).toBe("signedIn");
});

test("sign-in does not ask for permission", async () => {
  const adapters = createFakeAdapters();

  await startSession(adapters, buildHelper());

  expect(adapters.localNotifications.requestPermission).not.toHaveBeenCalled();
});

test("a language change renames the channels", async () => {
  const adapters = createFakeAdapters();
  await startSession(adapters, buildHelper());

  await i18n.changeLanguage("th");

  expect(adapters.localNotifications.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ channels: expect.objectContaining({ messages: "ข้อความ" }) }),
  );
});

test("sign-out clears notifications and reminders", async () => {
  const adapters = createFakeAdapters();
  const clearAll = jest.spyOn(adapters.localNotifications, "clearAll");
  const { sessionManager } = await startSession(adapters, buildHelper());

  await sessionManager.signOut();

  expect(clearAll).toHaveBeenCalled();
});

test("closing the app keeps its reminders", async () => {
  const adapters = createFakeAdapters();
  const clearAll = jest.spyOn(adapters.localNotifications, "clearAll");
  const { stopApp } = await startSession(adapters, buildHelper());

  stopApp();

  expect(clearAll).not.toHaveBeenCalled();
});

test("sign-in registers the background task", async () => {
  const adapters = createFakeAdapters();

  await startSession(adapters, buildHelper());

  expect(adapters.backgroundTask.register).toHaveBeenCalled();
});

test("sign-out unregisters the background task", async () => {
  const adapters = createFakeAdapters();
  const { sessionManager } = await startSession(adapters, buildHelper());

  await sessionManager.signOut();

  expect(adapters.backgroundTask.unregister).toHaveBeenCalled();
});
