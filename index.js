import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App';
import { device } from './src/device';
import './src/device/backgroundTasks';

preventAutoHideAsync();

function Root() {
  return <App device={device} />;
}

registerRootComponent(Root);
