import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildHelperCard } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const REASON = "Lives near you and speaks English";

async function openCard({ isRecommended }: { isRecommended: boolean }) {
  const adapters = createFakeAdapters();
  const items = [{ helper: buildHelperCard("Mali"), isRecommended }];
  adapters.server.setHandler("GET /feed", { items, nextCursor: null });
  adapters.server.setHandler("GET /recommendations/mali/reason", { reason: REASON });
  await renderApp(adapters, buildFamily());
  await screen.findByText("Mali");
}

test("a card shows the age, the experience and the salary", async () => {
  await openCard({ isRecommended: false });

  expect(screen.getByText("34")).toBeOnTheScreen();
  expect(screen.getByText("8 yrs experience")).toBeOnTheScreen();
  expect(screen.getByText("฿16,000")).toBeOnTheScreen();
});

test("a helper who is not recommended has no badge", async () => {
  await openCard({ isRecommended: false });

  expect(screen.queryByText("Recommended")).toBeNull();
});

test("a recommended helper's card shows the reason", async () => {
  await openCard({ isRecommended: true });

  expect(await screen.findByText(REASON)).toBeOnTheScreen();
});

test("a loading indicator shows until the first page arrives", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /feed", () => new Promise(() => undefined));

  await renderApp(adapters, buildFamily());

  await screen.findByRole("tab", { name: "Discover" });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});
