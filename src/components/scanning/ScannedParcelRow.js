import { View } from 'react-native';

import { useScanningStyles } from '../../styles/scanningStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';

/** `action` is IconButton props. Other props go to the Card. */
export function ScannedParcelRow({ awb, description, leading, chip, action, ...cardProps }) {
  const styles = useScanningStyles();

  return (
    <Card style={styles.parcelRow} {...cardProps}>
      {leading}
      <View style={styles.parcelTexts}>
        <View style={styles.parcelTitleRow}>
          <AppText variant="title" style={styles.parcelAwb}>
            {awb}
          </AppText>
          {chip}
        </View>
        <AppText variant="caption" color="textVariant" numberOfLines={1}>
          {description}
        </AppText>
      </View>
      {action && <IconButton {...action} style={styles.parcelAction} />}
    </Card>
  );
}
