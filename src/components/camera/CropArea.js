import { useRef, useState } from 'react';
import { Image, View } from 'react-native';

import { getFittedSize, getRotatedSize, moveCorner } from '../../domain/crop';
import { CROP_MARGIN, useCameraStyles } from '../../styles/cameraStyles';
import { CropHandle } from './CropHandle';

const CORNERS = [
  { label: 'Top left corner', xEdge: 'left', yEdge: 'top' },
  { label: 'Top right corner', xEdge: 'right', yEdge: 'top' },
  { label: 'Bottom left corner', xEdge: 'left', yEdge: 'bottom' },
  { label: 'Bottom right corner', xEdge: 'right', yEdge: 'bottom' },
];

function RotatedImage({ uri, size, rotation }) {
  const styles = useCameraStyles();
  const { width, height } = getRotatedSize(size, rotation);
  const layout = { width, height, left: (size.width - width) / 2, top: (size.height - height) / 2 };

  return (
    <Image
      source={{ uri }}
      style={[styles.cropImage, layout, { transform: [{ rotate: `${rotation}deg` }] }]}
    />
  );
}

function CropMask({ crop, size }) {
  const styles = useCameraStyles();
  const left = crop.left * size.width;
  const top = crop.top * size.height;
  const right = (1 - crop.right) * size.width;
  const bottom = (1 - crop.bottom) * size.height;
  const shadeWidths = {
    borderLeftWidth: left,
    borderTopWidth: top,
    borderRightWidth: right,
    borderBottomWidth: bottom,
  };

  return (
    <>
      <View style={[styles.cropShade, shadeWidths]} />
      <View style={[styles.cropOutline, { left, top, right, bottom }]} />
    </>
  );
}

/** Fits `image`, turned by `rotation`, into the free space, with a handle on each corner of `crop`. */
export function CropArea({ image, rotation, crop, onChange }) {
  const styles = useCameraStyles();
  const [bounds, setBounds] = useState(null);
  const startCropRef = useRef(crop);
  const size = bounds && getFittedSize(getRotatedSize(image, rotation), bounds);

  function measureBounds({ nativeEvent: { layout } }) {
    setBounds({ width: layout.width - 2 * CROP_MARGIN, height: layout.height - 2 * CROP_MARGIN });
  }

  return (
    <View testID="crop-area" style={styles.cropStage} onLayout={measureBounds}>
      {size && (
        <View>
          <View style={[styles.cropImageArea, size]}>
            <RotatedImage uri={image.uri} size={size} rotation={rotation} />
            <CropMask crop={crop} size={size} />
          </View>
          {CORNERS.map((corner) => (
            <CropHandle
              key={corner.label}
              label={corner.label}
              position={{ x: crop[corner.xEdge], y: crop[corner.yEdge] }}
              imageSize={size}
              onMoveStart={() => {
                startCropRef.current = crop;
              }}
              onMove={(offset) => onChange(moveCorner(startCropRef.current, corner, offset))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
