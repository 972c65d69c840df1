import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import Button from '../Button';
import RowGroup from '../RowGroup';

const PAGE_SIZE = 25;

/**
 * A list of up to 200 people inside a ScrollView, which cannot hold a virtualised list. It mounts
 * a page of `items` at a time, and always those for which `isPinned` is true.
 */
export default function PagedRowGroup({ items, initialCount = PAGE_SIZE, isPinned, renderRow }) {
  const [rowLimit, setRowLimit] = useState(initialCount);
  const visibleItems = items.filter((item, index) => index < rowLimit || isPinned?.(item));
  const hiddenCount = items.length - visibleItems.length;

  return (
    <RowGroup>
      {visibleItems.map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          compact
          variant="text"
          label={`Show more (${hiddenCount})`}
          style={styles.more}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  more: { paddingVertical: spacing.xs },
});
