import { compressImage, createPreviewImage } from '../services/imageCompression';
import { logError } from '../utils/logError';
import { useAgent, useDevice } from './useServices';

/** Turns the camera's temporary files into the Media records of a draft. */
export function useCapturedImages(draftKey) {
  const device = useDevice();
  const { drafts } = useAgent();

  function removeImages(...uris) {
    for (const uri of uris) device.files.removeTemporary(uri).catch(logError);
  }

  async function storeImage(kind, sourceUri, edits) {
    const { uri } = await compressImage(device, sourceUri, edits);
    return drafts.storeImage(draftKey, { kind, sourceUri: uri }).finally(() => removeImages(uri));
  }

  return { storeImage, removeImages, createPreview: (uri) => createPreviewImage(device, uri) };
}
