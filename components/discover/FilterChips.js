import { BAR_KINDS } from '../../constants/barKinds';
import { toggleFilter } from '../../utils/barFilters';
import Chip from '../Chip';

const { other, ...NAMED_KINDS } = BAR_KINDS;

/** The bar kinds that Discover filters by. */
export const FILTER_KINDS = NAMED_KINDS;

/** A chip for each of `options` that toggles its value in `filters[field]`. */
export default function FilterChips({ field, options, filters, onChange }) {
  return Object.entries(options).map(([value, { label, icon }]) => (
    <Chip
      key={value}
      label={label}
      icon={icon}
      selected={filters[field].includes(value)}
      onPress={() => onChange(toggleFilter(filters, field, value))}
    />
  ));
}
