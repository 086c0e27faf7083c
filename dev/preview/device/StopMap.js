import { View } from 'react-native';

const MARGIN_PERCENT = 18;
const PIN_PATH = 'M14 37C11 26 1 22 1 14a13 13 0 0 1 26 0c0 8-10 12-13 23Z';

/** Returns a function that spreads `values` over the map, between its margins, as percentages. */
function createScale(values) {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return (value) =>
    span === 0 ? 50 : MARGIN_PERCENT + ((value - minimum) / span) * (100 - 2 * MARGIN_PERCENT);
}

function StreetGrid({ onClick }) {
  return (
    <svg
      className="fill"
      viewBox="0 0 600 600"
      preserveAspectRatio="xMidYMid slice"
      onClick={onClick}
    >
      <pattern
        id="blocks"
        width="96"
        height="66"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-8)"
      >
        <path d="M0 2h96M2 0v66" stroke="#fff" strokeWidth="5" />
        <path d="M0 35h96M50 35v31" stroke="#fff" strokeWidth="2" />
      </pattern>
      <rect width="600" height="600" fill="#e9e7e2" />
      <rect width="600" height="600" fill="url(#blocks)" />
      <path d="M330 92l96-13 9 64-96 13ZM130 388l94-13 9 64-94 13Z" fill="#c6e6c3" />
      <path d="M380 470c30-40 90-30 110 0s-10 80-60 72-70-44-50-72Z" fill="#aad4f0" />
      <g fill="none" strokeLinecap="round">
        <path
          d="M0 330C200 300 380 290 600 220M250 0c10 200 50 400 70 600"
          stroke="#e6c573"
          strokeWidth="11"
        />
        <path
          d="M0 330C200 300 380 290 600 220M250 0c10 200 50 400 70 600"
          stroke="#fde9ae"
          strokeWidth="8"
        />
      </g>
    </svg>
  );
}

export function StopMap({ stops, selectedStopId, onSelectStop, style }) {
  const scaleLng = createScale(stops.map((stop) => stop.lng));
  const scaleLat = createScale(stops.map((stop) => stop.lat));

  return (
    <View testID="stop-map" style={[{ overflow: 'hidden' }, style]}>
      <StreetGrid onClick={() => onSelectStop(null)} />
      {stops.map(({ id, lat, lng, color, label }) => (
        <button
          key={id}
          className="map-pin"
          data-testid="stop-marker"
          aria-label={label}
          aria-pressed={id === selectedStopId}
          style={{ left: `${scaleLng(lng)}%`, bottom: `${scaleLat(lat)}%` }}
          onClick={() => onSelectStop(id)}
        >
          <svg width="48" height="48" viewBox="-10 -10 48 48">
            <path d={PIN_PATH} fill={color} stroke="#fff" strokeWidth="1.5" />
            <circle cx="14" cy="14" r="4.5" fill="#fff" />
          </svg>
        </button>
      ))}
    </View>
  );
}
