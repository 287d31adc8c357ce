const EARTH_RADIUS_KM = 6371;
const REGION_PADDING_FACTOR = 1.4;
const MIN_REGION_DEGREES = 0.02;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{lat, lng}` points, by the haversine formula. */
export function getDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Adds `distanceKm` to each store, and sorts the nearest first. */
export function sortByDistance(stores, position) {
  return stores
    .map((store) => ({ ...store, distanceKm: getDistanceKm(position, store) }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

function getSpan(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const size = Math.max(MIN_REGION_DEGREES, (max - min) * REGION_PADDING_FACTOR);
  return { center: (min + max) / 2, size };
}

/** Returns the react-native-maps region that shows all `points`, of which there is at least one. */
export function getEnclosingRegion(points) {
  const latitudeSpan = getSpan(points.map((point) => point.lat));
  const longitudeSpan = getSpan(points.map((point) => point.lng));
  return {
    latitude: latitudeSpan.center,
    longitude: longitudeSpan.center,
    latitudeDelta: latitudeSpan.size,
    longitudeDelta: longitudeSpan.size,
  };
}
