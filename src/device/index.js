import { hideAsync } from 'expo-splash-screen';

import { appState } from './appState';
import { backgroundSync } from './backgroundSync';
import { battery } from './battery';
import { hasMapsKey } from './buildSettings';
import { clock } from './clock';
import { database } from './database';
import { datePicker } from './datePicker';
import { feedback } from './feedback';
import { files } from './files';
import { flags } from './flags';
import { http } from './http';
import { ids } from './ids';
import { images } from './images';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { secureStore } from './secureStore';

/** The phone. The screens and the background tasks share this object, and so their services. */
export const device = {
  appState,
  backgroundSync,
  battery,
  clock,
  database,
  datePicker,
  feedback,
  files,
  flags,
  http,
  ids,
  images,
  links,
  location,
  network,
  notifications,
  secureStore,
  // Mounting a map without an API key crashes natively.
  maps: { isConfigured: hasMapsKey },
  splash: { hide: hideAsync },

  // Importing VisionCamera initializes CameraX, which a headless start has no use for.
  get camera() {
    return require('./camera').camera;
  },
  get components() {
    return require('./components');
  },
};
