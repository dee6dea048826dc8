import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { EncodedPhoto } from "../attachments";

export async function encodePhoto(
  uri: string,
  maxEdgePixels: number,
  quality: number,
): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxEdgePixels) {
    context.resize({ [original.width > original.height ? "width" : "height"]: maxEdgePixels });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const { width, height } = result;
  return { uri: result.uri, width, height, byteCount: new File(result.uri).size };
}
