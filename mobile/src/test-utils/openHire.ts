import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "./controls";
import type { FakeAdapters } from "./fakes";
import { renderApp } from "./renderApp";
import { buildHelper } from "./users";

/** Renders the app and opens the screen of the first hire. */
export async function openHire(adapters: FakeAdapters, me = buildHelper()) {
  await renderApp(adapters, me);
  await pressControl("tab", "Tasks");
  await pressButton(/Terms of the hire/);
  await screen.findByText("Agreed terms");
}
