import { useRef, useState } from 'react';

import { ControlPanel } from './ControlPanel';
import { Choice, Section } from './fields';
import './panel.css';

const SCREEN_SIZES = {
  Phone: { width: 360, height: 800 },
  'Small phone': { width: 320, height: 568 },
  Tablet: { width: 960, height: 600 },
};

function getAppUrl() {
  const url = new URL(window.location.href);
  url.searchParams.set('panel', '0');
  return url.href;
}

/** The app runs in an iframe, so that its window has the dimensions of the chosen screen. */
export function PreviewPage() {
  const frameRef = useRef(null);
  const [controls, setControls] = useState(null);
  const [screenName, setScreenName] = useState('Phone');

  function connectControls() {
    window.previewControls = frameRef.current.contentWindow.previewControls;
    setControls(window.previewControls);
  }

  return (
    <main className="preview-page">
      <iframe
        ref={frameRef}
        title="Doorstamp"
        src={getAppUrl()}
        style={SCREEN_SIZES[screenName]}
        onLoad={connectControls}
      />
      <aside aria-label="Simulated phone">
        <h1>Doorstamp preview</h1>
        <p>The app&apos;s own code and database, on a simulated phone.</p>
        <div className="sections">
          {controls && <ControlPanel controls={controls} />}
          <Section title="App">
            <Choice
              label="Screen"
              value={screenName}
              options={Object.keys(SCREEN_SIZES).map((name) => [name, name])}
              onChange={setScreenName}
            />
            <button onClick={() => frameRef.current.contentWindow.location.reload()}>
              Restart the app
            </button>
          </Section>
        </div>
      </aside>
    </main>
  );
}
