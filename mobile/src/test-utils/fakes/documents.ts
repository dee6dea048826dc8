export function createFakeDocumentAdapters() {
  return {
    readAssetBase64: jest.fn(async (_assetId: number) => "Zm9udA=="),
    sharePdf: jest.fn(async (_fileName: string, _html: string) => undefined),
  };
}
