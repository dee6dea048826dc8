import { useTranslation } from "react-i18next";

import { useGetProfileReviewQuery } from "../../api/reviews";
import { Header } from "../../components/Header";
import { Screen, ScrollBody } from "../../components/Screen";
import { ListSkeleton } from "../../components/Skeleton";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { DecisionHistory } from "../reviews/DecisionHistory";

/** The decisions on a helper's profile. Unlike the review itself, it opens no document. */
export function UserReviewsScreen({ navigation, route }: ScreenProps<"UserReviews">) {
  const { userId, name } = route.params;
  const { t } = useTranslation();
  const query = useGetProfileReviewQuery(userId);
  return (
    <Screen>
      <Header title={t("users.reviewHistory")} subtitle={name} onBack={navigation.goBack} />
      <OfflineNotice />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ decisions }) => (
          <ScrollBody onRefresh={query.refetch}>
            <DecisionHistory decisions={decisions} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
