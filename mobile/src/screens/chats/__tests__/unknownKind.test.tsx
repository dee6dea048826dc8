import { screen } from "@testing-library/react-native";

import type { Message } from "../../../api/types";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { openChat } from "../../../test-utils/openChat";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

function serveUnknownKind() {
  const adapters = createFakeAdapters();
  const message = { ...buildMessage(1), kind: "a_later_kind" } as unknown as Message;
  serveChat(adapters, [message], { lastMessage: message });
  return adapters;
}

test("the list of chats asks for an update to show a row of an unknown kind", async () => {
  await renderApp(serveUnknownKind(), buildFamily());

  await pressControl("tab", /Chats/);

  expect(await screen.findByText("Update the app to see this.")).toBeOnTheScreen();
});

test("a timeline row of an unknown kind leads to the store", async () => {
  const adapters = serveUnknownKind();
  await openChat(adapters);

  await pressButton(/Update the app to see this/);

  expect(adapters.openAppStore).toHaveBeenCalled();
});
