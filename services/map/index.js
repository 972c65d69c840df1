import NativeCircle from './NativeCircle';
import NativeLine from './NativeLine';
import NativeMapView from './NativeMapView';
import NativeMarker from './NativeMarker';

/**
 * The drawing primitives under components/map. Screens use those components, not these.
 *
 * @typedef {object} MapService
 * @property {Function} MapView Fills its parent and moves to `region` whenever that object changes.
 *   Props: `region`, `size`, `interactive`, `onRegionChange(region)`, `children`.
 * @property {Function} Marker Centres its children on `point`. A change of `appearanceKey` redraws
 *   them. Props: `point`, `appearanceKey`, `zIndex`, `accessibilityLabel`, `onPress`, `children`.
 * @property {Function} Line Props: `points`, `color`, `width`, `isDashed`.
 * @property {Function} Circle Props: `center`, `radiusM`, `strokeColor`, `fillColor`.
 */

/** @type {MapService} */
export const map = {
  MapView: NativeMapView,
  Marker: NativeMarker,
  Line: NativeLine,
  Circle: NativeCircle,
};
