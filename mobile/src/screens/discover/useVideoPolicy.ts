import type { Schemas } from "../../api/types";
import { useAppSelector } from "../../store/hooks";

/** The data saver: which rendition to play, and whether to load a video before it is shown. */
export function useVideoPolicy() {
  const isDataSaverOn = useAppSelector((state) => state.preferences.isDataSaverOn);
  const isCellular = useAppSelector((state) => state.connection.isCellular);
  return {
    canPreload: !isDataSaverOn,
    getVideoUrl: (helper: Schemas["HelperCard"]) =>
      isDataSaverOn || isCellular ? helper.dataSaverVideoUrl : helper.videoUrl,
  };
}
