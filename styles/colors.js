export const colors = {
  background: '#201925',
  surface: '#2A1E30',
  surfaceRaised: '#35263D',
  surfaceSunken: '#19131D',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.2)',
  backdrop: 'rgba(12, 8, 15, 0.72)',
  transparent: 'transparent',
  black: '#000000',

  text: '#FFFFFF',
  textMuted: '#B8A5C4',
  textAccent: '#D394F5',
  // For text and icons on a light fill: avatars, pins, team colours.
  textInverse: '#201925',

  primary: '#9333EA',
  // Fails 4.5:1 contrast both as text and under text. Use for borders and shadows only.
  glow: '#CC31E8',
  routeLine: '#E93EFF',

  success: '#4ECDC4',
  warning: '#FFE66D',
  points: '#FFE66D',
  danger: '#FF6B6B',
  frozen: '#8FD3FF',
  position: '#5AA9F5',

  pub: '#FFB454',
  bar: '#D394F5',
  cocktail: '#4ECDC4',
  club: '#FF6B6B',

  mapLand: '#1B151F',
  mapBuilding: '#261D2C',
  mapStreet: '#3B2D46',
  mapMainStreet: '#4D3A5C',
  mapPark: '#1C2A27',
  mapWater: '#17202E',
};

export const gradients = {
  primary: ['#B82AD1', '#9333EA'],
  highlight: ['#4A1F63', '#2F1E3A'],
};

/** Indexed by the API's `avatarColor` (0 to 7). */
export const avatarColors = [
  '#4ECDC4',
  '#FFE66D',
  '#FF6B6B',
  '#D394F5',
  '#FFB454',
  '#8FD3FF',
  '#A8E58A',
  '#FF9ECF',
];

/** Keyed by the API's team `color`. */
export const teamColors = {
  amber: '#FFB454',
  teal: '#4ECDC4',
  coral: '#FF6B6B',
  violet: '#D394F5',
  yellow: '#FFE66D',
  blue: '#8FD3FF',
  pink: '#FF9ECF',
  green: '#A8E58A',
};

/** Returns `hexColor` (#RRGGBB) with the alpha channel set to `opacity` (0 to 1). */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}

/** Returns the translucent fill drawn behind an icon or a label of `hexColor`. */
export function getTint(hexColor) {
  return applyOpacity(hexColor, 0.14);
}
