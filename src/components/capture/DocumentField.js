import { useState } from 'react';
import { View } from 'react-native';

import { usePodCaptureStyles } from '../../styles/podCaptureStyles';
import { formatFileSize } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DocumentScanner } from '../camera/DocumentScanner';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ProofImage } from '../ProofImage';

export function DocumentField({ draftKey, label, scanTitle, media, onChange }) {
  const styles = usePodCaptureStyles();
  const [isScanning, setIsScanning] = useState(false);
  const startScanning = () => setIsScanning(true);

  return (
    <>
      {media ? (
        <Card style={styles.documentCard}>
          <ProofImage media={media} label={label} size={56} />
          <View style={styles.documentTexts}>
            <AppText variant="bodyStrong">{label}</AppText>
            <AppText variant="caption" color="textVariant">
              {formatFileSize(media.bytes)}
            </AppText>
          </View>
          <IconButton icon="camera-outline" label="Scan again" onPress={startScanning} />
          <IconButton icon="trash-outline" label="Remove document" onPress={() => onChange(null)} />
        </Card>
      ) : (
        <Button
          variant="secondary"
          icon="document-text-outline"
          title={scanTitle}
          onPress={startScanning}
        />
      )}
      {isScanning && (
        <DocumentScanner
          draftKey={draftKey}
          title={label}
          onScan={onChange}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
