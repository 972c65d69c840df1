import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../styles';
import Button from './Button';
import ListSheet from './ListSheet';
import RowGroup from './RowGroup';

/**
 * A long list inside a ScrollView, which cannot hold a virtualised one: a card with the first
 * `previewCount` of `items` and those that satisfy `isPinned`, and the whole list in a ListSheet.
 * `renderRow(item, closeSheet)` draws a row of either. The other props are ListSheet's.
 */
export default function ListPreview({
  items,
  getKey,
  renderRow,
  previewCount = 5,
  isPinned,
  ...sheetProps
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const previewItems = items.filter((item, index) => index < previewCount || isPinned?.(item));
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <RowGroup style={sheetProps.groupStyle}>
        {sheetProps.columnHeader}
        {previewItems.map((item) => (
          <Fragment key={getKey(item)}>{renderRow(item, closeSheet)}</Fragment>
        ))}
        {previewItems.length < items.length && (
          <Button
            compact
            variant="text"
            label={`See all ${items.length}`}
            style={styles.seeAll}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </RowGroup>
      {isSheetVisible && (
        <ListSheet
          items={items}
          getKey={getKey}
          renderRow={(item) => renderRow(item, closeSheet)}
          onClose={closeSheet}
          {...sheetProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  seeAll: { paddingVertical: spacing.xs },
});
