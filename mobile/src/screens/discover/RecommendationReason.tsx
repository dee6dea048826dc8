import { feedApi } from "../../api/feed";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";

/** The one-line reason. It loads on its own and is left out until, and unless, it arrives. */
export function RecommendationReason({ helperId }: { helperId: string }) {
  const { currentData } = feedApi.useGetRecommendationReasonQuery(
    { helperId, language: useMe().uiLang },
    { refetchOnMountOrArgChange: false, refetchOnReconnect: false },
  );
  if (!currentData?.reason) return null;
  return (
    <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
      {currentData.reason}
    </Text>
  );
}
