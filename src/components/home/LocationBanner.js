import { Permission } from '../../constants/enums';
import { useActionWithToast } from '../../hooks/useActionWithToast';
import { useDevice, useServices } from '../../hooks/useServices';
import { useTrackingStatus } from '../../hooks/useStatus';
import { Banner } from '../Banner';

const OPEN_SETTINGS = { title: 'Open settings', apply: (device) => device.links.openSettings() };

async function requestLocationPermission(device) {
  const { permission } = await device.location.getStatus();
  return permission === Permission.DENIED
    ? device.links.openSettings()
    : device.location.requestPermission();
}

const PROBLEMS = {
  PERMISSION_DENIED: {
    tone: 'error',
    title: 'Location is not allowed',
    message: 'Deliveries and pickups cannot be saved without it.',
    remedy: { title: 'Allow location', apply: requestLocationPermission },
  },
  LOCATION_OFF: {
    title: 'Location is switched off',
    message: 'Your proof has no position, and your hub cannot see you.',
    remedy: { title: 'Turn on location', apply: (device) => device.location.requestEnable() },
  },
  APPROXIMATE: {
    title: 'Location is only approximate',
    message: 'Under Permissions, Location, turn on “Use precise location”.',
    remedy: OPEN_SETTINGS,
  },
  STALE: {
    title: 'No recent location',
    message: 'Step outside for a moment. If this keeps happening, set Battery to “Unrestricted”.',
    remedy: OPEN_SETTINGS,
  },
  BACKGROUND_REFUSED: {
    tone: 'info',
    title: 'Location is shared only while the app is open',
    message: 'Under Permissions, Location, choose “Allow all the time”.',
    remedy: OPEN_SETTINGS,
  },
};

export function LocationBanner() {
  const device = useDevice();
  const { tracking } = useServices();
  const { problem } = useTrackingStatus();
  const applyRemedy = useActionWithToast(async () => {
    await PROBLEMS[problem].remedy.apply(device);
    await tracking.refresh();
  });

  if (!problem) {
    return null;
  }

  const { remedy, ...bannerProps } = PROBLEMS[problem];

  return (
    <Banner
      icon="location-outline"
      actions={[{ title: remedy.title, onPress: applyRemedy.run }]}
      {...bannerProps}
    />
  );
}
