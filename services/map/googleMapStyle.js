import { colors } from '../../styles';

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
  setColor('all', 'geometry', colors.mapBuilding),
  setColor('all', 'labels.text.fill', colors.textMuted),
  setColor('all', 'labels.text.stroke', colors.mapLand),
  setColor('landscape.man_made', 'geometry.stroke', colors.mapStreet),
  setColor('poi.park', 'geometry', colors.mapPark),
  setColor('road', 'geometry.fill', colors.mapMainStreet),
  setColor('road', 'geometry.stroke', colors.mapLand),
  setColor('water', 'geometry', colors.mapWater),
  hideElement('all', 'labels.icon'),
  hideElement('poi', 'labels'),
];
