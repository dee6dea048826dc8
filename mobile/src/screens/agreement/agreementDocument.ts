/** A hire's agreement as HTML, with one column for each party's interface language. */
import type { TFunction } from "i18next";

import type { Schemas, UiLanguage } from "../../api/types";
import type { Hire } from "../../domain/hires";
import { LABOUR_LAW } from "../../domain/labourLaw";
import { formatBaht } from "../../domain/numbers";
import { i18n } from "../../i18n";
import { formatDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { html, type Markup } from "./markup";

type Agreement = Schemas["AgreementResponse"];
type CellRenderer = (t: TFunction, language: UiLanguage) => Markup;

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";
const STATUTORY_RIGHTS = [
  "agreement.document.workingHours",
  "offers.law.dailyBreak",
  "agreement.document.restDay",
  "offers.law.publicHolidays",
  "offers.law.annualLeave",
  "offers.law.sickLeave",
] as const;
const UNDERTAKINGS = ["keepsDocuments", "paidDirectly", "lawPrevails"] as const;

/** The family's language, then the helper's if it differs. */
export function listAgreementLanguages({ family, helper }: Agreement): UiLanguage[] {
  return [...new Set([family.uiLang, helper.uiLang])];
}

export function buildAgreementHtml(hire: Hire, agreement: Agreement, styles: Markup): string {
  const languages = listAgreementLanguages(agreement);

  function renderRow(renderCell: CellRenderer): Markup {
    const cells = languages.map(
      (language) =>
        html`<div lang="${language}">${renderCell(i18n.getFixedT(language), language)}</div>`,
    );
    return html`<div class="row">${cells}</div>`;
  }

  function renderHeading(name: "terms" | "rights" | "undertakings" | "notes") {
    return renderRow((t) => html`<h2>${t(`agreement.document.headings.${name}`)}</h2>`);
  }

  function renderNotes(): Markup[] {
    if (hire.offer.notes === "") return [];
    const hasTranslation = languages.some((language) => findTranslation(hire, agreement, language));
    const translationRow = renderRow((t, language) => {
      const translation = findTranslation(hire, agreement, language);
      if (!translation) return html``;
      return html`<small>${t("agreement.document.machineTranslation")}</small>
        <p class="notes">${translation}</p>`;
    });
    return [
      html`<section>
        ${renderHeading("notes")}
        <p class="notes" dir="auto">${hire.offer.notes}</p>
        ${hasTranslation ? translationRow : []}
      </section>`,
    ];
  }

  // A section does not break across pages, so the signatures never stand alone on one.
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${i18n.t("agreement.document.title")}</title>
        ${styles}
      </head>
      <body>
        <p class="brand">${i18n.t("common.appName")}</p>
        ${renderRow((t) => renderTitle(t, hire))}
        <section>
          ${renderHeading("terms")}
          ${[...listPartyCells(agreement), ...listTermCells(hire)].map(renderRow)}
        </section>
        ${renderNotes()}
        <section>
          ${renderHeading("rights")}
          ${STATUTORY_RIGHTS.map((key) => renderRow((t) => html`${t(key, LABOUR_LAW)}`))}
        </section>
        <section>
          ${renderHeading("undertakings")}
          ${UNDERTAKINGS.map((name) => renderRow((t) => html`${t(`agreement.document.${name}`)}`))}
          ${renderSignatures(agreement)}
          <footer>
            ${renderRow((t) => html`<small>${t("agreement.document.footer")}</small>`)}
          </footer>
        </section>
      </body>
    </html>`.source;
}

/** Returns the translation of the notes into `language`, unless they are already written in it. */
function findTranslation(hire: Hire, { family, helper }: Agreement, language: UiLanguage) {
  const { notesTranslation } = family.uiLang === language ? family : helper;
  return notesTranslation === hire.offer.notes ? null : notesTranslation;
}

function renderTitle(t: TFunction, { startedAt, endedAt }: Hire): Markup {
  const dates = [t("hires.agreedOn", { date: formatDate(t, startedAt) })];
  if (endedAt) dates.push(t("hires.endedOn", { date: formatDate(t, endedAt) }));
  return html`<h1>${t("agreement.document.title")}</h1>
    <small>${dates.join(" · ")}</small>`;
}

function renderTerm(label: string, value: string | number): Markup {
  return html`<p class="term"><span>${label}</span><b dir="auto">${value}</b></p>`;
}

function listPartyCells({ family, helper }: Agreement): CellRenderer[] {
  return [
    (t) => renderTerm(t("agreement.document.family"), getUserName(t, family.user)),
    (t) => renderTerm(t("agreement.document.helper"), getUserName(t, helper.user)),
  ];
}

function listTermCells({ offer }: Hire): CellRenderer[] {
  return [
    (t) => renderTerm(t("offers.terms.salary"), formatBaht(offer.salaryThb)),
    (t) => renderTerm(t("offers.terms.daysPerWeek"), offer.daysPerWeek),
    (t) => renderTerm(t("offers.terms.hoursPerDay"), offer.hoursPerDay),
    (t) => renderTerm(t("offers.terms.living"), t(offer.liveIn ? "liveIn.yes" : "liveIn.no")),
    (t) => renderTerm(t("offers.terms.startDate"), formatDate(t, offer.startDate)),
  ];
}

/** One line for each party, captioned in that party's language. */
function renderSignatures(agreement: Agreement): Markup {
  const lines = (["family", "helper"] as const).map((role) => {
    const { user, uiLang } = agreement[role];
    const t = i18n.getFixedT(uiLang);
    return html`<div lang="${uiLang}">
      <b dir="auto">${getUserName(t, user)}</b>
      <small>${t(`agreement.document.${role}`)} · ${t("agreement.document.signature")}</small>
    </div>`;
  });
  return html`<div class="signatures"><div class="row">${lines}</div></div>`;
}
