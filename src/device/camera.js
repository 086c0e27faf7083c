import { VisionCamera } from 'react-native-vision-camera';

import { Permission } from '../constants/enums';

const PERMISSION_BY_STATUS = {
  authorized: Permission.GRANTED,
  'not-determined': Permission.UNDETERMINED,
};

async function getPermission() {
  return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus] ?? Permission.DENIED;
}

export const camera = {
  getPermission,
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    return getPermission();
  },
};
