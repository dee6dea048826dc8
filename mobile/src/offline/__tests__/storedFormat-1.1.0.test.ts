/**
 * Launches the app on a copy of what release 1.1.0 stores on three phones. Never edit that copy: if
 * a test here fails after a change to a stored shape, add a migration.
 */
import { buildFilterFormValues, feedFilterSchema } from "../../domain/feedFilters";
import { profileSchema, SUMMARY_STEPS } from "../../domain/helperProfile";
import { mergeDraft } from "../../domain/profileDraft";
import { selectListedChat } from "../../realtime/chatUpdates";
import { buildChat, buildMessage } from "../../test-utils/chats";
import { buildLogEntry } from "../../test-utils/dayLogs";
import { createFakeAdapters } from "../../test-utils/fakes";
import { buildTask, setUpMondayClock } from "../../test-utils/hires";
import { launchStoredPhone, listFields } from "../../test-utils/storedPhones";
import { buildFamily, buildHelper } from "../../test-utils/users";
import phones from "./release-1.1.0.json";

setUpMondayClock();

describe("a helper's outbox", () => {
  /** The server accepts each write that another one waits for. */
  async function sendOutbox() {
    const adapters = createFakeAdapters();
    const { server } = adapters;
    server.setHandler("message.send", ({ body }) => buildMessage(2, body));
    server.setHandler("POST /tasks/task-1/ticks", buildTask());
    server.setHandler("PUT /hires/hire-1/log/log-1", buildLogEntry());
    const { store } = await launchStoredPhone(phones.helper, adapters);
    // A log photo waits for its entry, and is sent by the next attempt.
    await jest.advanceTimersByTimeAsync(30_000);
    return { ...adapters, store };
  }

  test("sends its pending message, and not its rejected one", async () => {
    const { server } = await sendOutbox();

    expect(server.getRequests("message.send").map(({ body }) => body)).toEqual([
      { chatId: "chat-1", clientId: "088c737e-8414-4673-82bb-8a6fc9b7855d", text: "ได้ค่ะ 😀" },
    ]);
  });

  test("keeps its rejected message with the error", async () => {
    const { store } = await sendOutbox();

    expect(store.getState().outbox).toContainEqual(
      expect.objectContaining({ text: "Refused before the update", errorCode: "blocked" }),
    );
  });

  test("uploads the file of each attachment", async () => {
    const { mediaFiles } = await sendOutbox();

    const paths = mediaFiles.uploadFile.mock.calls.map(([, { url }]) => new URL(url).pathname);
    expect(new Set(paths)).toEqual(
      new Set([
        "/chats/chat-1/photos/photo-1",
        "/chats/chat-2/voice-recordings/voice-1",
        "/support/helper-1/photos/photo-2",
        "/chats/chat-1/photos/photo-3",
      ]),
    );
  });

  test.each([
    [
      "photo",
      "POST /attachment-messages",
      {
        chatId: "chat-1",
        clientId: "3bef9241-9c60-4ff5-aa8a-23048e0d4e2f",
        attachmentId: "photo-1",
        text: "Lunch",
      },
    ],
    [
      "voice message",
      "POST /attachment-messages",
      {
        chatId: "chat-2",
        clientId: "d6a8c3ef-884d-4520-ad08-e14e44266ddc",
        attachmentId: "voice-1",
        text: "",
      },
    ],
    [
      "support message",
      "POST /support/helper-1/messages",
      { clientId: "cef33990-0fad-443b-aad7-69cef825fc48", text: "I need help" },
    ],
    [
      "support photo",
      "POST /support/helper-1/messages",
      { clientId: "1290ee51-6782-41fd-b852-fe69208c446a", attachmentId: "photo-2", text: "" },
    ],
    [
      "tick",
      "POST /tasks/task-1/ticks",
      {
        clientId: "b11ac183-8747-4b49-b601-84deb7819873",
        date: "2027-01-11",
        isDone: true,
        tappedAt: "2027-01-11T02:00:00.000Z",
      },
    ],
    [
      "skipped task",
      "POST /tasks/task-2/ticks",
      {
        clientId: "903203b9-4b34-4dfa-829b-23d2eda56db1",
        date: "2027-01-10",
        isDone: false,
        skipReason: "no_time",
        tappedAt: "2027-01-11T02:00:00.000Z",
      },
    ],
    [
      "log entry",
      "PUT /hires/hire-1/log/log-1",
      {
        kind: "meal",
        occurredAt: "2027-01-11T02:00:00.000Z",
        endedAt: null,
        childId: "child-1",
        detail: "ate_all",
        note: "ข้าวผัด",
        version: 1,
      },
    ],
    ["log photo", "PUT /hires/hire-1/log/log-1/photo", { attachmentId: "photo-3" }],
    ["log deletion", "DELETE /hires/hire-1/log/log-2", null],
    ["language change", "PATCH /me", { uiLang: "lo", chatLang: "lo" }],
  ] as const)("sends its %s", async (_name, route, expectedBody) => {
    const { server } = await sendOutbox();

    expect(server.getRequests(route).map(({ body }) => body)).toContainEqual(expectedBody);
  });
});

