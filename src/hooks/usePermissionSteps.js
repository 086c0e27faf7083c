import { useState } from 'react';

import { Permission } from '../constants/enums';
import { useActionWithToast } from './useActionWithToast';
import { useDevice, useServices } from './useServices';

export const PERMISSION_STEPS = [
  {
    icon: 'location-outline',
    title: 'Location',
    purpose: 'Saved with each delivery and pickup, as proof that you were there.',
    request: (device) => device.location.requestPermission(),
  },
  {
    icon: 'radio-outline',
    title: 'Background location',
    purpose:
      'On duty, your hub gets your position and battery level every 5 minutes or 200 m, even when the app is closed. Choose “Allow all the time”.',
    needsLocation: true,
    request: (device) => device.location.requestBackgroundPermission(),
  },
  {
    icon: 'notifications-outline',
    title: 'Notifications',
    purpose: 'One notification shows whenever your location is being shared.',
    request: (device) => device.notifications.requestPermission(),
  },
  {
    icon: 'camera-outline',
    title: 'Camera',
    purpose: 'Reads barcodes and takes proof photos.',
    request: (device) => device.camera.requestPermission(),
  },
];

/** Steps through PERMISSION_STEPS. Android keeps one permission request at a time. */
export function usePermissionSteps() {
  const device = useDevice();
  const { tracking } = useServices();
  const [stepIndex, setStepIndex] = useState(0);

  async function advanceStep() {
    const { permission } = await device.location.getStatus();
    const nextIndex = PERMISSION_STEPS.findIndex(
      (step, index) =>
        index > stepIndex && (!step.needsLocation || permission === Permission.GRANTED),
    );
    if (nextIndex === -1) {
      await tracking.completeIntroduction();
    } else {
      setStepIndex(nextIndex);
    }
  }

  const allow = useActionWithToast(async () => {
    await PERMISSION_STEPS[stepIndex].request(device);
    await advanceStep();
  });
  const skip = useActionWithToast(advanceStep);

  return { stepIndex, allow: allow.run, skip: skip.run, isRequesting: allow.isRunning };
}
