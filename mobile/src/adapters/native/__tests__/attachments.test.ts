import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import { attachmentAdapters } from "../attachments";

const { outboxFiles, photoFiles } = attachmentAdapters;
const mockPaths = new Set<string>();

jest.mock("expo-file-system", () => {
  const joinPath = (parts) => parts.map((part) => part.uri ?? part).join("/");
  const listChildren = (uri) => [...mockPaths].filter((path) => path.startsWith(`${uri}/`));
  const createFile = (...parts) => {
    const uri = joinPath(parts);
    return {
      uri,
      name: uri.split("/").at(-1),
      size: 4000,
      exists: mockPaths.has(uri),
      copy: async (destination) => mockPaths.add(destination.uri),
      delete: () => mockPaths.delete(uri),
    };
  };
  return {
    Paths: { document: { uri: "file:///documents" }, cache: { uri: "file:///cache" } },
    File: Object.assign(jest.fn(createFile), { downloadFileAsync: jest.fn() }),
    Directory: jest.fn((...parts) => {
      const uri = joinPath(parts);
      const list = () => listChildren(uri).map((path) => createFile(path));
      return { uri, exists: list().length > 0, create: jest.fn(), list };
    }),
  };
});
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => mockPaths.clear());

test("an outbox file is saved in the user's document directory", async () => {
  await outboxFiles.saveFile("user-1", "a.jpg", "file:///cache/picked.jpg");

  expect(await outboxFiles.findFile("user-1", "a.jpg")).toEqual({
    uri: "file:///documents/outbox/user-1/a.jpg",
    byteCount: 4000,
  });
});

test("each user lists only their own files", async () => {
  await outboxFiles.saveFile("user-1", "a.jpg", "file:///cache/picked.jpg");

  expect(await outboxFiles.listFileNames("user-1")).toEqual(["a.jpg"]);
  expect(await outboxFiles.listFileNames("user-2")).toEqual([]);
});

test("a deleted file is not found", async () => {
  await outboxFiles.saveFile("user-1", "a.jpg", "file:///cache/picked.jpg");

  await outboxFiles.deleteFile("user-1", "a.jpg");

  expect(await outboxFiles.findFile("user-1", "a.jpg")).toBeNull();
});

test("a picker that ignores the limit returns at most maxCount photos", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "a" }, { uri: "b" }, { uri: "c" }] });

  expect(await photoFiles.pickPhotos(2)).toEqual(["a", "b"]);
});

test("a cancelled picker returns no photo", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoFiles.pickPhotos(2)).toEqual([]);
});

test("a photo is downloaded with its headers before it is shared", async () => {
  await photoFiles.sharePhoto("a.jpg", "https://api.waijai.test/a", { Authorization: "Bearer 1" });

  expect(File.downloadFileAsync.mock.calls[0][2].headers).toEqual({ Authorization: "Bearer 1" });
  expect(shareAsync.mock.calls[0][0]).toBe("file:///cache/a.jpg");
});
