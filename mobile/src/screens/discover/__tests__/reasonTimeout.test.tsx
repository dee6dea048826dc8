import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildHelperCard } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

test("the app waits for a reason longer than the 28 s that the server may take", async () => {
  const adapters = createFakeAdapters();
  const match = { score: 0, isSameDistrict: false, isWithinBudget: false, sharedLanguages: [] };
  adapters.server.setHandler("GET /recommendations", {
    items: [{ helper: buildHelperCard("Mali"), match }],
    referencePost: null,
  });
  adapters.server.setHandler("GET /recommendations/mali/reason", { reason: "Lives nearby." });
  const timeoutsByUrl = new Map<string | undefined, number | undefined>();
  adapters.server.httpClient.interceptors.request.use((config) => {
    timeoutsByUrl.set(config.url, config.timeout);
    return config;
  });
  await renderApp(adapters, buildFamily());

  await pressControl("radio", "Top 10");
  await screen.findByText("Lives nearby.");

  expect(timeoutsByUrl.get("/recommendations/mali/reason")).toBe(35_000);
});
