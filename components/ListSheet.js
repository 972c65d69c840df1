import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { maxFontScales, spacing } from '../styles';
import RowGroup from './RowGroup';
import Sheet from './Sheet';
import Text from './Text';
import TextField from './TextField';

const MAX_FITTED_ROW_COUNT = 8;
// In viewports. The default of 21 would keep every row of a full crawl mounted.
const WINDOW_SIZE = 7;

/**
 * A sheet that lists `items` with `renderRow(item)`. A short list gives a sheet that fits it. A long
 * one is virtualised in a tall sheet, where `header` scrolls with the rows, `footer` is pinned, and
 * `getSearchText(item)` adds a search field. `columnHeader` stays above the rows of a table, and
 * `groupStyle` styles the card around a short list. Mount it to open it.
 */
export default function ListSheet({
  items,
  getKey,
  renderRow,
  getSearchText,
  header,
  columnHeader,
  footer,
  groupStyle,
  ...sheetProps
}) {
  // Fixed while the sheet is open, so that a poll that adds a row does not resize it.
  const [isLong] = useState(items.length > MAX_FITTED_ROW_COUNT);

  if (isLong) {
    return (
      <Sheet visible scroll={false} {...sheetProps}>
        <VirtualisedRows {...{ items, getKey, renderRow, getSearchText, header, columnHeader }} />
        {footer && (
          <View style={styles.footer}>
            <MaxFontScaleContext value={maxFontScales.pinned}>{footer}</MaxFontScaleContext>
          </View>
        )}
      </Sheet>
    );
  }
  return (
    <Sheet visible {...sheetProps}>
      {header}
      {items.length > 0 && (
        <RowGroup style={groupStyle}>
          {columnHeader}
          {items.map((item) => (
            <Fragment key={getKey(item)}>{renderRow(item)}</Fragment>
          ))}
        </RowGroup>
      )}
      {footer}
    </Sheet>
  );
}

function VirtualisedRows({ items, getKey, renderRow, getSearchText, header, columnHeader }) {
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const matches = searchTerm
    ? items.filter((item) => getSearchText(item).toLowerCase().includes(searchTerm))
    : items;

  return (
    <>
      {getSearchText && (
        <TextField
          hideLabel
          label="Search by name"
          placeholder="Search"
          icon={Search}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {columnHeader}
      <BottomSheetFlatList
        data={matches}
        keyExtractor={getKey}
        renderItem={({ item }) => renderRow(item)}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={searchTerm ? null : header}
        ListEmptyComponent={searchTerm ? NoMatches : null}
      />
    </>
  );
}

function RowDivider() {
  return <Divider bold />;
}

function NoMatches() {
  return (
    <Text muted align="center" style={styles.noMatches}>
      Nobody has that name.
    </Text>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: spacing.md },
  noMatches: { paddingVertical: spacing.xl },
});
