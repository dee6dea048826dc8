import { Asset } from "expo-asset";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { documentAdapters } from "../documents";

const mockMove = jest.fn();

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "cache/Print/1.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join("/");
    return {
      uri,
      base64: async () => `base64:${uri}`,
      move: (destination, options) => mockMove(uri, destination.uri, options),
    };
  }),
}));

test("sharePdf prints an A4 page", async () => {
  await documentAdapters.sharePdf("agreement.pdf", "<p></p>");

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p></p>", width: 595, height: 842 }),
  );
});

test("sharePdf shares the printed file under fileName", async () => {
  await documentAdapters.sharePdf("agreement.pdf", "<p></p>");

  const uri = "cache/agreement.pdf";
  expect(mockMove).toHaveBeenCalledWith("cache/Print/1.pdf", uri, { overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ UTI: "com.adobe.pdf" }));
});

test("readAssetBase64 reads the asset's local copy", async () => {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: "font.ttf" }) });

  expect(await documentAdapters.readAssetBase64(1)).toBe("base64:font.ttf");
});
