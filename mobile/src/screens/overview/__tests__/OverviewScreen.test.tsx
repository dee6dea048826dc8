import { screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { EMPTY_WEEK } from "../../../test-utils/overview";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin } from "../../../test-utils/users";

async function openOverview(overrides: Partial<Schemas["Overview"]> = {}) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /admin/overview", {
    computedAt: "2020-01-15T05:00:00Z",
    weeks: [
      { ...EMPTY_WEEK, startDate: "2020-01-06", familySignUpCount: 7, medianWaitMinutes: 1090 },
      { ...EMPTY_WEEK, startDate: "2020-01-13", familySignUpCount: 3, medianWaitMinutes: 45 },
    ],
    funnel: { signUpCount: 10, chatCount: 6, interviewCount: 3, hireCount: 1 },
    districts: [],
    ...overrides,
  });
  await renderApp(adapters, buildAdmin());
}

test("an admin starts on the overview, which says when it was computed", async () => {
  await openOverview();

  expect(await screen.findByText("Updated 15 Jan 2020, 12:00")).toBeOnTheScreen();
});

test("a funnel step states its count and its share of the sign-ups", async () => {
  await openOverview();

  expect(await screen.findByLabelText("Had an interview: 3, 30%")).toBeOnTheScreen();
});

test("a funnel without sign-ups says so", async () => {
  await openOverview({ funnel: { signUpCount: 0, chatCount: 0, interviewCount: 0, hireCount: 0 } });

  expect(await screen.findByText("No family has signed up in these weeks.")).toBeOnTheScreen();
});

test("a figure shows the newest week beside the one before", async () => {
  await openOverview();

  expect(await screen.findByRole("button", { name: /New families/ })).toHaveTextContent(
    "New familiesWeek before: 73",
  );
});

test("the previous week can be selected", async () => {
  await openOverview();

  await pressButton("Previous week");

  expect(screen.getByRole("button", { name: /New families/ })).toHaveTextContent("New families7");
});

test("a figure opens its value in each week", async () => {
  await openOverview();

  await pressButton(/Median wait/);

  expect(await screen.findByLabelText("6 Jan – 12 Jan: 18 h")).toBeOnTheScreen();
  expect(screen.getByLabelText("13 Jan – 19 Jan: 45 min")).toBeOnTheScreen();
});

test("only a district with more posts than helpers is marked", async () => {
  await openOverview({
    districts: [
      { district: "1039", helperCount: 1, openPostCount: 3 },
      { district: "1004", helperCount: 2, openPostCount: 2 },
    ],
  });

  expect(await screen.findByText(/^Short by/)).toHaveTextContent("Short by 2");
});

test("the sixth district shows on request", async () => {
  const codes = ["1001", "1002", "1003", "1005", "1006", "1004"];
  await openOverview({
    districts: codes.map((district) => ({ district, helperCount: 1, openPostCount: 0 })),
  });

  await pressButton("Show all districts (6)");

  expect(screen.getByLabelText("Bang Rak: Open posts 0, Listed helpers 1")).toBeOnTheScreen();
});

test("the user search is one press away", async () => {
  await openOverview();

  await pressButton("Users");

  expect(await screen.findByRole("heading", { name: "Users" })).toBeOnTheScreen();
});
