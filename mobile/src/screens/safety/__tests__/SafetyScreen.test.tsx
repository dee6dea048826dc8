import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createFakeAdapters } from "../../../test-utils/fakes";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

/** The fake server answers nothing but `GET /me`: every other request is a network error. */
async function openSafetyScreen() {
  await renderApp(createFakeAdapters(), buildHelper());
  fireEvent.press(await screen.findByRole("tab", { name: "More" }));
  fireEvent.press(await screen.findByRole("button", { name: "Safety" }));
}

test.each([
  ["Call police", "tel:191"],
  ["Ambulance", "tel:1669"],
  ["Fire", "tel:199"],
  ["Social assistance", "tel:1300"],
  ["Labour protection", "tel:1546"],
  ["Work permits", "tel:1694"],
])("%s dials %s without the server", async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openSafetyScreen();

  fireEvent.press(await screen.findByRole("button", { name: new RegExp(label) }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("a device without a dialler shows the number", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("no handler for tel:"));
  await openSafetyScreen();

  fireEvent.press(await screen.findByRole("button", { name: "Call police 191" }));

  expect(await screen.findByText(/Dial 191 on a phone/)).toBeOnTheScreen();
});

test.each([
  "No harassment or threats",
  "Nobody is put in danger",
  "Be who you say you are",
  "Pay in full and on time",
  "A helper never pays a fee",
  "A helper keeps their own documents",
])("the rules that a warning links to include “%s”", async (rule) => {
  await openSafetyScreen();

  expect(await screen.findByText(rule)).toBeOnTheScreen();
});

async function openFraudWarning() {
  const adapters = createFakeAdapters();
  await renderApp(adapters, buildHelper());
  await screen.findByRole("tab", { name: "More" });
  const target = { screen: "Safety", warningReason: "fraud" } as const;
  await act(async () => adapters.localNotifications.press({ target, action: null }));
}

test("a warning opens the screen with its reason", async () => {
  await openFraudWarning();

  expect(await screen.findByText(/You have a warning: Fraud/)).toBeOnTheScreen();
});

test("a fraud warning shows the general rule against cheating", async () => {
  await openFraudWarning();

  const warning = within(await screen.findByTestId("warning"));
  expect(warning.getByText("Never cheat anyone")).toBeOnTheScreen();
});
