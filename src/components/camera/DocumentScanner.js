import { useState } from 'react';

import { MediaKind } from '../../constants/enums';
import { useCapturedImages } from '../../hooks/useCapturedImages';
import { CameraModal } from './CameraModal';
import { CropEditor } from './CropEditor';
import { PhotoCapture } from './PhotoCapture';

/** Photographs a page, lets the agent crop it, and passes the stored Media record to `onScan`. */
export function DocumentScanner({ draftKey, title, onScan, onClose }) {
  const { createPreview, storeImage, removeImages } = useCapturedImages(draftKey);
  const [photo, setPhoto] = useState(null);

  async function startCropping(uri) {
    setPhoto({ uri, preview: await createPreview(uri) });
  }

  function discardPhoto() {
    if (photo) removeImages(photo.uri, photo.preview.uri);
    setPhoto(null);
  }

  function closeScanner() {
    discardPhoto();
    onClose();
  }

  async function storeScan(edits) {
    onScan(await storeImage(MediaKind.POD, photo.uri, edits));
    closeScanner();
  }

  return (
    <CameraModal label={title} onClose={closeScanner}>
      {photo ? (
        <CropEditor
          image={photo.preview}
          onConfirm={storeScan}
          onRetake={discardPhoto}
          onClose={closeScanner}
        />
      ) : (
        <PhotoCapture
          title={title}
          hint="Lay the page flat and fill the picture with it"
          problemMessage="Scanning a document needs the camera. You can save without one."
          onCapture={startCropping}
          onClose={closeScanner}
        />
      )}
    </CameraModal>
  );
}
