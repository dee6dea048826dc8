import axios from "axios";
import type { MediaFiles } from "mobile/src/adapters/media";

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Uploads files unchanged; the server converts them. A blob URL lasts until the page closes. */
export const browserMediaFiles: MediaFiles = {
  async prepareFile({ uri }) {
    return { uri, byteCount: (await readBlob(uri)).size };
  },

  async uploadFile(file, { url, headers, signal, onProgress }) {
    const response = await axios.put<string>(url, await readBlob(file.uri), {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded / file.byteCount),
    });
    return { status: response.status, body: response.data };
  },
};
