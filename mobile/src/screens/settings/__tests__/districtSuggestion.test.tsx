import { screen } from "@testing-library/react-native";

import type { Coordinates } from "../../../adapters/platform";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const SAVE_ROUTE = "PUT /me/family-profile";
const SIAM_SQUARE = { latitude: 13.7445, longitude: 100.533 };

/** A `position` of null is a declined location permission. */
async function requestSuggestion(position: Coordinates | null) {
  const adapters = createFakeAdapters();
  adapters.locator.requestPosition.mockResolvedValue(position);
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "More");
  await pressButton("Settings");
  await pressButton("Family profile");
  await pressButton(/^District,/);
  await pressButton("Suggest from my location");
  return adapters.server;
}

test("a confirmed suggestion is saved as a district code, without coordinates", async () => {
  const server = await requestSuggestion(SIAM_SQUARE);

  await pressButton("Use Pathum Wan");
  await pressButton("Save");

  expect(server.getRequests(SAVE_ROUTE)[0]?.body).toEqual({
    displayName: "Emma",
    district: "1007",
    householdNote: "",
  });
});

test("an unconfirmed suggestion leaves the district unchanged", async () => {
  await requestSuggestion(SIAM_SQUARE);

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "District, Watthana" })).toBeOnTheScreen();
});

test("after location is declined, the district is chosen from the list", async () => {
  await requestSuggestion(null);
  await screen.findByText("We can’t see your location. Choose your district below.");

  await pressControl("radio", "Sathon");

  expect(screen.getByRole("button", { name: "District, Sathon" })).toBeOnTheScreen();
});
