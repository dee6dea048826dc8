import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useListReferencesInfiniteQuery } from "../../api/references";
import { ListGroup, ListRow } from "../../components/List";
import { Text } from "../../components/Text";
import type { RootStackParamList } from "../../navigation/types";
import { RatingSummary } from "./RatingSummary";
import { ReferenceRow } from "./ReferenceRow";
import { ReferenceSection } from "./ReferenceSection";

const SHOWN_COUNT = 2;

/** A user's average rating and latest references, for a profile or a job post. */
export function RecentReferences(subject: RootStackParamList["References"]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListReferencesInfiniteQuery(subject.userId);
  const firstPage = query.currentData?.pages[0];
  return (
    <ReferenceSection
      query={{ ...query, currentData: firstPage }}
      summary={<RatingSummary page={firstPage} />}
    >
      {({ items, totalCount }) =>
        totalCount === 0 ? (
          <Text variant="caption" color="textMuted">
            {t("references.emptyTitle")}
          </Text>
        ) : (
          <ListGroup>
            {items.slice(0, SHOWN_COUNT).map((reference) => (
              <ReferenceRow
                key={reference.id}
                reference={reference}
                title={t(`references.authorFor.${subject.role}`)}
              />
            ))}
            {totalCount > SHOWN_COUNT && (
              <ListRow
                label={t("references.seeAll", { total: totalCount })}
                onPress={() => navigation.navigate("References", subject)}
              />
            )}
          </ListGroup>
        )
      }
    </ReferenceSection>
  );
}
