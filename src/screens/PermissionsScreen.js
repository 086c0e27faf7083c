import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { HeaderPanel } from '../components/Header';
import { ItemCard } from '../components/ItemCard';
import { PERMISSION_STEPS, usePermissionSteps } from '../hooks/usePermissionSteps';
import { usePermissionsStyles } from '../styles/permissionsStyles';

export function PermissionsScreen() {
  const styles = usePermissionsStyles();
  const { stepIndex, allow, skip, isRequesting } = usePermissionSteps();

  const introduction = (
    <HeaderPanel>
      <View style={styles.introduction}>
        <AppText role="heading" variant="headline" color="onHeader">
          Before your first stop
        </AppText>
        <AppText color="onHeaderVariant">
          What Doorstamp collects goes only to your company. Tracking stops when you go off duty or
          sign out.
        </AppText>
      </View>
    </HeaderPanel>
  );

  const actions = (
    <View>
      <Button
        title={`Allow ${PERMISSION_STEPS[stepIndex].title.toLowerCase()}`}
        isLoading={isRequesting}
        onPress={allow}
      />
      <Button variant="text" title="Not now" isDisabled={isRequesting} onPress={skip} />
    </View>
  );

  return (
    <FormScreen scrollingHeader={introduction} actions={actions}>
      <AppText variant="label" color="textVariant">
        {`Step ${stepIndex + 1} of ${PERMISSION_STEPS.length}`}
      </AppText>
      {PERMISSION_STEPS.slice(stepIndex).map(({ icon, title, purpose }, index) => (
        <ItemCard
          key={title}
          accessible
          icon={icon}
          tone={index === 0 ? 'success' : 'neutral'}
          title={title}
          subtitle={purpose}
          style={index === 0 && styles.currentStep}
        />
      ))}
    </FormScreen>
  );
}
