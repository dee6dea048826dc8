import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import type { AttachmentAdapters, OutboxFiles, PhotoFiles } from "../attachments";
import { encodePhoto } from "./photoEncoding";

// iOS moves the document directory at each update, so no absolute path is stored.
function getOutboxDirectory(userId: string): Directory {
  return new Directory(Paths.document, "outbox", userId);
}

const outboxFiles: OutboxFiles = {
  async saveFile(userId, fileName, uri) {
    const directory = getOutboxDirectory(userId);
    directory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(new File(directory, fileName), { overwrite: true });
  },
  async findFile(userId, fileName) {
    const file = new File(getOutboxDirectory(userId), fileName);
    return file.exists ? { uri: file.uri, byteCount: file.size } : null;
  },
  async listFileNames(userId) {
    const directory = getOutboxDirectory(userId);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async deleteFile(userId, fileName) {
    const file = new File(getOutboxDirectory(userId), fileName);
    if (file.exists) file.delete();
  },
};

const photoFiles: PhotoFiles = {
  async pickPhotos(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    // The picker of older Android versions ignores `selectionLimit`.
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
  },
  getByteCount: async (uri) => new File(uri).size,
  encodePhoto,
  async sharePhoto(fileName, url, headers) {
    // The receiving app may read the file after the sheet closes, so it stays until sign-out.
    const file = new File(Paths.cache, fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType: "image/jpeg", UTI: "public.jpeg" });
  },
};

export const attachmentAdapters: AttachmentAdapters = { outboxFiles, photoFiles };
