import { avatarColors, colors, gradients, teamColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...pair) {
  const luminances = pair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const SURFACES = [colors.background, colors.surface, colors.surfaceRaised, ...gradients.highlight];

test.each(['text', 'textMuted', 'textAccent', 'success', 'warning', 'danger', 'frozen', 'pub'])(
  '%s has sufficient contrast on every surface',
  (name) => {
    const contrasts = SURFACES.map((surface) => getContrast(colors[name], surface));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(gradients.primary)('a button label has sufficient contrast on %s', (fill) => {
  expect(getContrast(colors.text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('textInverse has sufficient contrast on every avatar and team colour', () => {
  const fills = [...avatarColors, ...Object.values(teamColors)];
  const contrasts = fills.map((fill) => getContrast(colors.textInverse, fill));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
