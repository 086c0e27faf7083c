import { useState } from 'react';
import { View } from 'react-native';

import { MediaKind, Permission } from '../../constants/enums';
import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { useCameraPermission } from '../../hooks/useCamera';
import { useCapturedImages } from '../../hooks/useCapturedImages';
import { PHOTO_SIZE, useFailureStyles } from '../../styles/failureStyles';
import { AppText } from '../AppText';
import { CameraModal } from '../camera/CameraModal';
import { CameraProblem } from '../camera/CameraProblem';
import { PhotoCapture } from '../camera/PhotoCapture';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { ProofImage } from '../ProofImage';
import { Touchable } from '../Touchable';

const CAMERA_PURPOSE = 'A failed attempt needs at least one photo as proof.';

function PhotoTile({ media, photoNumber, onRemove }) {
  const styles = useFailureStyles();

  return (
    <View>
      <ProofImage media={media} label={`Photo ${photoNumber}`} size={PHOTO_SIZE} />
      <Touchable
        label={`Remove photo ${photoNumber}`}
        onPress={onRemove}
        style={styles.removePhotoTarget}
      >
        <View style={styles.removePhotoCircle}>
          <Icon name="close" size={18} color="onCamera" />
        </View>
      </Touchable>
    </View>
  );
}

export function PhotosField({ draftKey, photos, error, onChange }) {
  const styles = useFailureStyles();
  const { storeImage, removeImages } = useCapturedImages(draftKey);
  const isCameraDenied = useCameraPermission({ shouldRequest: false }) === Permission.DENIED;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = () => setIsCameraOpen(false);

  async function addPhoto(uri) {
    const media = await storeImage(MediaKind.FAIL_PHOTO, uri).finally(() => removeImages(uri));
    onChange([...photos, media]);
    closeCamera();
  }

  const counter = (
    <AppText variant="caption" color="textVariant">
      {photos.length} of {MAX_PHOTO_COUNT}
    </AppText>
  );

  return (
    <Field name="photos" label="Photos" labelAccessory={counter} error={error}>
      <View style={styles.row}>
        {photos.map((media, index) => (
          <PhotoTile
            key={media.id}
            media={media}
            photoNumber={index + 1}
            onRemove={() => onChange(photos.filter((photo) => photo !== media))}
          />
        ))}
        {photos.length < MAX_PHOTO_COUNT && !isCameraDenied && (
          <Touchable
            label="Add photo"
            onPress={() => setIsCameraOpen(true)}
            style={[styles.addPhoto, error && styles.invalidAddPhoto]}
          >
            <Icon name="camera-outline" size={26} color="primary" />
            <AppText variant="label" color="primary">
              Add photo
            </AppText>
          </Touchable>
        )}
      </View>
      {isCameraDenied && !isCameraOpen && (
        <CameraProblem problem="PERMISSION_DENIED" message={CAMERA_PURPOSE} />
      )}
      {isCameraOpen && (
        <CameraModal label="Photo proof" onClose={closeCamera}>
          <PhotoCapture
            title="Photo proof"
            hint="Show the door, the gate or the parcel"
            problemMessage={CAMERA_PURPOSE}
            onCapture={addPhoto}
            onClose={closeCamera}
          />
        </CameraModal>
      )}
    </Field>
  );
}
