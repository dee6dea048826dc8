export function createFakeSpeechAdapters() {
  return {
    speech: {
      listLanguages: jest.fn(async (): Promise<string[]> => []),
      speak: jest.fn(async (_text: string, _language: string): Promise<void> => undefined),
      stop: jest.fn(async () => undefined),
    },
  };
}
