import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import type { Handler } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const POLLING_TIMEOUT_MS = 5000;

function buildExport(status: "pending" | "ready" | "failed") {
  const sizeBytes = status === "ready" ? 4_300_000 : null;
  const times = { requestedAt: "2027-01-10T03:00:00Z", expiresAt: "2027-01-13T03:00:00Z" };
  return { export: { status, sizeBytes, ...times } };
}

async function openExport(currentExport: Handler<"GET /me/export">, me = buildFamily()) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /me/export", currentExport);
  await renderApp(adapters, me);
  await pressControl("tab", "More");
  await pressButton("Settings");
  await pressButton("Export my data");
  return adapters;
}

test("a requested archive shows that it is being prepared", async () => {
  const { server } = await openExport({ export: null });
  server.setHandler("POST /me/export", buildExport("pending"));

  await pressButton("Prepare my file");

  expect(await screen.findByText("Preparing your file")).toBeOnTheScreen();
});

test("a pending archive becomes ready without a tap", async () => {
  const { server } = await openExport(buildExport("pending"));
  await screen.findByText("Preparing your file");

  server.setHandler("GET /me/export", buildExport("ready"));

  expect(
    await screen.findByText(/^4\.2 MB/, {}, { timeout: POLLING_TIMEOUT_MS }),
  ).toBeOnTheScreen();
});

test("a ready archive is downloaded with the session's token", async () => {
  const { shareArchive } = await openExport(buildExport("ready"));

  await pressButton("Download");

  expect(shareArchive).toHaveBeenCalledWith(
    "waijai-data.zip",
    "https://api.waijai.test/me/export/archive",
    { Authorization: "Bearer token-family-1" },
  );
});

test("a failed download is shown", async () => {
  const { shareArchive } = await openExport(buildExport("ready"));
  shareArchive.mockRejectedValue(new Error("connection reset"));

  await pressButton("Download");

  expect(await screen.findByText(/^The download did not finish/)).toBeOnTheScreen();
});

test("a failed archive can be requested again", async () => {
  const { server } = await openExport(buildExport("failed"));

  await pressButton("Try again");

  expect(server.getRequests("POST /me/export")).toHaveLength(1);
});

test("a request that does not reach the server shows the error", async () => {
  await openExport({ export: null });

  await pressButton("Prepare my file");

  expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
});

test("a paywalled family is told which text is left out", async () => {
  await openExport({ export: null }, buildFamily({ entitlement: "paywalled" }));

  expect(await screen.findByText(/^Without a subscription/)).toBeOnTheScreen();
});
