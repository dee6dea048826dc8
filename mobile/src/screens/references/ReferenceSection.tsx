import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Notice } from "../../components/Notice";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getErrorMessage } from "../../i18n/labels";
import { radii } from "../../theme/spacing";
import type { QueryResult } from "../common/QueryView";

interface Props<Data> {
  query: QueryResult<Data>;
  /** Shown at the end of the heading's row. */
  summary?: ReactNode;
  /** Uses the heading style of `ListGroup`, for a screen that is made of those. */
  hasMutedHeading?: boolean;
  children: (data: Data) => ReactNode;
}

/** The References part of a longer screen, which loads and fails without hiding the rest. */
export function ReferenceSection<Data>({ query, summary, hasMutedHeading, children }: Props<Data>) {
  const { t } = useTranslation();

  function renderContent() {
    if (query.currentData !== undefined) return children(query.currentData);
    if (!query.error) return <SkeletonBlock height={72} radius={radii.lg} />;
    const action = { label: t("common.retry"), onPress: query.refetch };
    return <Notice tone="neutral" message={getErrorMessage(t, query.error)} action={action} />;
  }

  return (
    <Column gap="sm">
      <Row isWrapping style={styles.heading}>
        <Text
          role="heading"
          variant={hasMutedHeading ? "captionStrong" : "bodyStrong"}
          color={hasMutedHeading ? "textMuted" : "text"}
        >
          {t("references.title")}
        </Text>
        {summary}
      </Row>
      {renderContent()}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: "space-between" } });
