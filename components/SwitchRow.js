import { Switch } from 'react-native-paper';
import { colors } from '../styles';
import { playSelectionHaptic } from '../utils/haptics';
import ListRow from './ListRow';

/** A ListRow that ends in the platform's switch, labelled with `title`. */
export default function SwitchRow({ value, onValueChange, disabled, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          color={colors.glow}
          onValueChange={(nextValue) => {
            playSelectionHaptic();
            onValueChange(nextValue);
          }}
        />
      }
    />
  );
}
