import Chip from './Chip';
import WrapRow from './WrapRow';

/** One choice among `options`, an object from value to `{ label, icon }`. */
export default function ChoiceChips({ label, options, value, onChange, style }) {
  return (
    <WrapRow role="radiogroup" aria-label={label} style={style}>
      {Object.entries(options).map(([optionValue, option]) => (
        <Chip
          key={optionValue}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </WrapRow>
  );
}
