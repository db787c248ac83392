import { computeDistanceKm } from './geography';

test.each([
  [{ lat: 40.46, lng: -3.69 }, { lat: 40.46, lng: -3.69 }, 0],
  [{ lat: 40, lng: -3 }, { lat: 41, lng: -3 }, 111.2],
  [{ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 }, 55.6],
])('the distance from %j to %j is %d km', (from, to, expectedKm) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});
