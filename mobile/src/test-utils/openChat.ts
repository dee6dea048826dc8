import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "./controls";
import type { FakeAdapters } from "./fakes";
import { renderApp } from "./renderApp";
import { buildFamily } from "./users";

/** Renders the app and opens the chat whose row in the list matches `rowName`. */
export async function openChat(adapters: FakeAdapters, me = buildFamily(), rowName = /Mali/) {
  const app = await renderApp(adapters, me);
  await pressControl("tab", /Chats/);
  await pressButton(rowName);
  await screen.findByRole("button", { name: /Chat options/ });
  return app;
}
