import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import ScoreTable from './ScoreTable';

// Each page is a table with its own header, so that hole numbers and pars stay in view.
const PAGE_SIZE = 10;

/** The golf card, best first. The user's own row is always among the displayed ones. */
function Scorecard({ card, userId, onPressPlayer, ...tableProps }) {
  const [pageCount, setPageCount] = useState(1);
  const rowLimit = pageCount * PAGE_SIZE;
  const visibleRows = card.rows.filter((row, index) => index < rowLimit || row.userId === userId);
  const hiddenCount = card.rows.length - visibleRows.length;
  const pages = Array.from({ length: pageCount }, (_, index) =>
    visibleRows.slice(
      index * PAGE_SIZE,
      index === pageCount - 1 ? undefined : (index + 1) * PAGE_SIZE,
    ),
  );

  const scores = visibleRows.flatMap((row) => row.scores);
  const notes = [
    scores.some((score) => score.isSkipped) && 'A dashed box is a skipped hole.',
    scores.some((score) => score.isCorrected) && "A dot marks the organiser's entry.",
    onPressPlayer && 'Tap a name to correct a score.',
  ].filter(Boolean);

  return (
    <View style={styles.scorecard}>
      {pages.map((rows, index) => (
        <Card key={index} padded={false}>
          <ScoreTable
            rows={rows}
            totalPar={card.totalPar}
            userId={userId}
            onPressPlayer={onPressPlayer}
            {...tableProps}
          />
        </Card>
      ))}
      {notes.length > 0 && (
        <Text variant="caption" muted align="center">
          {notes.join(' ')}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Button
          compact
          variant="text"
          label={`Show more players (${hiddenCount})`}
          onPress={() => setPageCount(pageCount + 1)}
        />
      )}
    </View>
  );
}

export default memo(Scorecard);

const styles = StyleSheet.create({
  scorecard: { gap: spacing.sm },
});
