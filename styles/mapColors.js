/** Colours of the base map, and the translucent fills drawn over it. */
export const mapColors = {
  background: '#1A141F',
  land: '#261D2D',
  park: '#1D2A2A',
  water: '#131626',
  street: '#4C3B59',
  path: '#382B43',
  label: '#B8A5C4',
  user: '#5AA9F2',
  userHalo: 'rgba(90, 169, 242, 0.22)',
  accentHalo: 'rgba(204, 49, 232, 0.24)',
  rangeFill: 'rgba(78, 205, 196, 0.12)',
  creditBackground: 'rgba(26, 20, 31, 0.8)',
};
