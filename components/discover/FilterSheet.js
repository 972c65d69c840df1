import { AMENITY_TAGS, VOTE_TAGS } from '../../constants/barTags';
import { DEFAULT_FILTERS, RADIUS_OPTIONS_M } from '../../utils/barFilters';
import { formatCount, formatDistance } from '../../utils/format';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ChoiceChips from '../ChoiceChips';
import SectionLabel from '../SectionLabel';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';
import WrapRow from '../WrapRow';
import FilterChips, { FILTER_KINDS } from './FilterChips';

const CHIP_GROUPS = [
  { title: 'Kind', field: 'kinds', options: FILTER_KINDS },
  { title: 'People say', field: 'tags', options: VOTE_TAGS },
  { title: 'Good to know', field: 'tags', options: AMENITY_TAGS },
];

/** Every filter. A change applies at once; `barCount` is the resulting count, when known. */
export default function FilterSheet({ visible, filters, barCount, onChange, onClose }) {
  const radiusOptions = Object.fromEntries(
    RADIUS_OPTIONS_M.map((radiusM) => [radiusM, { label: formatDistance(radiusM) }]),
  );
  return (
    <Sheet visible={visible} title="Filters" onClose={onClose}>
      <SectionLabel>Radius</SectionLabel>
      <ChoiceChips
        label="Radius"
        options={radiusOptions}
        value={String(filters.radiusM)}
        onChange={(radiusM) => onChange({ ...filters, radiusM: Number(radiusM) })}
      />
      {CHIP_GROUPS.map(({ title, ...group }) => (
        <ChipGroup key={title} title={title} {...group} filters={filters} onChange={onChange} />
      ))}
      <SwitchRow
        title="Open now"
        subtitle="Hides the bars that we know are closed"
        value={filters.isOpenNow}
        onValueChange={(isOpenNow) => onChange({ ...filters, isOpenNow })}
      />
      <ButtonRow>
        <Button label="Reset" variant="secondary" onPress={() => onChange(DEFAULT_FILTERS)} />
        <Button
          label={barCount ? `Show ${formatCount(barCount, 'bar')}` : 'Done'}
          onPress={() => onClose()}
        />
      </ButtonRow>
    </Sheet>
  );
}

function ChipGroup({ title, ...chipProps }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <WrapRow>
        <FilterChips {...chipProps} />
      </WrapRow>
    </>
  );
}
