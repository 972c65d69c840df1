import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles';
import { paginateHoles } from '../../utils/golf';
import ListPreview from '../ListPreview';
import SegmentedControl from '../SegmentedControl';
import Text from '../Text';
import { getInlineWidth } from './scoreColumns';
import ScoreHeader from './ScoreHeader';
import ScoreRow from './ScoreRow';

// Few enough that the hole numbers stay in view with the last row.
const PREVIEW_COUNTS = { inline: 8, stacked: 5 };

/** The golf card, best first, with up to nine holes at a time. The user's row is always shown. */
function Scorecard({ card, stops, usersById, userId, currentStopId, onPressPlayer }) {
  const { width, fontScale } = useWindowDimensions();
  const [selection, setSelection] = useState(null);
  const pages = paginateHoles(stops);
  const currentPageIndex = pages.findIndex((page) => page.some(({ id }) => id === currentStopId));
  // A chosen page holds until the current hole changes.
  const isSelectionCurrent = selection !== null && selection.currentStopId === currentStopId;
  const pageIndex = isSelectionCurrent ? selection.pageIndex : Math.max(0, currentPageIndex);
  const pageStops = pages[pageIndex] ?? pages[0];
  const isStacked = getInlineWidth(pages[0].length) * fontScale > width - 2 * spacing.gutter;

  const scores = card.rows.flatMap((row) => row.scores);
  const notes = [
    scores.some((score) => score.isSkipped) && 'A dashed box is a skipped hole.',
    scores.some((score) => score.isCorrected) && "A dot marks the organiser's entry.",
    onPressPlayer && 'Tap a name to correct a score.',
  ].filter(Boolean);

  const columnHeader = (
    <View>
      {pages.length > 1 && (
        <SegmentedControl
          label="Holes"
          options={pages.map((page, index) => ({
            value: index,
            label: `Holes ${page[0].order}–${page.at(-1).order}`,
          }))}
          value={pageIndex}
          style={styles.pages}
          onChange={(index) => setSelection({ pageIndex: index, currentStopId })}
        />
      )}
      <ScoreHeader
        stops={pageStops}
        totalPar={card.totalPar}
        currentStopId={currentStopId}
        isStacked={isStacked}
      />
    </View>
  );

  return (
    <View style={styles.scorecard}>
      <ListPreview
        title="The card"
        subtitle={`Par ${card.totalPar}`}
        items={card.rows}
        previewCount={isStacked ? PREVIEW_COUNTS.stacked : PREVIEW_COUNTS.inline}
        isPinned={(row) => row.userId === userId}
        getKey={(row) => row.userId}
        columnHeader={columnHeader}
        groupStyle={styles.table}
        renderRow={(row) => (
          <ScoreRow
            row={row}
            stops={stops}
            pageStops={pageStops}
            user={usersById[row.userId]}
            isOwn={row.userId === userId}
            isStacked={isStacked}
            onPress={onPressPlayer && (() => onPressPlayer(row.userId))}
          />
        )}
      />
      {notes.length > 0 && (
        <Text variant="caption" muted align="center">
          {notes.join(' ')}
        </Text>
      )}
    </View>
  );
}

export default memo(Scorecard);

const styles = StyleSheet.create({
  scorecard: { gap: spacing.sm },
  table: { paddingHorizontal: 0 },
  pages: { marginHorizontal: spacing.xs, marginTop: spacing.xs },
});
