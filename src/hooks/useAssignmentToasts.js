import { useEffect } from 'react';

import { AppEvent } from '../constants/enums';
import { formatCount, joinParts } from '../utils/text';
import { showInfoToast } from '../utils/toast';
import { useDevice, useServices } from './useServices';

export function useAssignmentToasts() {
  const { events } = useServices();
  const { feedback } = useDevice();

  useEffect(
    () =>
      events.subscribe(AppEvent.ASSIGNMENTS_CHANGED, ({ addedCount, withdrawnCount }) => {
        feedback.pulse('warning');
        showInfoToast(
          'Your run sheet changed',
          joinParts(
            addedCount > 0 && formatCount(addedCount, 'new shipment'),
            withdrawnCount > 0 && `${formatCount(withdrawnCount, 'shipment')} withdrawn`,
          ),
        );
      }),
    [events, feedback],
  );
}
