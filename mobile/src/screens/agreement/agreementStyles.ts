import { type DocumentAdapters, PDF_PAGE } from "../../adapters/documents";
import { lightPalette as colors } from "../../theme/colors";
import { fontAssets } from "../../theme/fonts";
import type { Markup } from "./markup";

// All are embedded, since names and notes can be in any script, and some phones replace the
// system's Burmese font with Zawgyi. Chinese and Japanese use the system's fonts.
const FONT_FAMILIES = ["Figtree", "NotoSansThai", "NotoSansLao", "NotoSansMyanmar"] as const;
const FONT_WEIGHTS = [400, 700] as const;

const LAYOUT_RULES = `
  @page { size: A4; margin: ${PDF_PAGE.margin}pt; }
  body {
    margin: 0; color: ${colors.text}; font: 9.5pt/1.45 ${FONT_FAMILIES.join(", ")}, sans-serif;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact;
  }
  :lang(th), :lang(lo) { line-height: 1.6; }
  :lang(my) { line-height: 1.75; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 16pt; }
  h2 { font-size: 10.5pt; color: ${colors.primary}; }
  small { display: block; font-size: 8pt; color: ${colors.textMuted}; }
  .brand { font-size: 12pt; font-weight: 700; color: ${colors.primary}; }
  .row { display: flex; align-items: baseline; break-inside: avoid; }
  .row > div { flex: 1; min-width: 0; padding: 2pt 0; }
  .row > div + div { margin-left: 24pt; }
  section { margin-top: 10pt; break-inside: avoid; }
  section > .row { border-bottom: 0.5pt solid ${colors.border}; }
  section > .row:first-child { border-bottom: 1pt solid ${colors.primary}; }
  .term { display: flex; justify-content: space-between; align-items: baseline; }
  .term span { flex: none; max-width: 55%; margin-right: 10pt; color: ${colors.textMuted}; }
  .term b { text-align: right; }
  .notes { padding: 2pt 0; white-space: pre-wrap; line-height: 1.75; }
  .warning { padding-left: 5pt; border-left: 2pt solid ${colors.danger}; font-weight: 700; }
  .signatures .row { align-items: flex-start; }
  .signatures .row > div { margin-top: 36pt; border-top: 0.75pt solid ${colors.text}; }
  footer { margin-top: 4pt; }
`;

export async function loadAgreementStyles(
  readAssetBase64: DocumentAdapters["readAssetBase64"],
): Promise<Markup> {
  const fontFaces = await Promise.all(
    FONT_FAMILIES.flatMap((family) =>
      FONT_WEIGHTS.map(async (weight) => {
        const data = await readAssetBase64(fontAssets[`${family}_${weight}`]);
        // With `swap`, a printer that does not wait for the font prints a system one, not blanks.
        return `@font-face {
          font-family: ${family}; font-weight: ${weight}; font-display: swap;
          src: url(data:font/ttf;base64,${data});
        }`;
      }),
    ),
  );
  return { source: `<style>${fontFaces.join("")}${LAYOUT_RULES}</style>` };
}
