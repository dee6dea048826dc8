import { buildSubmission } from "../../test-utils/profiles";
import { createSubmittedValues } from "../helperProfile";
import { mergeDraft } from "../profileDraft";

const baseValues = createSubmittedValues(buildSubmission());
const savedValues = { ...baseValues, salaryThb: "19,000" };

test("a field that only the other phone changed takes the saved value", () => {
  const draft = { values: { ...baseValues, district: "1001" }, baseValues };

  expect(mergeDraft(draft, savedValues)).toMatchObject({
    values: { district: "1001", salaryThb: "19,000" },
    conflicts: [],
  });
});

test("a field that both changed keeps the draft's value as a conflict", () => {
  const draft = { values: { ...baseValues, salaryThb: "17,000" }, baseValues };

  expect(mergeDraft(draft, savedValues)).toMatchObject({
    values: { salaryThb: "17,000" },
    conflicts: ["salaryThb"],
  });
});

test("a draft without base values conflicts wherever it differs", () => {
  expect(mergeDraft({ values: baseValues }, savedValues).conflicts).toEqual(["salaryThb"]);
});

test("an upload that was saved meanwhile is no conflict", () => {
  const video = { id: "video-2", localUri: null, durationSeconds: 30, isUploaded: true };
  const values = { ...baseValues, video: { ...video, localUri: "file:///a.mp4" } };

  expect(mergeDraft({ values, baseValues }, { ...baseValues, video }).conflicts).toEqual([]);
});