describe("a family's outbox", () => {
  test.each([
    ["like", "PUT /swipes/helper-1", { decision: "like" }],
    ["pass", "PUT /swipes/helper-2", { decision: "pass" }],
    ["undone swipe", "DELETE /swipes/helper-3", null],
  ] as const)("sends its %s", async (_name, route, expectedBody) => {
    const adapters = createFakeAdapters();
    adapters.server.setHandler("PUT /swipes/helper-1", undefined);
    adapters.server.setHandler("PUT /swipes/helper-2", undefined);

    const { server } = await launchStoredPhone(phones.family, adapters);

    expect(server.getRequests(route)[0]!.body).toEqual(expectedBody);
  });
});

describe("drafts and settings", () => {
  test("the chats' drafts, translation switch and pending read are restored", async () => {
    const { state } = await launchStoredPhone(phones.helper);

    expect(state.chat.stored).toMatchObject({
      drafts: { "chat-1": "กี่โมงคะ", "helper-1": "One more question" },
      isAutoTranslated: { "chat-1": true },
      pendingReads: { "chat-1": 1 },
    });
  });

  test("the profile draft applies its changes to a later profile", async () => {
    const draft = (await launchStoredPhone(phones.helper)).state.profileDraft!;

    const { values } = mergeDraft(draft, { ...draft.baseValues!, displayName: "Malee" });

    expect(profileSchema.parse(values)).toMatchObject({
      displayName: "Malee",
      salaryThb: 16_000,
      video: "video-2",
    });
  });

  test("the profile draft resumes at a step of the editor", async () => {
    const { state } = await launchStoredPhone(phones.helper);

    expect(SUMMARY_STEPS).toContain(state.profileDraft!.position.step);
  });

  test("the feed's filters open in their form", async () => {
    const { state } = await launchStoredPhone(phones.family);

    expect(feedFilterSchema.parse(buildFilterFormValues(state.feed.settings.filters))).toEqual({
      roleType: "nanny",
      liveIn: "no",
      salaryMin: 12_000,
      salaryMax: 18_000,
      availableBy: "2027-02-01",
      districts: ["1039"],
      skills: ["infant_care"],
      languages: ["en"],
    });
  });

  test("the answers from onboarding are restored", async () => {
    const { state } = await launchStoredPhone(phones.family);

    expect(state.feed.settings.postDraft).toEqual({
      roleType: "nanny",
      liveIn: false,
      childAges: [2],
      pets: ["cat"],
      startDate: "2027-02-01",
    });
  });

  test("the phone's preferences are restored", async () => {
    const { state } = await launchStoredPhone(phones.helper);

    expect(state.preferences).toMatchObject({
      uiLang: "lo",
      themeMode: "dark",
      isDataSaverOn: true,
      wasHeadsetAccessOffered: true,
    });
  });

  test("the displayed notifications are remembered", async () => {
    const { state } = await launchStoredPhone(phones.helper);

    expect(state.systemNotifications.stored.handled).toEqual([
      { id: "notification-1", systemId: "chat-1" },
    ]);
  });

  test("a signed-out phone keeps its sign-up, language and appeal", async () => {
    const { state } = await launchStoredPhone(phones.signedOut);

    expect(state.signIn).toMatchObject({
      codeRequest: {
        email: "mali@waijai.test",
        signUp: { role: "helper", hasAcceptedTerms: true },
      },
      chosenUiLang: "my",
      appealText: "It was a mistake",
    });
  });
});

describe("the offline copies", () => {
  test.each([
    ["helper", buildHelper()],
    ["family", buildFamily()],
  ] as const)("a %s signs in with the fields of a current account", async (role, currentUser) => {
    const me = (await launchStoredPhone(phones[role])).state.session.me!;

    expect(listFields(me)).toEqual(listFields(currentUser));
    expect(listFields(me[role]!)).toEqual(listFields(currentUser[role]!));
  });

  // Once `CACHE_VERSION` is incremented, the next two tests expect that nothing is restored.
  test("a message has the fields of a current one", async () => {
    const { state } = await launchStoredPhone(phones.helper);

    expect(listFields(state.chat.histories["chat-1"]![0]!)).toEqual(listFields(buildMessage(1)));
  });

  test("a listed chat has the fields of a current one", async () => {
    const { state } = await launchStoredPhone(phones.helper);

    expect(listFields(selectListedChat(state, "chat-1")!)).toEqual(listFields(buildChat()));
  });
});
