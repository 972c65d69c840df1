import Radar from 'lucide-react-native/icons/radar';
import { ScrollView, StyleSheet } from 'react-native';

import { VOTE_TAGS } from '../../constants/barTags';
import { spacing } from '../../styles';
import { formatDistance } from '../../utils/format';
import Chip from '../Chip';
import FilterChips, { FILTER_KINDS } from './FilterChips';

const QUICK_TAGS = { dive: VOTE_TAGS.dive, cheap: VOTE_TAGS.cheap };

/** The most used filters, in one row over the map. */
export default function QuickFilters({ filters, onChange, onOpenFilters }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <Chip
        label="Open now"
        selected={filters.isOpenNow}
        onPress={() => onChange({ ...filters, isOpenNow: !filters.isOpenNow })}
      />
      <Chip
        label={formatDistance(filters.radiusM)}
        aria-label={`Radius: ${formatDistance(filters.radiusM)}`}
        icon={Radar}
        onPress={onOpenFilters}
      />
      <FilterChips field="kinds" options={FILTER_KINDS} filters={filters} onChange={onChange} />
      <FilterChips field="tags" options={QUICK_TAGS} filters={filters} onChange={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
