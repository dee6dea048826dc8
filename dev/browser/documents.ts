import { Asset } from "expo-asset";
import type { DocumentAdapters } from "mobile/src/adapters/documents";

const printFrame = Object.assign(document.createElement("iframe"), { id: "print-frame" });
printFrame.style.cssText = "position: fixed; visibility: hidden";

export const documentAdapters: DocumentAdapters = {
  async readAssetBase64(assetId) {
    const response = await fetch(Asset.fromModule(assetId).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  },
  // A desktop browser has no share sheet.
  shareText: (text) => navigator.clipboard.writeText(text),
  // A page cannot write a PDF. The browser's print dialog can save one.
  async sharePdf(_fileName, html) {
    await new Promise((resolve) => {
      printFrame.onload = resolve;
      printFrame.srcdoc = html;
      document.body.append(printFrame);
    });
    await printFrame.contentDocument?.fonts.ready;
    printFrame.contentWindow?.print();
  },
};
