import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';

import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { createCameraSession } from '../../standIns/createCameraSession';
import { createEmitter } from '../../standIns/createEmitter';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const DEFAULT_STROKES = [
  Array.from({ length: 24 }, (_, index) => ({ x: 30 + index * 9, y: 60 + (index % 4) * 18 })),
];

function StopMap({ stops, selectedStopId, onSelectStop, style }) {
  return (
    <Pressable
      testID="stop-map"
      accessible={false}
      style={style}
      onPress={() => onSelectStop(null)}
    >
      {stops.map(({ id, lat, lng, color, label }) => {
        if (!Number.isFinite(lat) || !Number.isFinite(lng)) {
          throw new Error(`Stop id=${id} has lat=${lat} and lng=${lng}; a marker needs numbers`);
        }
        return (
          <Pressable
            key={id}
            testID="stop-marker"
            role="button"
            aria-label={String(label)}
            aria-selected={id === selectedStopId}
            style={{ backgroundColor: color }}
            onPress={() => onSelectStop(id)}
          />
        );
      })}
    </Pressable>
  );
}

export function createTestComponents({ store, createImage }) {
  const useCameraSession = createCameraSession(store);
  const frames = createEmitter();
  const signatures = createEmitter();
  let cameraImage = {};

  function BarcodeScanner({ onScan, isTorchOn, style, ...sessionProps }) {
    const isRunning = useCameraSession(sessionProps);
    useEffect(() => (isRunning ? frames.subscribe(onScan) : undefined), [isRunning, onScan]);
    return <View testID="barcode-scanner" isTorchOn={isTorchOn} style={style} />;
  }

  function PhotoCamera({ ref, isTorchOn, style, ...sessionProps }) {
    const isRunning = useCameraSession(sessionProps);
    useImperativeHandle(ref, () => ({
      async capture() {
        if (!isRunning) throw new Error('capture() was called while the camera is not running');
        return createImage(cameraImage);
      },
    }));
    return <View testID="photo-camera" isTorchOn={isTorchOn} style={style} />;
  }

  function SignaturePad({ ref, initialSignature, onBegin, onChange, style }) {
    useImperativeHandle(ref, () => ({ clear() {} }));
    useEffect(() =>
      signatures.subscribe((signature) => {
        onBegin?.();
        onChange(signature);
      }),
    );
    return <View testID="signature-pad" initialSignature={initialSignature} style={style} />;
  }

  const controls = {
    /** Delivers one analysed frame. A scanner that is not running receives nothing. */
    scan: (values) => void act(() => frames.emit(values)),
    /** Draws on the mounted pad and returns the signature, whose bytes differ on every call. */
    sign(strokes = DEFAULT_STROKES) {
      if (!signatures.hasListeners()) throw new Error('sign() needs a mounted SignaturePad');
      const pngBase64 = Buffer.concat([ONE_PIXEL_PNG, randomBytes(8)]).toString('base64');
      const signature = { pngBase64, strokes };
      act(() => signatures.emit(signature));
      return signature;
    },
    /** Sets `{width, height, bytesPerPixel}` of the next photos. */
    setCameraImage(properties) {
      cameraImage = properties;
    },
    isScanning: frames.hasListeners,
  };

  return { components: { BarcodeScanner, PhotoCamera, SignaturePad, StopMap }, controls };
}
