import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { colors } from '../../styles';
import { searchCountries } from '../../utils/countries';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import TextField from '../TextField';

export default function CountrySheet({ visible, selectedCode, onSelect, onClose }) {
  return (
    <Sheet visible={visible} title="Your country" scroll={false} onClose={onClose}>
      <CountrySearch selectedCode={selectedCode} onSelect={onSelect} />
    </Sheet>
  );
}

function CountrySearch({ selectedCode, onSelect }) {
  const [query, setQuery] = useState('');
  return (
    <>
      <TextField
        label="Search countries"
        placeholder="Search countries"
        hideLabel
        pill
        icon={Search}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <BottomSheetFlatList
        data={searchCountries(query)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon={Search} title="No such country" message="Try its English name." />
        }
        renderItem={({ item: { code, name } }) => (
          <ListRow
            role="radio"
            aria-checked={code === selectedCode}
            title={name}
            divider
            chevron={false}
            right={code === selectedCode && <CircleCheck size={22} color={colors.textAccent} />}
            onPress={() => onSelect(code)}
          />
        )}
      />
    </>
  );
}
