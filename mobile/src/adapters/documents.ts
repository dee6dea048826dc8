/** An A4 page in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 36 } as const;

export interface DocumentAdapters {
  /** `assetId` is the value of an imported asset, such as a font. */
  readAssetBase64: (assetId: number) => Promise<string>;
  /** Prints `html` to a PDF and opens the share sheet. `html` must embed all that it needs. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Opens the share sheet. Dismissing it is no error. */
  shareText: (text: string) => Promise<void>;
}
