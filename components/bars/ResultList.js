import { BottomSheetFlatList } from '@gorhom/bottom-sheet';

import QueryView from '../QueryView';
import SkeletonRows from '../SkeletonRows';
import StaleDataBanner from '../StaleDataBanner';

/**
 * A virtualised list of the bars or places (`items`) that `query` found, with its states. Use it in
 * a Sheet with `scroll={false}`.
 */
export default function ResultList({ query, items, renderItem, header, empty, footer }) {
  const isLoaded = query.data !== undefined;
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <>
          <StaleDataBanner query={query} />
          {header}
        </>
      }
      ListEmptyComponent={
        isLoaded ? (
          empty
        ) : (
          <QueryView query={query} skeleton={<SkeletonRows card={false} count={6} />} />
        )
      }
      ListFooterComponent={isLoaded ? footer : null}
    />
  );
}
