import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";

import { GroupedRow } from "../../components/List";
import { SheetHost } from "../../components/Sheet";
import { ListSkeleton } from "../../components/Skeleton";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { contentColumn, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { type QueryResult, QueryView } from "./QueryView";

const ITEM_MARGIN = spacing.md / 2;

interface Props<Item> {
  query: QueryResult<{ pages: { items: Item[] }[] }> & {
    originalArgs?: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactElement;
  /**
   * "cards" puts a gap between items. "grouped" puts them on one surface with hairlines, and "flat"
   * on the page; both leave the vertical padding to the item.
   */
  layout?: "cards" | "grouped" | "flat";
  /** Applies to the "cards" layout. */
  columnCount?: number;
}

/** An infinite query as a list, with pull to refresh and all of `QueryView`'s states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  layout = "cards",
  skeleton = <ListSkeleton isFlat={layout === "flat"} />,
  header,
  columnCount = 1,
}: Props<Item>) {
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh(query.refetch);
  const listRef = useRef<FlatList<Item>>(null);
  const serializedArguments = JSON.stringify(query.originalArgs);

  // Remounting the list instead would cancel a press that is in progress.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [serializedArguments]);

  function renderRow(item: Item, index: number, itemCount: number) {
    const content = renderItem(item, index);
    if (layout === "cards") {
      return <View style={[styles.item, { width: `${100 / columnCount}%` }]}>{content}</View>;
    }
    return (
      <View style={styles.row}>
        {layout === "grouped" ? (
          <GroupedRow isFirst={index === 0} isLast={index === itemCount - 1}>
            {content}
          </GroupedRow>
        ) : (
          content
        )}
      </View>
    );
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) return empty;
        return (
          <View style={styles.container}>
            <SheetHost>
              <FlatList
                ref={listRef}
                {...refreshProps}
                data={items}
                numColumns={columnCount}
                keyExtractor={getKey}
                renderItem={({ item, index }) => renderRow(item, index, items.length)}
                onEndReached={() => query.hasNextPage && query.fetchNextPage()}
                // The threshold is in screen heights. By default the next page loads only 2 px from
                // the end.
                onEndReachedThreshold={0.5}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                  paddingHorizontal: spacing.lg - ITEM_MARGIN,
                  paddingBottom: spacing.lg,
                }}
                ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
                ListFooterComponent={
                  query.isFetchingNextPage ? <ActivityIndicator color={colors.primary} /> : null
                }
              />
            </SheetHost>
          </View>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flex: 1 },
  row: { paddingHorizontal: ITEM_MARGIN },
  item: { paddingHorizontal: ITEM_MARGIN, paddingBottom: spacing.md },
});
