import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import type { PagedQuery } from '../../core/query/use-paged-query';
import { Button } from '../controls/button';
import { QueryFallback } from '../feedback/query-view';
import { useRefreshControl } from '../feedback/use-refresh-control';
import { SPACE, useColors } from '../theme';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** `previousItem` allows a row to start with a group heading. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  emptyState: ReactElement;
  skeleton?: ReactNode;
  header?: ReactNode;
}

/** A virtualized list with every state of its query, pull to refresh and paging on scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton,
  header,
}: PagedListProps<Item>): ReactNode {
  const t = useCommonTranslation();
  const colors = useColors();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data ?? [];

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>{renderItem(item, items[index - 1])}</View>
      )}
      contentContainerStyle={styles.content}
      // The default keeps the first visible row in place, which hides rows added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator color={colors.primary} aria-label={t('loading')} />
          )}
          {query.isFetchNextPageError && (
            <Button variant="text" label={t('retry')} onPress={loadNextPage} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  item: { gap: SPACE.md, paddingBottom: SPACE.md },
});
