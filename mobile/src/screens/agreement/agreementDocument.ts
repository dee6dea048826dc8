/** A hire's agreement as HTML, with one column for each party's interface language. */
import type { TFunction } from "i18next";

import type { Agreement } from "../../api/agreements";
import type { UiLanguage } from "../../api/types";
import { formatBaht } from "../../domain/numbers";
import { i18n } from "../../i18n";
import { formatDate } from "../../i18n/dates";
import { formatLabourWarning, listTermRows } from "../offers/offerLabels";
import {
  type CellRenderer,
  createRowRenderer,
  listDocumentLanguages,
  renderDocument,
  renderTerm,
} from "./bilingualDocument";
import { html, type Markup } from "./markup";

const STATUTORY_RIGHTS = [
  "agreement.document.workingHours",
  "offers.law.dailyBreak",
  "agreement.document.restDay",
  "offers.law.publicHolidays",
  "offers.law.annualLeave",
  "offers.law.sickLeave",
] as const;
const UNDERTAKINGS = ["keepsDocuments", "paidDirectly", "lawPrevails"] as const;

export function isTranslationMissing({ terms, family, helper }: Agreement): boolean {
  return terms.notes !== "" && [family, helper].some((party) => party.notesTranslation === null);
}

export function getPartyName(t: TFunction, { user }: Agreement["family"]): string {
  return user.displayName ?? t("common.unnamedUser");
}

export function buildAgreementHtml(agreement: Agreement, styles: Markup): string {
  const { terms } = agreement;
  const languages = listDocumentLanguages(agreement);
  const renderRow = createRowRenderer(languages);

  function renderHeading(name: "terms" | "rights" | "undertakings" | "notes") {
    return renderRow((t) => html`<h2>${t(`agreement.document.headings.${name}`)}</h2>`);
  }

  function renderNotes(): Markup[] {
    if (terms.notes === "") return [];
    const hasTranslationRow = languages.some(
      (language) => getTranslation(agreement, language) !== terms.notes,
    );
    const translationRow = renderRow((t, language) => {
      const translation = getTranslation(agreement, language);
      if (translation === terms.notes) return html``;
      if (translation === null) {
        return html`<p class="warning">${t("agreement.untranslated.title")}</p>`;
      }
      return html`<small>${t("agreement.document.machineTranslation")}</small>
        <p class="notes">${translation}</p>`;
    });
    return [
      html`<section>
        ${renderHeading("notes")}
        <p class="notes" dir="auto">${terms.notes}</p>
        ${hasTranslationRow ? translationRow : []}
      </section>`,
    ];
  }

  // A section does not break across pages, so the signatures never stand alone on one.
  const body = html`${renderRow((t) => renderTitle(t, agreement))}
    <section>
      ${renderHeading("terms")}
      ${[...listPartyCells(agreement), ...listTermCells(agreement)].map(renderRow)}
      ${listWarningCells(agreement).map(renderRow)}
    </section>
    ${renderNotes()}
    <section>
      ${renderHeading("rights")}
      ${STATUTORY_RIGHTS.map((key) => renderRow((t) => html`${t(key, { ...agreement.labourLaw })}`))}
    </section>
    <section>
      ${renderHeading("undertakings")}
      ${UNDERTAKINGS.map((name) => renderRow((t) => html`${t(`agreement.document.${name}`)}`))}
      ${renderSignatures(agreement)}
      <footer>${renderRow((t) => html`<small>${t("agreement.document.footer")}</small>`)}</footer>
    </section>`;
  return renderDocument(i18n.t("agreement.document.title"), styles, body);
}

/** The result equals the notes if they are written in `language`, and is null until it exists. */
function getTranslation({ family, helper }: Agreement, language: UiLanguage): string | null {
  return (family.uiLang === language ? family : helper).notesTranslation;
}

function renderTitle(t: TFunction, { terms, endedAt }: Agreement): Markup {
  const dates = [t("hires.agreedOn", { date: formatDate(t, terms.acceptedAt) })];
  if (endedAt) dates.push(t("hires.endedOn", { date: formatDate(t, endedAt) }));
  return html`<h1>${t("agreement.document.title")}</h1>
    <small>${dates.join(" · ")}</small>`;
}

function listPartyCells({ family, helper }: Agreement): CellRenderer[] {
  return [
    (t) => renderTerm(t("agreement.document.family"), getPartyName(t, family)),
    (t) => renderTerm(t("agreement.document.helper"), getPartyName(t, helper)),
  ];
}

function listTermCells({ terms }: Agreement): CellRenderer[] {
  const listRows = (t: TFunction) => [
    { label: t("offers.terms.salary"), value: formatBaht(terms.salaryThb) },
    ...listTermRows(t, { ...terms, startDate: terms.effectiveDate }),
  ];
  // Each language has the same rows in the same order.
  return listRows(i18n.t).map((_row, index) => (t) => {
    const { label = "", value = "" } = listRows(t)[index] ?? {};
    return renderTerm(label, value);
  });
}

function listWarningCells({ terms: { assessment } }: Agreement): CellRenderer[] {
  return assessment.warnings.map(
    (warning) => (t) => html`<p class="warning">${formatLabourWarning(t, warning, assessment)}</p>`,
  );
}

/** One line for each party, captioned in that party's language. */
function renderSignatures(agreement: Agreement): Markup {
  const lines = (["family", "helper"] as const).map((role) => {
    const { uiLang } = agreement[role];
    const t = i18n.getFixedT(uiLang);
    return html`<div lang="${uiLang}">
      <b dir="auto">${getPartyName(t, agreement[role])}</b>
      <small>${t(`agreement.document.${role}`)} · ${t("agreement.document.signature")}</small>
    </div>`;
  });
  return html`<div class="signatures"><div class="row">${lines}</div></div>`;
}
