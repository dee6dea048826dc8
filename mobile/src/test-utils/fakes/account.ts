export function createFakeAccountAdapters() {
  return {
    googleSignIn: { requestIdToken: jest.fn(async (): Promise<string | null> => "id-token") },
    shareJsonFile: jest.fn(async (_fileName: string, _content: string) => undefined),
    openWebPage: jest.fn(async (_url: string) => undefined),
  };
}
