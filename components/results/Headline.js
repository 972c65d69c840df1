import Text from '../Text';

const VARIANTS = [
  { maxLength: 12, variant: 'display' },
  { maxLength: 30, variant: 'largeTitle' },
  { maxLength: Infinity, variant: 'heading' },
];

/** The outcome of the night, in a size that suits its length. */
export default function Headline({ text, ...textProps }) {
  const { variant } = VARIANTS.find(({ maxLength }) => text.length <= maxLength);
  return (
    <Text role="heading" variant={variant} maxFontSizeMultiplier={1.3} {...textProps}>
      {text}
    </Text>
  );
}
