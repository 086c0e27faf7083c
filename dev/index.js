import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import App from '../App';
import { getServices } from '../src/services';
import { createPreviewDevice } from './preview/createPreviewDevice';
import { PreviewPage } from './preview/panel/PreviewPage';
import { SystemBars } from './preview/SystemBars';

const MIN_PANEL_WINDOW_WIDTH = 900;
const DEFAULT_API_URL = 'http://localhost:8000';

const query = new URLSearchParams(window.location.search);

function startApp() {
  const baseUrl = query.get('apiUrl') || process.env.EXPO_PUBLIC_API_URL || DEFAULT_API_URL;
  const { device, controls } = createPreviewDevice({ baseUrl });
  controls.setBackgroundHandler((fixes) =>
    getServices(device).background.handleLocationFixes(fixes),
  );
  window.previewControls = {
    ...controls,
    runBackgroundSync: () => getServices(device).background.handleSyncTask(),
  };
  registerRootComponent(() => <App device={device} InsetsProvider={SystemBars} />);
}

if (query.get('panel') !== '0' && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(PreviewPage);
} else {
  startApp();
}
