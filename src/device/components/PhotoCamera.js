import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { CameraView } from './CameraView';

export function PhotoCamera({ ref, ...cameraProps }) {
  // 5 MP is enough for a 1600 px crop, and decodes to 20 MB where the default 12 MP takes 48 MB.
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capture() {
      const { filePath } = await output.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return <CameraView output={output} {...cameraProps} />;
}
