import { buildMessage } from "../../test-utils/chats";
import { setUpMondayClock } from "../../test-utils/hires";
import { buildInterview, buildScheduledInterview } from "../../test-utils/interviews";
import {
  buildNextSlot,
  collectLatestInterviewRowIds,
  getInterviewPhase,
  interviewFormSchema,
  isOpenPhase,
  listUpcomingTimes,
} from "../interviews";

setUpMondayClock();

test.each([
  ["09:44", "scheduled"],
  ["09:45", "due"],
  ["10:59", "due"],
  ["11:00", "finished"],
])("at %s an interview scheduled for 10:00 is %s", (time, expectedPhase) => {
  expect(getInterviewPhase(buildScheduledInterview(), `2027-01-13T${time}`)).toBe(expectedPhase);
});

test.each([
  ["09:59", "proposed"],
  ["10:00", "expired"],
])("at %s a proposal whose last time is 10:00 is %s", (time, expectedPhase) => {
  expect(getInterviewPhase(buildInterview(), `2027-01-13T${time}`)).toBe(expectedPhase);
});

test("a cancelled interview is never due", () => {
  const interview = { ...buildScheduledInterview(), status: "cancelled" as const };

  expect(getInterviewPhase(interview, "2027-01-13T10:00")).toBe("cancelled");
});

test("listUpcomingTimes omits a time that has passed", () => {
  expect(listUpcomingTimes(buildInterview(), "2027-01-12T10:00")).toEqual(["2027-01-13T03:00:00Z"]);
});

test("collectLatestInterviewRowIds keeps the last row of each interview", () => {
  const messages = [
    buildMessage(1, { kind: "interview", interview: buildInterview() }),
    buildMessage(2, { kind: "interview", interview: buildInterview() }),
    buildMessage(3),
    buildMessage(4, { kind: "interview", interview: buildInterview({ id: "interview-2" }) }),
  ];

  expect(collectLatestInterviewRowIds(messages)).toEqual(new Set(["message-2", "message-4"]));
});

test("the form sends its slots as Bangkok timestamps", () => {
  const values = interviewFormSchema.parse({ mode: "video", slots: [buildNextSlot("2027-01-11")] });

  expect(values.proposedTimes).toEqual(["2027-01-12T10:00:00.000+07:00"]);
});

test.each([
  ["2027-01-11", "08:59", "validation.interviewTimePast"],
  ["2027-04-11", "09:01", "validation.interviewTimeDistant"],
  ["2027-01-12", "10:00", "validation.interviewTimeRepeated"],
])("a second slot on %s at %s fails with %s", (date, time, message) => {
  const slots = [buildNextSlot("2027-01-11"), { date, time }];

  const { error } = interviewFormSchema.safeParse({ mode: "video", slots });

  expect(error!.issues).toMatchObject([{ path: ["slots", 1], message }]);
});

test("only a proposed, scheduled or due interview is open", () => {
  const phases = [
    "proposed",
    "scheduled",
    "due",
    "declined",
    "cancelled",
    "expired",
    "finished",
  ] as const;

  expect(phases.filter(isOpenPhase)).toEqual(["proposed", "scheduled", "due"]);
});
