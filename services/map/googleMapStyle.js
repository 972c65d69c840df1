import { mapColors } from '../../styles/mapColors';

const setColor = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hideElement = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** Styles Google Maps on Android. Apple Maps ignores it and uses its own dark style. */
export const googleMapStyle = [
  setColor('all', 'geometry', mapColors.land),
  setColor('all', 'labels.text.fill', mapColors.label),
  setColor('all', 'labels.text.stroke', mapColors.background),
  setColor('landscape.man_made', 'geometry.stroke', mapColors.path),
  setColor('poi.park', 'geometry', mapColors.park),
  setColor('road', 'geometry.fill', mapColors.street),
  setColor('road', 'geometry.stroke', mapColors.background),
  setColor('water', 'geometry', mapColors.water),
  hideElement('all', 'labels.icon'),
  hideElement('poi', 'labels'),
];
