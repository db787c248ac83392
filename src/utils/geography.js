const EARTH_RADIUS_KM = 6371.0088;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

const computeHaversine = degrees =>
  Math.sin(convertToRadians(degrees) / 2) ** 2;

/** The great-circle distance between two `{lat, lng}` points. */
export function computeDistanceKm(from, to) {
  const haversine =
    computeHaversine(to.lat - from.lat) +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
