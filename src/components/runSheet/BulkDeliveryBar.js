import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { sharesConsigneeOrAddress } from '../../domain/bulkDelivery';
import { getCashDueMinor } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../../utils/text';
import { ActionBar } from '../ActionBar';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

export function BulkDeliveryBar({ tasks }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const cashDueMinor = getCashDueMinor(tasks);
  const closeDialog = () => setIsConfirming(false);

  function openCapture() {
    closeDialog();
    navigation.navigate('PodCapture', { taskIds: tasks.map((task) => task.id) });
  }

  return (
    <ActionBar>
      <Button
        title={joinParts(
          tasks.length > 1 ? `Deliver ${tasks.length} together` : 'Deliver 1 parcel',
          cashDueMinor > 0 && formatMoney(cashDueMinor),
        )}
        onPress={() => (sharesConsigneeOrAddress(tasks) ? openCapture() : setIsConfirming(true))}
      />
      {isConfirming && (
        <Dialog
          icon="people-outline"
          title="Different names and addresses"
          message={`Is one person signing for these ${tasks.length} parcels?`}
          actions={[
            { title: 'Deliver together', onPress: openCapture },
            { title: 'Change selection', onPress: closeDialog },
          ]}
          onDismiss={closeDialog}
        />
      )}
    </ActionBar>
  );
}
