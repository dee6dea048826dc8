/** The parts of a printed document that has one column for each party's interface language. */
import type { TFunction } from "i18next";

import type { UiLanguage } from "../../api/types";
import { i18n } from "../../i18n";
import { html, type Markup } from "./markup";

export type CellRenderer = (t: TFunction, language: UiLanguage) => Markup;

interface Parties {
  family: { uiLang: UiLanguage };
  helper: { uiLang: UiLanguage };
}

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

/** The family's language, then the helper's if it differs. */
export function listDocumentLanguages({ family, helper }: Parties): UiLanguage[] {
  return [...new Set([family.uiLang, helper.uiLang])];
}

/** Returns `renderRow(renderCell)`, which renders the cell once in each language. */
export function createRowRenderer(languages: UiLanguage[]) {
  return (renderCell: CellRenderer): Markup => {
    const cells = languages.map(
      (language) =>
        html`<div lang="${language}">${renderCell(i18n.getFixedT(language), language)}</div>`,
    );
    return html`<div class="row">${cells}</div>`;
  };
}

export function renderTerm(label: string, value: string): Markup {
  return html`<p class="term"><span>${label}</span><b dir="auto">${value}</b></p>`;
}

export function renderDocument(title: string, styles: Markup, body: Markup): string {
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${styles}
      </head>
      <body>
        <p class="brand">${i18n.t("common.appName")}</p>
        ${body}
      </body>
    </html>`.source;
}
