import { Paths } from "expo-file-system";
import { Image } from "expo-image";
import { clearVideoCacheAsync } from "expo-video";

// The camera, picker, image converter, printer and voice recorder write to these subdirectories.
const MEDIA_DIRECTORY_NAMES = [
  "Camera",
  "ImagePicker",
  "ImageManipulator",
  "Print",
  "Audio",
  "ExpoAudio",
];
const MEDIA_FILE_PATTERN = /\.(mp4|mov|jpe?g|pdf|json|zip)$/i;

export async function clearMediaCache(): Promise<void> {
  Paths.cache
    .list()
    .filter(({ name }) => MEDIA_DIRECTORY_NAMES.includes(name) || MEDIA_FILE_PATTERN.test(name))
    .forEach((entry) => entry.delete());
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), clearVideoCacheAsync()]);
}
