import { useTranslation } from "react-i18next";

import { useListReferencesInfiniteQuery } from "../../api/references";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { RatingSummary } from "./RatingSummary";
import { ReferenceRow } from "./ReferenceRow";

export function ReferencesScreen({ navigation, route }: ScreenProps<"References">) {
  const { t } = useTranslation();
  const { userId, role, name } = route.params;
  const query = useListReferencesInfiniteQuery(userId);
  return (
    <Screen>
      <Header title={t("references.title")} subtitle={name} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        layout="grouped"
        query={query}
        getKey={({ id }) => id}
        header={
          <Column>
            <RatingSummary isLarge page={query.currentData?.pages[0]} />
            <Text variant="footnote" color="textMuted">
              {t("references.origin")}
            </Text>
          </Column>
        }
        renderItem={(reference) => (
          // The list reuses rows, and an open sheet must not carry over.
          <ReferenceRow
            key={reference.id}
            reference={reference}
            title={t(`references.authorFor.${role}`)}
          />
        )}
        empty={
          <StateView
            icon="star"
            title={t("references.emptyTitle")}
            message={t("references.origin")}
          />
        }
      />
    </Screen>
  );
}
