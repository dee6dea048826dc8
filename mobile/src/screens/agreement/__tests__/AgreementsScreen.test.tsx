import { screen } from "@testing-library/react-native";

import type { Agreement } from "../../../api/agreements";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildAgreement, buildPage } from "../../../test-utils/hires";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

const UNTRANSLATED_AGREEMENT = buildAgreement({ notes: "Lunch" });

async function openAgreements(agreements: Agreement[]) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /agreements", buildPage(agreements));
  await renderApp(adapters, buildHelper());
  await pressControl("tab", "More");
  await pressButton("Agreements");
  return adapters;
}

async function openAgreement(agreement: Agreement) {
  const adapters = await openAgreements([agreement]);
  await pressButton(/^Emma$/);
  return adapters;
}

test("a user without a hire is told where agreements come from", async () => {
  await openAgreements([]);

  expect(await screen.findByText("No agreements yet")).toBeOnTheScreen();
});

test("the listed agreement is shared when the server cannot be reached", async () => {
  const { sharePdf } = await openAgreement(buildAgreement());

  await pressButton("Share or print");

  expect(sharePdf).toHaveBeenCalledWith(expect.any(String), expect.stringContaining("Emma"));
});

test("sharing asks first while the notes are not translated", async () => {
  const { sharePdf } = await openAgreement(UNTRANSLATED_AGREEMENT);

  await pressButton("Share or print");

  expect(await screen.findByText("The notes are not translated yet")).toBeOnTheScreen();
  expect(sharePdf).not.toHaveBeenCalled();
});

test("an agreement can be shared without its translation", async () => {
  const { sharePdf } = await openAgreement(UNTRANSLATED_AGREEMENT);
  await pressButton("Share or print");

  await pressButton("Share anyway");

  expect(sharePdf).toHaveBeenCalledTimes(1);
});

test("sharing uses a translation that arrived after the list", async () => {
  const { server, sharePdf } = await openAgreement(UNTRANSLATED_AGREEMENT);
  const agreement = buildAgreement({ notes: "Lunch" }, { notesTranslation: "มื้อกลางวัน" });
  server.setHandler("GET /hires/hire-1/agreement", agreement);

  await pressButton("Share or print");

  expect(sharePdf).toHaveBeenCalledWith(expect.any(String), expect.stringContaining("มื้อกลางวัน"));
});
