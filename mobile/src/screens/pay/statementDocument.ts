/** A pay statement as HTML, with one column for each party's interface language. */
import { formatBaht } from "../../domain/numbers";
import type { PayParties, PayStatement } from "../../domain/payStatements";
import { i18n } from "../../i18n";
import { formatDate } from "../../i18n/dates";
import {
  type CellRenderer,
  createRowRenderer,
  listDocumentLanguages,
  renderDocument,
  renderTerm,
} from "../agreement/bilingualDocument";
import { html, type Markup } from "../agreement/markup";
import {
  describeLine,
  formatLineAmount,
  formatStatementName,
  getPayPartyName,
  listPaymentFigures,
} from "./payLabels";

export function buildStatementHtml(
  statement: PayStatement,
  parties: PayParties,
  styles: Markup,
): string {
  const renderRow = createRowRenderer(listDocumentLanguages(parties));
  const body = html`${renderRow(
      (t) =>
        html`<h1>${t(statement.isFinal ? "pay.finalStatement" : "pay.statement")}</h1>
          <small>${formatStatementName(t, statement)}</small>`,
    )}
    <section>${listPartyCells(statement, parties).map(renderRow)}</section>
    <section>${listLineCells(statement).map(renderRow)}</section>
    <section>${listPaymentCells(statement, parties).map(renderRow)}</section>
    <footer>
      ${renderRow((t) => html`<small>${t("pay.recordOnly")} ${t("pay.convention")}</small>`)}
    </footer>`;
  return renderDocument(i18n.t("pay.statement"), styles, body);
}

function listPartyCells({ payday }: PayStatement, { family, helper }: PayParties): CellRenderer[] {
  return [
    (t) => html`<h2>${t("hires.title")}</h2>`,
    (t) => renderTerm(t("agreement.document.family"), getPayPartyName(t, family)),
    (t) => renderTerm(t("agreement.document.helper"), getPayPartyName(t, helper)),
    (t) => renderTerm(t("pay.payday"), formatDate(t, payday)),
  ];
}

function listLineCells(statement: PayStatement): CellRenderer[] {
  const { lines, totalThb, owedByHelperThb } = statement;
  const cells: CellRenderer[] = [
    (t) => html`<h2>${t("pay.title")}</h2>`,
    ...lines.map((line): CellRenderer => (t) => {
      const { label, description } = describeLine(t, line, statement);
      return html`${renderTerm(label, formatLineAmount(line))}
        <small>${description.replace("\n", " · ")}</small>`;
    }),
    (t) => html`<h2>${renderTerm(t("pay.total"), formatBaht(totalThb))}</h2>`,
  ];
  if (owedByHelperThb > 0) {
    cells.push((t) => renderTerm(t("pay.stillOwed"), formatBaht(owedByHelperThb)));
  }
  return cells;
}

function listPaymentCells({ payment }: PayStatement, parties: PayParties): CellRenderer[] {
  const heading: CellRenderer = (t) => html`<h2>${t("pay.payment")}</h2>`;
  if (!payment) return [heading, (t) => html`<p class="warning">${t("pay.estimateHint")}</p>`];
  return [
    heading,
    (t) => renderTerm(t("pay.paidOn"), formatDate(t, payment.paidOn)),
    (t) =>
      html`${listPaymentFigures(t, payment, parties).map(({ label, amountThb }) =>
        renderTerm(label, formatBaht(amountThb)),
      )}`,
  ];
}
