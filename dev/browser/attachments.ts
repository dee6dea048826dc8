import type { AttachmentAdapters, OutboxFiles, PhotoFiles } from "mobile/src/adapters/attachments";

import { downloadFile } from "./account";
import { readBlob } from "./mediaFiles";

// The Cache API stands in for the document directory, since it outlives the page.
const openOutboxCache = (userId: string) => caches.open(`outbox-${userId}`);

const outboxFiles: OutboxFiles = {
  async saveFile(userId, fileName, uri) {
    await (await openOutboxCache(userId)).put(`/${fileName}`, new Response(await readBlob(uri)));
  },
  async findFile(userId, fileName) {
    const blob = await (await (await openOutboxCache(userId)).match(`/${fileName}`))?.blob();
    return blob ? { uri: URL.createObjectURL(blob), byteCount: blob.size } : null;
  },
  async listFileNames(userId) {
    const requests = await (await openOutboxCache(userId)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deleteFile(userId, fileName) {
    await (await openOutboxCache(userId)).delete(`/${fileName}`);
  },
};

const photoFiles: PhotoFiles = {
  pickPhotos(maxCount) {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: "image/*", multiple: true });
    return new Promise((resolve) => {
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(Array.from(input.files ?? [], URL.createObjectURL).slice(0, maxCount));
      input.click();
    });
  },
  getByteCount: async (uri) => (await readBlob(uri)).size,
  async encodePhoto(uri, maxEdgePixels, quality) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d")!;
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
    return { uri: URL.createObjectURL(blob), byteCount: blob.size, width, height };
  },
  sharePhoto: downloadFile,
};

export const attachmentAdapters: AttachmentAdapters = { outboxFiles, photoFiles };
