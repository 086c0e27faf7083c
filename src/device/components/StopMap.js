import { View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const MIN_SPAN_DEGREES = 0.005;
const SPAN_PADDING_FACTOR = 1.4;
const UNSELECTED_OPACITY = 0.55;

function getRange(values) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const span = Math.max((maximum - minimum) * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES);
  return [(minimum + maximum) / 2, span];
}

function getRegion(stops) {
  const [latitude, latitudeDelta] = getRange(stops.map((stop) => stop.lat));
  const [longitude, longitudeDelta] = getRange(stops.map((stop) => stop.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Every stop must have a numeric `lat` and `lng`. */
export function StopMap({ stops, selectedStopId, onSelectStop, style }) {
  if (stops.length === 0) return <View style={style} />;

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={style}
      initialRegion={getRegion(stops)}
      toolbarEnabled={false}
      // A press on a marker is also reported to the map.
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onSelectStop(null)}
    >
      {stops.map(({ id, lat, lng, color, label }) => (
        // Default pins: a marker with child views is redrawn every 40 ms.
        <Marker
          key={`${id} ${color}`}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={color}
          accessibilityLabel={label}
          opacity={!selectedStopId || id === selectedStopId ? 1 : UNSELECTED_OPACITY}
          zIndex={id === selectedStopId ? 1 : 0}
          onPress={() => onSelectStop(id)}
        />
      ))}
    </MapView>
  );
}
