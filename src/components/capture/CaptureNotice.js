import { View } from 'react-native';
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
      icon: 'location-outline',
      title: 'Location access is off',
      message: 'Proof cannot be saved without location.',
      actions: [remedy],
    };
  }
  if (location.state === AcquisitionState.LOCATION_OFF) {
    return {
      icon: 'location-outline',
      title: 'Location is switched off',
      actions: [{ title: 'Turn on location', onPress: location.requestEnable }],
    };
  }
  return null;
}

function getDistanceNotice(fix, tasks) {
  const distanceM = Math.max(...tasks.map((task) => getGeofenceExcessDistanceM(fix, task) ?? 0));
  if (distanceM === 0) return null;
  return {
    icon: 'location-outline',
    title: `You are ${formatDistance(distanceM)} from the address`,
  };
}

/** A download can change the tasks while their form is open. */
function getTaskNotice(tasks) {
  const finishedTask = tasks.find((task) => !isOpenTask(task));
  if (finishedTask) return { title: `${finishedTask.awb} is already finished` };
  const withdrawnTask = tasks.find((task) => task.isWithdrawn);
  if (!withdrawnTask) return null;
  return {
    title: `${withdrawnTask.awb} was taken off your sheet`,
    message: 'If you save, your supervisor will review it.',
  };
}

function getNotice({ saveError, isBusy, location }, tasks) {
  if (saveError) return { tone: 'error', title: 'Not saved', message: saveError };
  // The form's own save finishes its tasks a moment before the screen closes.
  const taskNotice = isBusy ? null : getTaskNotice(tasks);
  return getLocationNotice(location) ?? taskNotice ?? getDistanceNotice(location.fix, tasks);
}

/**
 * The most urgent thing to know before Save. It sits in the action bar, because a banner that
 * appeared above the fields would move the signature pad under the receiver's finger.
 */
export function CaptureNotice({ form, tasks, style }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const notice = getNotice(form, tasks);

  if (!notice || isKeyboardVisible) return null;
  return (
    <View style={style}>
      <Banner {...notice} />
    </View>
  );
}
