import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { useGetProfileReviewQuery } from "../../api/reviews";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import type { ScreenProps } from "../../navigation/types";
import { radii } from "../../theme/spacing";
import { ErrorView } from "../common/QueryView";
import { ReviewForm } from "./ReviewForm";
import { MEDIA_HEIGHT } from "./SubmissionSummary";

export function ReviewDetailScreen({ navigation, route }: ScreenProps<"ReviewDetail">) {
  const { t } = useTranslation();
  const query = useGetProfileReviewQuery(route.params.helperId);
  const review = query.currentData;
  const error = toApiError(query.error);

  function openNextReview(helperId: string | null) {
    // The result of a background check leads back to the list of those that still wait.
    if (helperId && !review?.recordedChecks) navigation.setParams({ helperId });
    else navigation.goBack();
  }

  if (review) {
    return <ReviewForm key={review.helperId} review={review} onDecided={openNextReview} />;
  }
  return (
    <Screen>
      <Header title={t("review.title")} onBack={navigation.goBack} />
      {error ? <ErrorView error={error} onRetry={query.refetch} /> : <ReviewSkeleton />}
    </Screen>
  );
}

function ReviewSkeleton() {
  return (
    <Skeleton>
      <Row gap="md">
        <SkeletonBlock width="42%" height={MEDIA_HEIGHT} radius={radii.lg} />
        <Column isFlexible>
          <SkeletonBlock height={MEDIA_HEIGHT} radius={radii.lg} />
        </Column>
      </Row>
      <SkeletonBlock width="30%" height={20} />
      <SkeletonBlock height={210} radius={radii.lg} />
    </Skeleton>
  );
}
