import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/**
 * Whether titles, artwork and padding must shrink to leave room for content: on a short screen,
 * and in Burmese, whose line height is twice its font size.
 */
export function useIsCompact(): boolean {
  const { i18n } = useTranslation();
  const { height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT || i18n.language === "my";
}
