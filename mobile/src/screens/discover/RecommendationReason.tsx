import { feedApi } from "../../api/feed";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";

interface Props {
  helperId: string;
  variant: "caption" | "footnote";
  lineCount?: number;
}

/** The one-line reason. It loads on its own and is left out until, and unless, it arrives. */
export function RecommendationReason({ helperId, variant, lineCount = 2 }: Props) {
  const { currentData } = feedApi.useGetRecommendationReasonQuery(
    { helperId, language: useMe().uiLang },
    { refetchOnMountOrArgChange: false, refetchOnReconnect: false },
  );
  if (!currentData?.reason) return null;
  return (
    <Text variant={variant} numberOfLines={lineCount} maxFontSizeMultiplier={1.3}>
      {currentData.reason}
    </Text>
  );
}
