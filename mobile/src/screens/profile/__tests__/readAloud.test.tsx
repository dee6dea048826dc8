import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildOwnProfile } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

let adapters: FakeAdapters;

async function openStep(label: RegExp, voiceLanguages = ["en"]) {
  adapters = createFakeAdapters();
  adapters.speech.listLanguages.mockResolvedValue(voiceLanguages);
  adapters.server.setHandler("GET /me/helper-profile", buildOwnProfile());
  await renderApp(adapters, buildHelper({ verifyStatus: "pending" }));
  await pressButton("Edit profile");
  await pressButton(label);
}

test("the video step is read aloud with its example", async () => {
  await openStep(/^Video/);

  await pressButton("Read aloud");

  expect(adapters.speech.speak).toHaveBeenCalledWith(
    expect.stringMatching(/^Your introduction video\n.*Hello, my name is Mali/s),
    "en",
  );
});

test("leaving a step stops its speech", async () => {
  await openStep(/^Video/);
  await pressButton("Read aloud");
  adapters.speech.stop.mockClear();

  await pressButton("Done");

  expect(adapters.speech.stop).toHaveBeenCalledTimes(1);
});

test("a phone without a voice for the language has no button", async () => {
  await openStep(/^Video/, ["th"]);

  expect(screen.queryByRole("button", { name: "Read aloud" })).toBeNull();
});
