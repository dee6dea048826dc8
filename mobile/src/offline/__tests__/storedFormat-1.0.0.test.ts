/**
 * Launches the app on a copy of what release 1.0.0 stores on a phone. Never edit that copy: if a
 * test here fails after a change to a stored shape, add a migration.
 */
import { buildFilterFormValues, feedFilterSchema } from "../../domain/feedFilters";
import { FIELD_STEPS, profileSchema } from "../../domain/helperProfile";
import { selectListedChat } from "../../realtime/chatUpdates";
import { createStore, type RootState } from "../../store";
import { writeRetried } from "../../store/outboxSlice";
import { buildMessage } from "../../test-utils/chats";
import { createFakeAdapters, type FakeAdapters } from "../../test-utils/fakes";
import { setUpMondayClock } from "../../test-utils/hires";
import { launchStoredPhone, listFields } from "../../test-utils/storedPhones";
import { buildHelper } from "../../test-utils/users";
import storedValues from "./release-1.0.0.json";

setUpMondayClock();

function launchApp(adapters?: FakeAdapters) {
  return launchStoredPhone({ token: "token", values: storedValues, outboxFiles: [] }, adapters);
}

describe("the outbox", () => {
  test("sends its pending message", async () => {
    const { server } = await launchApp();

    expect(server.getRequests("message.send")[0]!.body).toEqual({
      chatId: "chat-1",
      clientId: "0b9f6c1e-3f55-4a0e-8a43-6d1f0c2a9001",
      text: "ได้ค่ะ 😀",
    });
  });

  test("sends its rejected message only when the user retries it", async () => {
    const adapters = createFakeAdapters();
    adapters.server.setHandler("message.send", ({ body }) => buildMessage(2, body));
    const { store, server } = await launchApp(adapters);
    const listSentTexts = () => server.getRequests("message.send").map(({ body }) => body.text);
    const textsBeforeRetry = listSentTexts();

    store.dispatch(writeRetried("0b9f6c1e-3f55-4a0e-8a43-6d1f0c2a9002"));
    await jest.advanceTimersByTimeAsync(0);

    expect(textsBeforeRetry).toEqual(["ได้ค่ะ 😀"]);
    expect(listSentTexts()).toEqual(["ได้ค่ะ 😀", "Refused before the update"]);
  });

  test("sends its tick", async () => {
    const { server } = await launchApp();

    expect(server.getRequests("POST /tasks/task-1/ticks")[0]!.body).toEqual({
      clientId: "0b9f6c1e-3f55-4a0e-8a43-6d1f0c2a9003",
      date: "2027-01-10",
      isDone: true,
      tappedAt: "2027-01-10T02:03:00.000Z",
    });
  });

  test("sends its language change", async () => {
    const { server } = await launchApp();

    expect(server.getRequests("PATCH /me")[0]!.body).toEqual({ uiLang: "lo" });
  });
});

describe("drafts and settings", () => {
  test("the chat's draft and translation switch are restored", async () => {
    const { state } = await launchApp();

    expect(state.chat.stored).toMatchObject({
      drafts: { "chat-1": "กี่โมงคะ" },
      isAutoTranslated: { "chat-1": true },
    });
  });

  test("the pending read position is sent", async () => {
    const { server } = await launchApp();

    expect(server.getRequests("read")[0]!.body).toEqual({ chatId: "chat-1", sequenceNumber: 1 });
  });

  test("the profile draft can be submitted", async () => {
    const { state } = await launchApp();

    expect(profileSchema.parse(state.profileDraft!.values)).toEqual({
      displayName: "มะลิ",
      birthYear: 1992,
      district: "1039",
      roleType: "both",
      experienceYears: 8,
      skills: ["infant_care"],
      languages: ["th", "en"],
      salaryThb: 16_000,
      liveIn: "either",
      video: "video-2",
      document: "document-1",
      bgConsent: true,
    });
  });

  test("the profile draft resumes at a step of the editor", async () => {
    const { state } = await launchApp();

    expect(FIELD_STEPS).toContain(state.profileDraft!.position.step);
  });

  test("the feed's filters open in their form", async () => {
    const { state } = await launchApp();

    expect(feedFilterSchema.parse(buildFilterFormValues(state.feed.settings.filters))).toEqual({
      roleType: "nanny",
      liveIn: "no",
      salaryMin: 12_000,
      salaryMax: 18_000,
      districts: ["1039"],
      skills: ["infant_care"],
      languages: ["en"],
    });
  });

  test("the phone's preferences are restored", async () => {
    const { state } = await launchApp();

    expect(state.preferences).toEqual({
      uiLang: "lo",
      themeMode: "dark",
      isDataSaverOn: true,
      wasHeadsetAccessOffered: false,
    });
  });

  test.each([
    ["chat.stored", (state: RootState) => state.chat.stored],
    ["feed.settings", (state: RootState) => state.feed.settings],
    ["preferences", (state: RootState) => state.preferences],
  ])("%s has the fields of a new install", async (_path, selectValue) => {
    const initialState = createStore(createFakeAdapters()).getState();

    const { state } = await launchApp();

    expect(listFields(selectValue(state))).toEqual(listFields(selectValue(initialState)));
  });
});

describe("the offline copies", () => {
  test("the account signs in with the fields of a current one", async () => {
    const { state } = await launchApp();

    expect(state.session.status).toBe("signedIn");
    expect(listFields(state.session.me!)).toEqual(listFields(buildHelper()));
  });

  test("the messages, whose shape has changed, are not restored", async () => {
    const { state } = await launchApp();

    expect(state.chat.histories).toEqual({});
  });

  test("the queries, whose shapes have changed, are not restored", async () => {
    const { state } = await launchApp();

    expect(selectListedChat(state, "chat-1")).toBeUndefined();
  });
});
