import { formatDistance, getGeofenceExcessDistanceM } from './geo';

const TASK = { lat: 12, lng: 77 };
const POINT_700_M_AWAY = { lat: 12 + 700 / 111_195, lng: 77 };

test.each([
  [447, '450 m'],
  [996, '1.0 km'],
  [1_250_400, '1250 km'],
])('formats %i m as %s', (distanceM, text) => {
  expect(formatDistance(distanceM)).toBe(text);
});

test('reports the distance of a fix outside the geofence', () => {
  expect(getGeofenceExcessDistanceM({ ...POINT_700_M_AWAY, accuracyM: 10 }, TASK)).toBeCloseTo(
    700,
    0,
  );
});

test('widens the geofence by the accuracy of the fix', () => {
  expect(getGeofenceExcessDistanceM({ ...POINT_700_M_AWAY, accuracyM: 250 }, TASK)).toBeNull();
});
