import { randomUUID } from "node:crypto";

import { addDays, getBangkokToday } from "../../mobile/src/domain/dates";
import { callApi } from "../support/api";
import { addLogEntry, openDayLog } from "../support/dayLogs";
import { LOG_ROWS } from "../support/hireRows";
import type { HiredPair } from "../support/hires";
import { addChild, createWorkedPair } from "../support/household";
import { pressButton } from "../support/navigation";
import { chooseFromGallery, SAMPLE_DOCUMENT_PATH } from "../support/profileEditor";
import { type Scenario, signInAs } from "../support/scenarios";

// The phone's clock is set to yesterday afternoon, since the server accepts no future entry.
const buildTime = (clockTime: string) => `${addDays(getBangkokToday(), -1)}T${clockTime}:00+07:00`;
const AFTERNOON: Scenario["options"] = {
  preparePage: (page) => page.clock.install({ time: buildTime("13:28") }),
};

async function addMorning(pair: HiredPair) {
  const { family, helper } = pair;
  await addChild(pair);
  await addLogEntry(family, pair, {
    kind: "medicine",
    occurredAt: buildTime("07:15"),
    note: "Paracetamol, 5 ml",
  });
  await addLogEntry(helper, pair, { kind: "arrival", occurredAt: buildTime("07:56") });
  await addLogEntry(helper, pair, {
    kind: "play",
    occurredAt: buildTime("09:40"),
    detail: "outside",
  });
  await addLogEntry(helper, pair, {
    kind: "meal",
    occurredAt: buildTime("11:45"),
    detail: "ate_all",
  });
  await addLogEntry(helper, pair, { kind: "nappy", occurredAt: buildTime("12:20") });
  await addLogEntry(helper, pair, { kind: "nap", occurredAt: buildTime("12:40") });
}

async function addMorningWithSibling(pair: HiredPair) {
  await addMorning(pair);
  const path = `/hires/${pair.hireId}/guide/children/${randomUUID()}`;
  await callApi(pair.family, "PUT", path, { name: "Isla", ageYears: 8 });
}

export const dayLogScenarios: Scenario[] = [
  {
    name: "day-log-helper",
    ...signInAs("helper", createWorkedPair, addMorning),
    options: AFTERNOON,
    open: openDayLog,
    request: { path: /\/log$/, emptyBody: { entries: [] } },
    rows: LOG_ROWS,
  },
  {
    name: "day-log-family-photo",
    ...signInAs("family", createWorkedPair, addMorningWithSibling),
    options: AFTERNOON,
    async open(context) {
      const { page, t } = context;
      await openDayLog(context);
      await pressButton(context, t("log.add"));
      await page.getByRole("checkbox", { name: t("log.kinds.photo") }).click();
      await chooseFromGallery(context, SAMPLE_DOCUMENT_PATH);
      await page.getByRole("button", { name: t("log.deletePhoto") }).waitFor();
      await pressButton(context, t("common.save"));
      await page.getByRole("button", { name: t("photos.open") }).waitFor();
    },
    rows: LOG_ROWS,
  },
  {
    name: "day-log-add",
    ...signInAs("helper", createWorkedPair, addMorningWithSibling),
    options: AFTERNOON,
    async open(context) {
      await openDayLog(context);
      await pressButton(context, context.t("log.add"));
    },
  },
  {
    name: "day-log-edit-nap",
    ...signInAs("helper", createWorkedPair, addMorning),
    options: AFTERNOON,
    async open(context) {
      await openDayLog(context);
      await pressButton(context, /12:40/);
      await context.page.getByRole("checkbox", { name: context.t("log.wokeUp") }).click();
    },
  },
];
