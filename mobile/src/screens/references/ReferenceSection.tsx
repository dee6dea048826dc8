import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { radii } from "../../theme/spacing";
import { InlineQueryView, type QueryResult } from "../common/QueryView";

interface Props<Data> {
  query: QueryResult<Data>;
  /** The summary renders at the end of the heading's row. */
  summary?: ReactNode;
  /** Uses the heading style of `ListGroup`, for a screen that is made of those. */
  hasMutedHeading?: boolean;
  children: (data: Data) => ReactNode;
}

/** The References part of a longer screen. */
export function ReferenceSection<Data>({ query, summary, hasMutedHeading, children }: Props<Data>) {
  const { t } = useTranslation();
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
      <InlineQueryView query={query} skeleton={<SkeletonBlock height={72} radius={radii.lg} />}>
        {children}
      </InlineQueryView>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: "space-between" } });
