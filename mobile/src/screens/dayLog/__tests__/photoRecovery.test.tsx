import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../test-utils/controls";
import { buildLogEntry } from "../../../test-utils/dayLogs";
import { buildHire, createHireAdapters, setUpMondayClock } from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

setUpMondayClock();

/** Opens the log of "hire-1" after Android killed the app behind the camera of `pickerId`. */
async function openLogAfterRestart(pickerId: string) {
  const adapters = createHireAdapters([], buildHire());
  adapters.server.setHandler("GET /hires/hire-1/log", { entries: [buildLogEntry()] });
  adapters.server.setHandler("GET /hires/hire-1/guide", { entries: [] });
  const photo = { kind: "photo", uri: "file:///photo.jpg", durationSeconds: null } as const;
  adapters.mediaCapture.recoverPickedMedia.mockResolvedValue(photo);
  const chats = { drafts: {}, isAutoTranslated: {}, pendingReads: {}, openPhotoPickerId: pickerId };
  await adapters.storage.setItem("waijai:1:helper-1:chats", JSON.stringify(chats));
  await renderApp(adapters, buildHelper());
  await pressControl("tab", "Tasks");
  await pressButton("Day log");
  return adapters.mediaCapture;
}

test("a recovered photo returns to a new entry of its hire", async () => {
  await openLogAfterRestart("dayLog:hire-1:new");

  await pressButton("Record: Photo");

  expect(await screen.findByRole("button", { name: "Delete photo" })).toBeOnTheScreen();
});

test("the log of another hire recovers no photo", async () => {
  const mediaCapture = await openLogAfterRestart("dayLog:hire-2:new");

  await pressButton("Record: Photo");

  expect(mediaCapture.recoverPickedMedia).not.toHaveBeenCalled();
});

test("the edit of another entry recovers no photo", async () => {
  const mediaCapture = await openLogAfterRestart("dayLog:hire-1:new");

  await pressButton(/Breakfast/);

  expect(mediaCapture.recoverPickedMedia).not.toHaveBeenCalled();
});
