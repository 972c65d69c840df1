import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles';
import Button from './Button';
import PullToRefresh from './PullToRefresh';
import QueryView from './QueryView';
import StaleDataBanner from './StaleDataBanner';

/**
 * A virtualised list of a query's `items`, with its states, pull to refresh and, for an infinite
 * query, paging. Use it in a Screen with `scroll={false} padded={false}`.
 */
export default function QueryList({
  query,
  items = query.data,
  header,
  empty,
  skeleton,
  onRefresh = query.refetch,
  ...listProps
}) {
  const isLoaded = query.data !== undefined;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <StaleDataBanner query={query} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {isLoaded ? empty : <QueryView query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={<PagingFooter query={query} />}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

function PagingFooter({ query }) {
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.textAccent} />;
  }
  if (query.isFetchNextPageError) {
    return <Button label="Load more" variant="text" onPress={() => query.fetchNextPage()} />;
  }
  return null;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  header: { gap: spacing.md },
  placeholder: { flexGrow: 1 },
});
