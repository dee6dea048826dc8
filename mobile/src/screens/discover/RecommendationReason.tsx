import { feedApi } from "../../api/feed";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import type { ColorName } from "../../theme/colors";

interface Props {
  helperId: string;
  color: ColorName;
}

/** The one-line reason. It loads on its own and is left out until, and unless, it arrives. */
export function RecommendationReason({ helperId, color }: Props) {
  const { currentData } = feedApi.useGetRecommendationReasonQuery(
    { helperId, language: useMe().uiLang },
    { refetchOnMountOrArgChange: false, refetchOnReconnect: false },
  );
  if (!currentData?.reason) return null;
  return (
    <Text variant="caption" color={color} numberOfLines={2} maxFontSizeMultiplier={1.3}>
      {currentData.reason}
    </Text>
  );
}
