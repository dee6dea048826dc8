import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { type DocumentAdapters, PDF_PAGE } from "../documents";

export const documentAdapters: DocumentAdapters = {
  async readAssetBase64(assetId) {
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (!localUri) throw new Error(`assetId=${assetId} has no local file`);
    return new File(localUri).base64();
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async sharePdf(fileName, html) {
    const { width, height, margin } = PDF_PAGE;
    // Only iOS reads `margins`. Android takes them from the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    // The receiving app may read the file after the sheet closes, so it stays until sign-out.
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
