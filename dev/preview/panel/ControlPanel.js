import { useState, useSyncExternalStore } from 'react';

import demoHub from '../../demo/hub.json';
import { CAMERA_SCENES } from '../scenes/cameraScenes';
import { Choice, Reading, Section, Toggle } from './fields';

const MINUTE_MS = 60 * 1000;
const LATITUDE_STEP_250_M = 0.00225;
const PERMISSION_OPTIONS = [
  ['GRANTED', 'Allowed'],
  ['UNDETERMINED', 'Not asked yet'],
  ['DENIED', 'Denied'],
];
const SIGNAL_OPTIONS = [
  ['8', 'Good, 8 m'],
  ['250', 'Poor, 250 m'],
  ['none', 'None'],
];
const DATABASE_OPTIONS = [
  ['', 'Working'],
  ['STALLED', 'Stalled'],
  ['FAILING', 'Failing'],
];
const MAP_OPTIONS = [
  ['', 'Working'],
  ['NO_KEY', 'No key'],
  ['CRASHING', 'Crashing'],
];
const LOCATION_TOGGLES = {
  isEnabled: 'Location switched on',
  isPrecise: 'Precise',
  hasBackgroundPermission: 'Allowed in the background',
};

function LoginsSection() {
  return (
    <Section title="Demo logins">
      {demoHub.users
        .filter((user) => user.role === 'agent')
        .map(({ employeeId, name, active }) => (
          <Reading key={employeeId} label={active ? name : `${name} (inactive)`}>
            {employeeId}
          </Reading>
        ))}
      <Reading label="Password">{demoHub.password}</Reading>
    </Section>
  );
}

function PhoneSection({ state, controls }) {
  const { battery, clockOffsetMs, openedUrls } = state;
  return (
    <Section title="Phone">
      <Toggle label="Network" value={state.isOnline} onChange={controls.setOnline} />
      <Toggle
        label="App in the foreground"
        value={state.isAppActive}
        onChange={controls.setAppActive}
      />
      <Toggle
        label="Charging"
        value={battery.charging}
        onChange={(charging) => controls.setBattery({ charging })}
      />
      <label>
        Battery {battery.batteryPct}%
        <input
          type="range"
          value={battery.batteryPct}
          onChange={(event) => controls.setBattery({ batteryPct: event.target.valueAsNumber })}
        />
      </label>
      <Reading label="Last link opened">{openedUrls.at(-1) ?? 'None'}</Reading>
      <Reading label="Clock ahead by">{Math.round(clockOffsetMs / MINUTE_MS)} min</Reading>
      <button onClick={() => controls.advanceClock(15 * MINUTE_MS)}>Skip 15 min</button>
      <button onClick={controls.resetClock}>Reset the clock</button>
    </Section>
  );
}

function LocationSection({ state, controls }) {
  const { locationStatus, position } = state;
  return (
    <Section title="Location">
      <Choice
        label="Permission"
        value={locationStatus.permission}
        options={PERMISSION_OPTIONS}
        onChange={(permission) => controls.setLocationStatus({ permission })}
      />
      {Object.entries(LOCATION_TOGGLES).map(([key, label]) => (
        <Toggle
          key={key}
          label={label}
          value={locationStatus[key]}
          onChange={(value) => controls.setLocationStatus({ [key]: value })}
        />
      ))}
      <Choice
        label="GPS signal"
        value={position?.accuracyM ?? 'none'}
        options={SIGNAL_OPTIONS}
        onChange={(value) =>
          controls.setPosition(value === 'none' ? null : { accuracyM: Number(value) })
        }
      />
      <Reading label="Position">
        {position ? `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}` : 'Unknown'}
      </Reading>
      <Reading label="Tracking service">
        {state.isBackgroundTracking ? 'Running' : 'Stopped'}
      </Reading>
      <button
        disabled={!position}
        onClick={() => controls.setPosition({ lat: position.lat + LATITUDE_STEP_250_M })}
      >
        Move 250 m north
      </button>
    </Section>
  );
}

function CameraSection({ state, controls }) {
  const [barcode, setBarcode] = useState(demoHub.tasks[0].awb);
  return (
    <Section title="Camera">
      <Choice
        label="Permission"
        value={state.cameraPermission}
        options={PERMISSION_OPTIONS}
        onChange={controls.setCameraPermission}
      />
      <Choice
        label="Photo"
        value={state.cameraScene}
        options={Object.entries(CAMERA_SCENES).map(([name, { label }]) => [name, label])}
        onChange={controls.setCameraScene}
      />
      <label>
        Barcode
        <input
          list="demo-awbs"
          value={barcode}
          onChange={(event) => setBarcode(event.target.value)}
        />
      </label>
      <datalist id="demo-awbs">
        {demoHub.tasks.map(({ awb, type, consigneeName }) => (
          <option key={`${awb} ${type}`} value={awb} label={consigneeName} />
        ))}
      </datalist>
      <button onClick={() => controls.scan([barcode])}>Show it to the scanner</button>
    </Section>
  );
}

function FaultsSection({ state, controls }) {
  return (
    <Section title="Faults">
      <Toggle label="No space for files" value={state.isDiskFull} onChange={controls.setDiskFull} />
      <Choice
        label="Database"
        value={state.databaseFault ?? ''}
        options={DATABASE_OPTIONS}
        onChange={(fault) => controls.setDatabaseFault(fault || null)}
      />
      <Choice
        label="Map"
        value={state.mapFault ?? ''}
        options={MAP_OPTIONS}
        onChange={(fault) => controls.setMapFault(fault || null)}
      />
    </Section>
  );
}

export function ControlPanel({ controls }) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  return (
    <>
      <LoginsSection />
      <PhoneSection state={state} controls={controls} />
      <LocationSection state={state} controls={controls} />
      <CameraSection state={state} controls={controls} />
      <FaultsSection state={state} controls={controls} />
    </>
  );
}
