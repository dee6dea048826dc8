import { screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildOwnProfile } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

async function openStatus(overrides: Partial<Schemas["OwnHelperProfile"]>) {
  const adapters = createFakeAdapters();
  const profile = buildOwnProfile(overrides);
  adapters.server.setHandler("GET /me/helper-profile", profile);
  await renderApp(adapters, buildHelper({ verifyStatus: profile.verifyStatus }));
  await pressControl("tab", "Profile");
}

const REJECTION = {
  verifyStatus: "rejected",
  reviewedAt: "2027-01-08T03:00:00Z",
  rejectionReason: "id_unreadable",
  reviewNote: "Too dark",
} as const;

test.each([
  ["pending", {}, "Pending"],
  ["approved", { verifyStatus: "approved" }, "New families can find you."],
  ["rejected", REJECTION, "Not approved yet"],
] as const)(
  "the Profile tab says that a profile is %s",
  async (_status, overrides, expectedText) => {
    await openStatus(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test("a rejection shows its reason and the admin's note", async () => {
  await openStatus(REJECTION);

  expect(await screen.findByText("ID photo is hard to read")).toBeOnTheScreen();
  expect(screen.getByText("Too dark")).toBeOnTheScreen();
});

test.each(["Chats", "Tasks"])("a helper under review keeps her %s tab", async (name) => {
  await openStatus({ verifyStatus: "pending" });

  expect(screen.getByRole("tab", { name })).toBeOnTheScreen();
});

test("a failed background check is not called something to fix", async () => {
  await openStatus({ ...REJECTION, rejectionReason: "background_check_failed" });

  expect(await screen.findByText("We can’t approve your profile, Mali")).toBeOnTheScreen();
});

test("a failed background check offers the contact page", async () => {
  await openStatus({ ...REJECTION, rejectionReason: "background_check_failed" });

  expect(await screen.findByRole("button", { name: "Contact us" })).toBeOnTheScreen();
});
