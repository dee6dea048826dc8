import { createServerAdapters } from "../server";

jest.mock("../../../../package.json", () => ({ version: "1.2.3" }));

test("a request carries the app's version", async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200 });

  await createServerAdapters("https://api.waijai.test").httpClient.get("/me", { adapter });

  expect(adapter.mock.calls[0][0].headers["X-App-Version"]).toBe("1.2.3");
});
