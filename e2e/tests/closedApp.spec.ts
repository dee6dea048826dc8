import { callApi } from "../support/api";
import { openAppAtChat } from "../support/chats";
import { expect, test } from "../support/fixtures";
import { pressButton, pressExactButton } from "../support/navigation";
import { createEmptyPair } from "../support/pairs";
import { reportAppVersion } from "../support/versions";

test("a caller whose callee has no connection is told so and leaves a message", async ({
  openApp,
}) => {
  const pair = await createEmptyPair();
  const page = await openAppAtChat(openApp, pair.family);

  await pressExactButton({ page }, "Call");

  await expect(page.getByText(/doesn’t have Waijai open/)).toBeVisible();
  await pressButton({ page }, "Send a message");
  await expect(page.getByRole("textbox")).toBeVisible();
  expect(await callApi(pair.helper, "GET", "/notifications")).toMatchObject({
    items: [{ kind: "missed_call" }],
  });
});

test("an app below the server's minimum version shows the update screen", async ({ openApp }) => {
  const { helper } = await createEmptyPair();

  const page = await openApp(helper, {
    preparePage: (newPage) => reportAppVersion(newPage, "1.0.9"),
  });

  await expect(page.getByRole("button", { name: "Update Waijai" })).toBeVisible();
});
