import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { TYPE_PRESENTATION } from '../../constants/taskPresentation';
import { countTasks } from '../../domain/tasks';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useHomeStyles } from '../../styles/homeStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBox } from '../IconBox';

function Tile({ icon, tone, title, caption, pendingCount, onPress }) {
  const styles = useHomeStyles();
  const isTablet = useIsTablet();

  return (
    <Card
      label={[title, pendingCount && `${pendingCount} left`, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, isTablet && styles.tabletTile]}
    >
      <View style={styles.tileTop}>
        <IconBox icon={icon} tone={tone} />
        <AppText variant="headline">{pendingCount}</AppText>
      </View>
      <AppText variant="title" style={styles.tileTitle}>
        {title}
      </AppText>
      <AppText variant="caption" color="textVariant">
        {caption}
      </AppText>
    </Card>
  );
}

export function TaskTiles({ tasks, hasDownloaded }) {
  const styles = useHomeStyles();
  const navigation = useNavigation();
  const isSelfRunSheetOfferedAbove = tasks.length === 0 && hasDownloaded;
  const emptyCaption = hasDownloaded ? 'None today' : 'Not downloaded';

  return (
    <View style={styles.tiles}>
      {Object.entries(TYPE_PRESENTATION).map(([type, { icon, tone, pluralLabel }]) => {
        const { assigned, pending } = countTasks(tasks.filter((task) => task.type === type));
        return (
          <Tile
            key={type}
            icon={icon}
            tone={tone}
            title={pluralLabel}
            pendingCount={assigned > 0 ? pending : null}
            caption={assigned > 0 ? `${assigned - pending} of ${assigned} finished` : emptyCaption}
            onPress={() => navigation.navigate('RunSheet', { type })}
          />
        );
      })}
      {!isSelfRunSheetOfferedAbove && (
        <Tile
          icon="add-circle-outline"
          title="New self-DRS"
          caption="Build your own sheet"
          onPress={() => navigation.navigate('SelfRunSheet')}
        />
      )}
    </View>
  );
}
