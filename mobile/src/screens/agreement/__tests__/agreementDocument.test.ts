import { buildAgreement } from "../../../test-utils/hires";
import { buildAssessment } from "../../../test-utils/labourLaw";
import { buildAgreementHtml } from "../agreementDocument";
import { html } from "../markup";

const renderAgreement = (agreement = buildAgreement()) => buildAgreementHtml(agreement, html``);

test("html escapes strings and keeps nested markup", () => {
  const { source } = html`<b title="${`"'`}">${"<&>"}${[html`<br />`]}</b>`;

  expect(source).toBe('<b title="&quot;&#39;">&lt;&amp;&gt;<br /></b>');
});

test.each([
  "At least one rest day a week",
  "13 public holidays a year",
  "The helper keeps their own passport",
  "pays the salary directly to the helper",
])("the agreement states: %s", (statement) => {
  expect(renderAgreement()).toContain(statement);
});

test("parties with the same language get one column", () => {
  expect(renderAgreement(buildAgreement({}, { uiLang: "en" })).match(/<h1>/g)).toHaveLength(1);
});

test("an ended hire shows its end date", () => {
  const agreement = { ...buildAgreement(), endedAt: "2027-03-01T03:00:00Z" };

  expect(renderAgreement(agreement)).toContain("Ended on 1 Mar 2027");
});

test("a translation of the notes is escaped and labelled", () => {
  const agreement = buildAgreement({ notes: "Lunch" }, { notesTranslation: "<u>ข้าว</u>" });

  expect(renderAgreement(agreement)).toMatch(/แปลโดยระบบอัตโนมัติ.*&lt;u&gt;ข้าว/s);
});

test("a translation that equals the notes is omitted", () => {
  const agreement = buildAgreement({ notes: "BTS" }, { notesTranslation: "BTS" });

  expect(renderAgreement(agreement).match(/>BTS</g)).toHaveLength(1);
});

test("a missing translation is stated in the language that lacks it", () => {
  expect(renderAgreement(buildAgreement({ notes: "Lunch" }))).toContain("ยังไม่ได้แปลหมายเหตุ");
});

test("terms above the weekly limit carry a warning", () => {
  const assessment = buildAssessment([{ code: "overWeeklyHours", limit: 48 }]);
  const agreement = buildAgreement({ assessment: { ...assessment, weeklyHours: 54 } });

  expect(renderAgreement(agreement)).toContain("That is 54 hours a week.");
});

test("lawful terms carry no warning", () => {
  expect(renderAgreement()).not.toContain('class="warning"');
});
