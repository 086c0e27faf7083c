import piexif from 'piexifjs';

import { drawDeliveryNote } from './drawDeliveryNote';
import { drawDoor } from './drawDoor';
import { drawUnevenLight, SCENE_HEIGHT, SCENE_WIDTH } from './drawing';
import { drawParcel } from './drawParcel';

const VIEWFINDER_SCALE = 0.3;
const NOISE_AMPLITUDE = 24;
const JPEG_QUALITY = 0.92;
const EXIF_ROTATE_90_CLOCKWISE = 6;

export const CAMERA_SCENES = {
  document: { label: 'Delivery note, 12 MP', draw: drawDeliveryNote, scale: 1 },
  door: { label: 'Locked door', draw: drawDoor, scale: 0.64 },
  parcel: { label: 'Parcel', draw: drawParcel, scale: 0.64 },
  small: { label: 'Small image, 600 x 800', draw: drawDeliveryNote, scale: 0.2 },
  rotated: { label: 'EXIF orientation 6', draw: drawDeliveryNote, scale: 1, isSideways: true },
};

function drawScene(canvas, { draw, scale, isSideways }, barcode) {
  const size = [SCENE_WIDTH * scale, SCENE_HEIGHT * scale];
  [canvas.width, canvas.height] = isSideways ? size.reverse() : size;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (isSideways) {
    context.translate(0, canvas.height);
    context.rotate(-Math.PI / 2);
  }
  context.scale(scale, scale);
  draw(context, barcode);
  drawUnevenLight(context);
}

function addSensorNoise(canvas) {
  const context = canvas.getContext('2d');
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  const { data } = image;
  for (let index = 0; index < data.length; index += 4) {
    const noise = (Math.random() - 0.5) * NOISE_AMPLITUDE;
    data[index] += noise;
    data[index + 1] += noise;
    data[index + 2] += noise;
  }
  context.putImageData(image, 0, 0);
}

export function drawViewfinder(canvas, sceneName, barcode) {
  drawScene(canvas, { draw: CAMERA_SCENES[sceneName].draw, scale: VIEWFINDER_SCALE }, barcode);
}

/** Returns the scene as a camera would save it: a JPEG Blob with sensor noise. */
export async function capturePhoto(sceneName) {
  const scene = CAMERA_SCENES[sceneName];
  const canvas = document.createElement('canvas');
  drawScene(canvas, scene);
  addSensorNoise(canvas);

  let dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  if (scene.isSideways) {
    const exif = piexif.dump({
      '0th': { [piexif.ImageIFD.Orientation]: EXIF_ROTATE_90_CLOCKWISE },
    });
    dataUrl = piexif.insert(exif, dataUrl);
  }
  return (await fetch(dataUrl)).blob();
}
