import { useKeyboardState } from 'react-native-keyboard-controller';

import { AcquisitionState } from '../../constants/enums';
import { formatDistance, getGeofenceExcessDistanceM } from '../../domain/geo';
import { isOpenTask } from '../../domain/tasks';
import { Banner } from '../Banner';

function getLocationNotice(location) {
  if (location.state === AcquisitionState.PERMISSION_DENIED) {
    const remedy = location.canRequestPermission
      ? { title: 'Allow location', onPress: location.requestPermission }
      : { title: 'Open settings', onPress: location.openSettings };
    return {
      tone: 'error',
      title: 'Location access is off',
      message: 'Proof cannot be saved without location.',
      actions: [remedy],
    };
  }
  if (location.state === AcquisitionState.LOCATION_OFF) {
    return {
      title: 'Location is switched off',
      actions: [{ title: 'Turn on location', onPress: location.requestEnable }],
    };
  }
  return null;
}

function getDistanceNotice(fix, tasks) {
  const distanceM = Math.max(...tasks.map((task) => getGeofenceExcessDistanceM(fix, task) ?? 0));
  if (distanceM === 0) return null;
  return { title: `You are ${formatDistance(distanceM)} from the address` };
}

function getNotice({ saveError, isBusy, location }, tasks) {
  if (saveError) {
    return { tone: 'error', icon: 'alert-circle-outline', title: 'Not saved', message: saveError };
  }
  const finishedTask = tasks.find((task) => !isOpenTask(task));
  if (finishedTask && !isBusy) {
    return { icon: 'alert-circle-outline', title: `${finishedTask.awb} is already finished` };
  }
  return getLocationNotice(location) ?? getDistanceNotice(location.fix, tasks);
}

/**
 * The most urgent thing to know before Save. It sits in the action bar, because a banner that
 * appeared above the fields would move the signature pad under the receiver's finger.
 */
export function CaptureNotice({ form, tasks }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const notice = getNotice(form, tasks);

  return notice && !isKeyboardVisible ? <Banner icon="location-outline" {...notice} /> : null;
}
