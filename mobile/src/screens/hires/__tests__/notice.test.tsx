import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test-utils/controls";
import { buildHire, createHireAdapters, setUpMondayClock } from "../../../test-utils/hires";
import { openHire } from "../../../test-utils/openHire";

const OWN_NOTICE = {
  lastWorkingDay: "2027-02-28",
  givenBy: "helper-1",
  givenAt: "2027-01-10T03:00:00Z",
};

setUpMondayClock();

test("notice is given for the suggested day unless another is chosen", async () => {
  const adapters = createHireAdapters();
  await openHire(adapters);
  await pressButton("Give notice");

  await pressButton("Send notice");

  expect(adapters.server.getRequests("PUT /hires/hire-1/notice")).toMatchObject([
    { body: { lastWorkingDay: "2027-02-28" } },
  ]);
});

test("the giver withdraws a notice after a confirmation", async () => {
  const adapters = createHireAdapters([], buildHire({ notice: OWN_NOTICE }));
  await openHire(adapters);
  await pressButton("Withdraw");

  await pressButton("Yes, withdraw it");

  expect(adapters.server.getRequests("DELETE /hires/hire-1/notice")).toHaveLength(1);
});

test.each([
  ["the other side's notice", { givenBy: "family-1" }],
  ["a notice on its last working day", { lastWorkingDay: "2027-01-11" }],
])("%s cannot be withdrawn", async (_name, overrides) => {
  await openHire(createHireAdapters([], buildHire({ notice: { ...OWN_NOTICE, ...overrides } })));

  expect(screen.queryByRole("button", { name: "Withdraw" })).toBeNull();
});
