import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';

const NAME_WIDTH = 108;
const TOTAL_WIDTH = 52;
const MIN_HOLE_WIDTH = 34;

/** Returns the width in which a name, `holeCount` holes and the total fit on one line. */
export const getInlineWidth = (holeCount) => NAME_WIDTH + holeCount * MIN_HOLE_WIDTH + TOTAL_WIDTH;

/** The columns that ScoreHeader and ScoreRow share. A stacked row has its name above its holes. */
export const columnStyles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  name: { width: NAME_WIDTH, paddingLeft: spacing.md },
  stackedLine: { paddingRight: spacing.xs },
  stackedLabel: { width: 42, paddingLeft: spacing.sm },
  hole: { flex: 1, alignItems: 'center' },
  total: { width: TOTAL_WIDTH, alignItems: 'center' },
});
