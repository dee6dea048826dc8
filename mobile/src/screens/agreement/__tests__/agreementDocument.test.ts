import { buildHire, buildOffer } from "../../../test-utils/hires";
import { buildUserSummary } from "../../../test-utils/users";
import { buildAgreementHtml } from "../agreementDocument";
import { html } from "../markup";

function renderAgreement({ hire = buildHire(), helper = {} } = {}) {
  const party = { user: buildUserSummary(), uiLang: "en", notesTranslation: null };
  const agreement = { family: party, helper: { ...party, uiLang: "th", ...helper } };
  return buildAgreementHtml(hire, agreement, html``);
}

const buildHireWithNotes = (notes: string) => buildHire({ offer: buildOffer({ notes }) });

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
  expect(renderAgreement({ helper: { uiLang: "en" } }).match(/<h1>/g)).toHaveLength(1);
});

test("an ended hire shows its end date", () => {
  const hire = buildHire({ status: "ended", endedAt: "2027-03-01T03:00:00Z" });

  expect(renderAgreement({ hire })).toContain("Ended on 1 Mar 2027");
});

test("a translation of the notes is escaped and labelled", () => {
  const helper = { notesTranslation: "<u>ข้าว</u>" };

  expect(renderAgreement({ hire: buildHireWithNotes("Lunch"), helper })).toMatch(
    /แปลโดยระบบอัตโนมัติ.*&lt;u&gt;ข้าว/s,
  );
});

test("a translation that equals the notes is omitted", () => {
  const helper = { notesTranslation: "BTS" };

  expect(renderAgreement({ hire: buildHireWithNotes("BTS"), helper }).match(/>BTS</g)).toHaveLength(
    1,
  );
});
