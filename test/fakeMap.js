import { Pressable, View } from 'react-native';

/**
 * Renders each map primitive as a view that carries its props.
 * @type {import('../services/map').MapService}
 */
export const fakeMap = {
  MapView: (props) => <View testID="map-view" {...props} />,
  Marker: (props) => (
    <Pressable
      testID="map-marker"
      accessibilityRole={props.onPress ? 'button' : 'image'}
      {...props}
    />
  ),
  Line: (props) => <View testID="map-line" {...props} />,
  Circle: (props) => <View testID="map-circle" {...props} />,
};
