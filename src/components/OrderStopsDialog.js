import { formatDistance } from '../domain/geo';
import { useActionWithToast } from '../hooks/useActionWithToast';
import { useAgent } from '../hooks/useServices';
import { formatCount } from '../utils/text';
import { showInfoToast, showSuccessToast } from '../utils/toast';
import { Dialog } from './Dialog';

function showOrderToast({ stopCount, distanceM, hasPosition }) {
  if (stopCount === 0) {
    showInfoToast('No stops to order', 'None of your pending stops has a map position.');
    return;
  }
  const origin = hasPosition ? 'from here' : 'from the first stop, as your position is unknown';
  showSuccessToast(
    `${formatCount(stopCount, 'stop')} ordered`,
    `${formatDistance(distanceM)} in straight lines ${origin}.`,
  );
}

export function OrderStopsDialog({ onClose }) {
  const agent = useAgent();
  const orderStops = useActionWithToast(async () => {
    // The dialog also closes after a failure, because it would cover the error toast.
    showOrderToast(await agent.stops.optimizeOrder().finally(onClose));
  });

  return (
    <Dialog
      icon="swap-vertical"
      tone="success"
      title="Order my stops"
      message="Sorts all pending deliveries and pickups into a short route from where you are. Distances are straight lines, not roads."
      actions={[
        { title: 'Order stops', isLoading: orderStops.isRunning, onPress: orderStops.run },
        { title: 'Keep this order', onPress: onClose },
      ]}
      onDismiss={onClose}
    />
  );
}
