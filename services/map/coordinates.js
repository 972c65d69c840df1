export const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

const fromLatLng = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

export const toNativeRegion = (region) => ({
  ...toLatLng(region),
  latitudeDelta: region.latDelta,
  longitudeDelta: region.lonDelta,
});

export const fromNativeRegion = (region) => ({
  ...fromLatLng(region),
  latDelta: region.latitudeDelta,
  // Android subtracts the west edge from the east edge, which is negative across the 180th meridian.
  lonDelta: region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta,
});
