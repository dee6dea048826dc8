import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { buildApiError, type Handler } from "../../../test-utils/fakes/server";
import { buildEntry } from "../../../test-utils/guides";
import {
  buildHire,
  buildPage,
  createHireAdapters,
  setUpMondayClock,
} from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const CHILD = buildEntry({
  name: "Leo",
  ageYears: 4,
  allergies: "Peanuts",
  allergiesTranslations: { my: "မြေပဲ" },
});
const CONTACT = buildEntry({ kind: "contact", name: "Dr Anan", phoneNumber: "080 000 0000" });
const NOTE = buildEntry({ kind: "note", topic: "pets", text: "Feed the cat" });

setUpMondayClock();

async function openGuide(
  guideHandler: Handler<"GET /hires/hire-1/guide">,
  me = buildFamily(),
  hire = buildHire(),
) {
  const adapters = createHireAdapters();
  adapters.server.setHandler("GET /hires", buildPage([hire]));
  adapters.server.setHandler("GET /hires/hire-1/guide", guideHandler);
  await renderApp(adapters, me);
  await pressControl("tab", "Tasks");
  await pressButton(/Household guide/);
  return adapters.server;
}

describe("the family", () => {
  test.each([
    {
      entry: CHILD,
      name: "Leo",
      collection: "children",
      label: "First name",
      text: "Leon",
      expected: { name: "Leon", ageYears: 4 },
    },
    {
      entry: CONTACT,
      name: "Dr Anan",
      collection: "contacts",
      label: "Who is this?",
      text: "Doctor",
      expected: { text: "Doctor" },
    },
    {
      entry: NOTE,
      name: "Pets",
      collection: "notes",
      label: "Note",
      text: "Walk the dog",
      expected: { topic: "pets", text: "Walk the dog" },
    },
  ] as const)(
    "edits an entry of $collection",
    async ({ entry, name, collection, label, text, expected }) => {
      const server = await openGuide({ entries: [entry] });
      await pressButton(`Edit ${name}`);
      await typeText(label, text);

      await pressButton("Save");

      expect(server.getRequests(`PUT /hires/hire-1/guide/${collection}/entry-1`)).toMatchObject([
        { body: expected },
      ]);
    },
  );

  test("sees the saved entry at once", async () => {
    const server = await openGuide({ entries: [NOTE] });
    server.setHandler("PUT /hires/hire-1/guide/notes/entry-1", {
      entries: [{ ...NOTE, text: "Walk the dog" }],
    });
    await pressButton("Edit Pets");

    await pressButton("Save");

    expect(await screen.findByText("Walk the dog")).toBeOnTheScreen();
  });

  test("keeps the typed text after a failed save", async () => {
    await openGuide({ entries: [] });
    await pressButton("Add to the guide");
    await pressButton("Add a house note");
    await typeText("Note", "Shoes off");

    await pressButton("Save");

    expect(await screen.findByText(/can’t reach Waijai/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Shoes off")).toBeOnTheScreen();
  });

  test("cannot save a child of 18", async () => {
    await openGuide({ entries: [] });
    await pressButton("Add a child");
    await pressButton(/^Birth month/);
    await pressControl("radio", "January");
    await typeText("Birth year", "2009");

    await pressButton("Save");

    expect(screen.getByText("Enter the 4-digit year, for a child under 18.")).toBeOnTheScreen();
  });

  test("deletes an entry after a confirmation", async () => {
    const server = await openGuide({ entries: [NOTE] });
    server.setHandler("DELETE /hires/hire-1/guide/entries/entry-1", { entries: [] });
    await pressButton("Edit Pets");
    await pressButton("Delete");

    await pressButton("Delete");

    expect(await screen.findByText("Tell your helper about your home")).toBeOnTheScreen();
  });
});

describe("the helper", () => {
  test("reads an allergy in her language without a tap", async () => {
    await openGuide({ entries: [CHILD] }, { ...buildHelper(), chatLang: "my" });

    expect(await screen.findByText("မြေပဲ")).toBeOnTheScreen();
  });

  test("dials a contact's number without its separators", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openGuide({ entries: [CONTACT] }, buildHelper());

    await pressButton("Call Dr Anan");

    expect(openUrl).toHaveBeenLastCalledWith("tel:0800000000");
  });

  test("is told that the guide is closed", async () => {
    await openGuide(() => Promise.reject(buildApiError(403, "guide_closed")), buildHelper());

    expect(await screen.findByText("This guide is closed")).toBeOnTheScreen();
  });
});

describe("after a report", () => {
  test("the reporting family can still edit a child", async () => {
    await openGuide({ entries: [CHILD] }, buildFamily(), buildHire({ visibility: "hidden" }));

    expect(await screen.findByRole("button", { name: "Edit Leo" })).toBeOnTheScreen();
  });

  test("the reported family can neither edit nor delete", async () => {
    await openGuide({ entries: [CHILD] }, buildFamily(), buildHire({ visibility: "unavailable" }));

    await screen.findByText(/The guide can’t be changed/);
    expect(screen.queryByRole("button", { name: /(Edit|Delete) Leo/ })).toBeNull();
  });

  test("the reported helper reads the allergies without the children's section", async () => {
    await openGuide({ entries: [{ ...CHILD, ageYears: null }], isPartial: true }, buildHelper());

    await screen.findByText("Peanuts");
    expect(screen.queryByText("Children")).toBeNull();
  });
});
